import { addMonths, monthOf } from '@ras/rules/calendar';
import { memoize } from '@ras/rules/support/memoize';
import { foldText } from '@ras/rules/text';
import { monthByName, parseMonth } from '@ras/rules/written-date';
import { textIn, withoutZeroFraction } from '../cells.js';

const LONGEST_TITLE = 300;
const DATE = '\\d\\d?\\.\\d\\d\\.\\d{2,4}';
const RANGE = new RegExp(`(?:с )?(${DATE})(?: ?г\\.?)? ?(?:[-\u2010-\u2015]|по) ?(${DATE})(?: ?г\\.?)?`, 'g');
const NAMED = /(?<!\p{L})\p{L}{3,9}\.?[ -]?(?:месяц )?20\d\d(?!\d)/gu;
// A whole date, as in "от 5 января 2027", says nothing of the month that a table is for.
const OF_A_DAY = /^\p{L}+[ая] /u;
const NUMBERED = /(?<![\d./-])(?:\d\d?[./]20\d\d|20\d\d-\d\d)(?![\d-]|[./]\d)/g;

/** The month of a period such as `01.12.2026 - 31.12.2026`, if it lies within one. */
function monthOfRange(from, to) {
  const [first, last] = [from, to].map((date) => parseMonth(date).date);
  const endsAsNextStarts = first && last === addMonths(first, 1) && /^0?1\./.test(to);
  return first === last || endsAsNextStarts ? first : null;
}

/** The months that a title or a heading names. */
export function monthsIn(title) {
  const text = foldText(title.slice(0, LONGEST_TITLE)).replaceAll('_', ' ');
  const named = (text.match(NAMED) ?? []).filter((found) => !OF_A_DAY.test(found));
  const months = [
    ...Array.from(text.matchAll(RANGE), ([, from, to]) => monthOfRange(from, to)),
    ...[...named, ...(text.match(NUMBERED) ?? [])].map(
      (found) => parseMonth(found.replace('месяц ', '')).date,
    ),
  ];
  return [...new Set(months.filter(Boolean))];
}

export const isMonthName = (word) => monthByName(word) > 0;

/** As `parseMonth`, and also for a period within one month. */
export function monthInCell(text) {
  const [range] = foldText(text.slice(0, LONGEST_TITLE)).matchAll(RANGE);
  if (!range) return parseMonth(withoutZeroFraction(text));
  const date = monthOfRange(range[1], range[2]);
  return date ? { date } : { problem: 'invalid' };
}

function monthOfTable({ titles, sheet }, headings) {
  const sources = [headings, titles, [sheet]].map((texts) => [...new Set(texts.flatMap(monthsIn))]);
  const [fromHeadings, fromTitles, fromSheet] = sources;
  const months = [...new Set([...fromHeadings, ...fromTitles])];
  return months.length > 0 ? months : fromSheet;
}

/**
 * Gives each row a `month`, which is `{ date }` or `{ problem, text }`: from its own cell, a merged one above, its
 * section, or the table's title and `headings`. Asks where none names it or it has not come, and gives the rows kept.
 */
export function withMonths(table, rows, { headings, usual }, session) {
  const { answers, building, layout } = session;
  const [monthColumn, yearColumn] = [table.column('month'), table.column('year')];
  const named = monthOfTable(table, headings);
  const namesBareMonth = [...table.titles, table.sheet].some((title) =>
    foldText(title).split(' ').some(isMonthName),
  );
  const fallback = named.length === 0 && !namesBareMonth ? usual : undefined;
  const ofTable = named.length === 1 ? named[0] : fallback;
  const dated = memoize((date) => ({ date }));
  const inCell = memoize((text) => ({ ...monthInCell(text), text }));

  let above;
  for (const row of rows) {
    const text = textIn(row, monthColumn);
    const year = textIn(row, yearColumn) || ofTable?.slice(0, 4);
    const around = row.section.month ?? ofTable;
    if (text) row.month = inCell(text).date || !year ? inCell(text) : inCell(`${text} ${year}`);
    else if (monthColumn && above && (row.continues || row.place === above.place)) row.month = above.month;
    else row.month = around ? dated(around) : (monthColumn && (above?.month ?? inCell(''))) || null;
    if (!row.isTotals || row.place === above?.place) above = row;
  }

  const records = rows.filter((row) => !row.isTotals);
  const months = [...new Set(records.map((row) => row.month?.date).filter(Boolean))];
  const isOneMonth = months.length <= 1;
  const lacksMonth = (row) => !row.month || (months.length === 0 && isMonthName(foldText(row.month.text)));
  if (answers.month) {
    for (const row of rows)
      if (lacksMonth(row) || (isOneMonth && row.month.date)) row.month = dated(answers.month);
  } else if (records.some(lacksMonth)) session.ask('ask_month');
  layout.month = isOneMonth ? (answers.month ?? months[0] ?? null) : null;

  const isAhead = (row) => row.month?.date > monthOf(building.today);
  const ahead = records.find(isAhead);
  if (ahead && !answers.future) session.ask('ask_future', { month: ahead.month.date, line: ahead.line });
  if (answers.future !== 'skip') return rows;
  for (const row of records.filter(isAhead))
    session.problems.add(row.line, { code: 'month_ahead', month: row.month.date });
  return rows.filter((row) => !isAhead(row));
}
