import { premisesKindIn } from '@ras/rules/apartment';
import { groupBy } from '@ras/rules/lists';
import { memoize } from '@ras/rules/support/memoize';
import { anyOf, wordsOf } from '../../../platform/tables/words.js';
import { isErrorCell, leadsWithDigits, textIn } from '../cells.js';
import { shapeCheck } from './faults.js';
import { filledCells } from './headings.js';
import { monthsIn } from './months.js';
import { houseKey, isPremises, kindNamedIn, numberIn, partAddress } from './premises.js';

const TOTALS =
  /^(?:итого?|всего|общий итог|(?:sub ?|grand )?totals?|к оплате)(?: |$)|^(?:сумма|sum)$| итог$| total$/;
const ENTRANCE_TITLE = /^(?:подъезд|парадная|entrance) (\d+)$|^(\d+) (?:й )?(?:подъезд|парадная)$/;
const HOUSE_TITLE = anyOf(
  '(?:.* )?(?:дом|д|корпус|корп|строение|house|building) \\d.*',
  '(?:.* )?(?:ул|улица) .*\\d.*',
);
const MOST_HOUSES = 50;
const ALL_HOUSES = '*';
// Its key is empty, like that of the rows which name no house.
const UNNAMED_HOUSE = '—';

/** Any one of these columns says whose a row is. */
export const KEY_ROLES = ['apartment', 'account', 'address'];
/** Together these tell one row's premises from another's. */
export const PLACE_ROLES = [...KEY_ROLES, 'premisesKind', 'house'];

export const isTotalsWord = (text) => /\p{L}{3}/u.test(text) && TOTALS.test(wordsOf(text));

/** What holds for the rows under a title. */
function sectionAfter(section, title, isNested) {
  const entrance = ENTRANCE_TITLE.exec(wordsOf(title))?.slice(1).find(Boolean);
  const kind = kindNamedIn(title);
  const [month] = monthsIn(title);
  if (entrance) {
    // An entrance ends a section of storerooms, unless the storerooms are listed by entrance.
    const isKindOuter = section.isKindOuter || (isNested && Boolean(section.kind));
    return { ...section, entrance, isKindOuter, kind: isKindOuter ? section.kind : undefined };
  }
  const house = HOUSE_TITLE.test(wordsOf(title)) && !month ? title : undefined;
  if (!kind && !month && !house) return { ...section, title };
  return {
    ...section,
    ...(kind && { kind, entrance: undefined }),
    ...(month && { month }),
    ...(house && { house }),
  };
}

/** Reads a column row by row. Where it starts filled and never repeats itself, an empty cell is a merged one. */
function mergedDown({ records }, column) {
  const texts = column ? records.map((row) => textIn(row, column)) : [];
  const isMerged = texts[0] && !texts.some((text, at) => text && text === texts[at - 1]);
  let above = '';
  return (row) => (above = textIn(row, column) || (isMerged ? above : ''));
}

function placeMaker(table) {
  const headingKind = kindNamedIn(table.column('apartment')?.heading ?? '');
  const titleKind = kindNamedIn([...table.titles.slice(-3), table.sheet].join(' '));
  const make = memoize((joined) => {
    const [text, kindText, account, house, sectionKind] = joined.split('\n');
    const kind = kindText
      ? (kindNamedIn(kindText) ?? premisesKindIn(kindText))
      : sectionKind || (headingKind ?? titleKind ?? 'apartment');
    return { text, kindText, kind, account, house, number: kind && numberIn(text, kind) };
  });
  return (...parts) => make(parts.join('\n'));
}

/**
 * The table's rows without titles and signatures. Each gains its `section`, a `fault` of its shape, `isTotals`, and
 * its `place`: `{ text, number, account, house }`. One that `continues` has the place above, as under merged cells.
 */
