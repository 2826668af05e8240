import { MAX_KOPECKS, parseAmount } from '@ras/rules/money';
import { TableRefusal } from '../../../platform/tables/refusal.js';
import { holding, wordsOf } from '../../../platform/tables/words.js';
import { decimalMarkIn, textIn, unreadable } from '../cells.js';
import { RowProblem } from '../problems.js';
import { moneyUnitOf } from './vocabulary.js';

// A month in a flat costs thousands of rubles, so a hundredth of it, or a hundred of them, stands out.
export const SUSPICIOUSLY_SMALL_KOP = 300_00;
export const SUSPICIOUSLY_LARGE_KOP = 100_000_00;

const MULTIPLES = holding('тыс|млн|тысячах|thousands?');
const CURRENCY_CELL = /^(?:₽|руб(?:ль|ли)?\.?|ru[br])$/i;
const LONG_FRACTION = /^([^.,]*\d[.,]\d\d)(\d+)(\D*)$/;
const GROUPED = /^\D*[1-9]\d{0,2}([.,])\d{3}\D*$/;

/** Rubles as `{ kopecks, isRounded? }` or `{ problem }`. `marks` are the file's decimal marks, which settle 1,234. */
export function parseRubles(text, marks = new Set()) {
  const amount = parseAmount(text, 'rubles');
  const mark = amount.problem === 'ambiguous' && marks.size === 1 && GROUPED.exec(text)?.[1];
  // Only a comma ever groups thousands here; 1.234 among commas could still be a slip.
  if (mark === ',' && marks.has('.')) return parseAmount(text.replace(',', ''), 'rubles');
  const long = (amount.problem === 'too_precise' || marks.has(mark)) && LONG_FRACTION.exec(text);
  if (!long) return amount;
  const cut = parseAmount(long[1] + long[3], 'rubles');
  const step =
    long[2][0] < '5' ? 0 : Math.sign(parseAmount(`${long[1].slice(0, -1)}1${long[3]}`, 'rubles').kopecks);
  return cut.problem ? cut : { kopecks: cut.kopecks + step, isRounded: true };
}

// Kopecks have no fractions, so 350,000 can only be grouped.
const parseKopecks = (text) => parseAmount(GROUPED.test(text) ? text.replace(/[.,]/, '') : text, 'kopecks');

function signsIn(rows, columns) {
  const signs = { marks: new Set(), hasRubles: false, hasFractions: false, hasGrouped: false };
  for (const row of rows) {
    for (const column of columns) {
      const text = textIn(row, column);
      if (/^-?\d*$/.test(text)) continue;
      const mark = decimalMarkIn(text);
      if (mark) signs.marks.add(mark);
      if (signs.hasRubles && signs.hasFractions) continue;
      signs.hasGrouped ||= GROUPED.test(text);
      signs.hasRubles ||= parseAmount(text, null).problem === 'looks_like_rubles';
      signs.hasFractions ||= parseKopecks(text).problem === 'looks_like_rubles';
    }
  }
  return signs;
}

function statedUnit(table, columns) {
  const inHeadings = columns.map(({ heading }) => moneyUnitOf(heading)).find(Boolean);
  const inTitles = table.titles
    .map((title) => moneyUnitOf(title.replace(/(?<!\p{L})р(?!\p{L})/giu, '')))
    .find(Boolean);
  const hasCurrency = table.columns.some(
    ({ role, values }) => role === 'skip' && values.some((value) => CURRENCY_CELL.test(value)),
  );
  return inHeadings ?? inTitles ?? (hasCurrency ? 'rubles' : null);
}

/**
 * Settles the unit of the money `columns`: the manager's answer, else what headings or titles say, else rubles
 * where there are fractions, else `usual`. Gives `{ unit, source, read(row, column) }`.
 */
export function amountReader(table, columns, usual, session) {
  const scaled = columns.find(({ heading }) => MULTIPLES.test(wordsOf(heading)));
  if (scaled) throw new TableRefusal('in_thousands', { value: scaled.heading });
  const { marks, hasRubles, hasFractions, hasGrouped } = signsIn(table.rows, columns);
  const stated = statedUnit(table, columns);
  const candidates = { answer: session.answers.unit, file: stated, fractions: hasRubles && 'rubles', usual };
  const [source, unit] = Object.entries(candidates).find(([, candidate]) => candidate);

  const isContradicted = unit === 'kopecks' && hasFractions && !session.given.unit;
  if (isContradicted || (source === 'usual' && unit === 'kopecks' && hasGrouped)) session.ask('ask_unit');
  session.layout.unit = unit;

  const ownUnits = new Map(columns.map((column) => [column, moneyUnitOf(column.heading)]));
  const areMixed = new Set([...ownUnits.values()].filter(Boolean)).size > 1;
  return {
    unit,
    source,

    /** `{ kopecks, isRounded? }`, null for an empty cell, or a thrown RowProblem. */
    read(row, column) {
      const value = textIn(row, column);
      if (!value) return null;
      const inRubles = ((areMixed && ownUnits.get(column)) || unit) === 'rubles';
      const amount = inRubles ? parseRubles(value, marks) : parseKopecks(value);
      const cell = { column: column.role, value };
      if (!amount.problem) return amount;
      if (amount.problem === 'too_large')
        throw new RowProblem('too_large', { ...cell, limitKop: MAX_KOPECKS });
      if (amount.problem === 'ambiguous') throw new RowProblem('ambiguous_amount', cell);
      throw amount.problem.startsWith('looks_like')
        ? new RowProblem('other_unit', cell)
        : unreadable(column.role, value);
    },
  };
}