export function placedRows(table, kind) {
  const [apartment, premisesKind, account, address, category] = [
    'apartment',
    'premisesKind',
    'account',
    'address',
    'category',
  ].map(table.column);
  const houses = table.columnsOf('house');
  const data = table.columns.filter(({ role }) => kind.data.includes(role));
  const [placeOf, faultOf, parted] = [placeMaker(table), shapeCheck(table), memoize(partAddress)];
  const [namesTotals, namesPremises] = [isTotalsWord, isPremises].map((test) => memoize(test));
  const holdsData = (row) =>
    data.some((column) => leadsWithDigits(textIn(row, column)) || isErrorCell(textIn(row, column))) ||
    Boolean(kind.isRecord?.(row, table));

  const [kindIn, ...housePartsIn] = [premisesKind, ...houses].map((column) => mergedDown(table, column));
  const keyAt = (apartment ?? account ?? address).index;

  const rows = [];
  // The titles just above the headings open the first section. What they say of the month and kind is for all.
  const { entrance, house } = table.titles
    .slice(-2)
    .reduce((opened, title) => sectionAfter(opened, title), {});
  let section = { entrance, house };
  let above = null;
  let isUnderTitle = false;
  for (const row of table.rows) {
    const where = parted(textIn(row, address));
    const text = apartment ? textIn(row, apartment) : where.number || (account ? '' : where.house);
    const ownAccount = textIn(row, account);
    const isKeyed = namesPremises(text) || (!text && leadsWithDigits(ownAccount));
    const fault = faultOf(row.cells);
    const words = isKeyed ? [...row.cells.slice(0, keyAt), textIn(row, category)] : row.cells;
    const isTotals = words.some((cell) => cell && namesTotals(cell));

    if (!isKeyed && !isTotals && fault?.code !== 'other_separator' && !holdsData(row)) {
      const filled = filledCells(row);
      if (filled.length === 1) section = sectionAfter(section, filled[0], isUnderTitle);
      isUnderTitle = filled.length === 1;
      continue;
    }

    const isBare = !text && (!ownAccount || (apartment && ownAccount === above?.account));
    const continues = isBare && Boolean(above) && !fault && (!isUnderTitle || Boolean(ownAccount));
    const houseParts = [
      text === where.house ? '' : where.house,
      ...housePartsIn.map((partIn) => partIn(row)),
    ];
    const houseText = houseParts.filter(Boolean).join(', ') || (section.house ?? '');
    const place = continues ? above : placeOf(text, kindIn(row), ownAccount, houseText, section.kind ?? '');
    rows.push(Object.assign(row, { place, section, fault, isTotals, continues }));
    above = isTotals && !category ? null : place;
    isUnderTitle = false;
  }
  return rows;
}

/** The rows of our own house. Asks which that is when the file names several. */
export function rowsOfOurHouse(rows, session) {
  const { answers, layout, warnings } = session;
  const keyOf = memoize(houseKey);
  const houses = new Map();
  const places = new Set(rows.filter((row) => !row.isTotals).map((row) => row.place));
  for (const { house, number } of places)
    if ((number || house) && !houses.has(keyOf(house))) houses.set(keyOf(house), house || UNNAMED_HOUSE);
  // Last month's answer also stops a file that holds nothing but the house next door.
  const [onlyKey] = houses.keys();
  const isAnother =
    onlyKey && answers.house && answers.house !== ALL_HOUSES && onlyKey !== keyOf(answers.house);
  if (houses.size < 2 && !isAnother) return rows;

  // Several buildings may be one association, if they number their premises through.
  const homes = groupBy(places, 'number');
  const areDistinct = [...homes].every(
    ([number, own]) => !number || own.every(({ house }) => keyOf(house) === keyOf(own[0].house)),
  );
  layout.houses = [
    ...[...houses.values()].slice(0, MOST_HOUSES),
    ...(areDistinct && houses.size > 1 ? [ALL_HOUSES] : []),
  ];
  const ours =
    answers.house === ALL_HOUSES && areDistinct
      ? ALL_HOUSES
      : answers.house && houses.get(keyOf(answers.house));
  layout.house = ours ?? null;
  if (!ours) session.ask('ask_house', { options: layout.houses });
  if (!ours || ours === ALL_HOUSES) return rows;

  const kept = rows.filter(({ place }) => keyOf(place.house) === keyOf(ours));
  warnings.push({ code: 'other_houses', count: rows.length - kept.length, value: ours });
  return kept;
}
