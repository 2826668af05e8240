import { addDays, isDate, monthOf } from './calendar.js';
import { foldText } from './text.js';

const MONTH_NAMES = [
  'январь января january',
  'февраль февраля february',
  'март марта march',
  'апрель апреля april',
  'май мая may',
  'июнь июня june',
  'июль июля july',
  'август августа august',
  'сентябрь сентября september',
  'октябрь октября october',
  'ноябрь ноября november',
  'декабрь декабря december',
].map((names) => names.split(' '));

const LONGEST_DATE = 60;
const SPREADSHEET_DAY_ZERO = '1899-12-30';
const LOCAL_TIME = /[ t]\d\d?:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]m)?$/;
// Any other zoned time may be another day in the building: 30 November 21:00 UTC is December in Moscow.
const ZONED_MIDNIGHT = /[ t]00:00(?::00(?:\.0+)?)?(?:z|[+-]\d\d:?\d\d)$/;

const YEAR = '(?<year>(?:19|20)\\d\\d)';
// Short years start at 20, so that 01.12 is not taken for January 2012.
const ANY_YEAR = '(?<year>(?:19|20)\\d\\d|[2-9]\\d)';
const MONTH = '(?<month>\\d\\d?)';
const NAME = '(?<month>[a-zа-я]{3,})';
const DAY = '(?<day>\\d\\d?)';
const GAP = "[ .,/'-]*";
const forms = (...patterns) => patterns.map((pattern) => new RegExp(`^${pattern}$`));

const DATE_FORMS = forms(
  `${YEAR}[-./]${MONTH}[-./]${DAY}`,
  `${YEAR}(?<month>\\d\\d)(?<day>\\d\\d)`,
  `${DAY}[.,] ?${MONTH}[.,] ?(?<year>\\d{4}|\\d\\d)`,
  `${DAY}${GAP}${NAME}${GAP}${ANY_YEAR}`,
  `${NAME}${GAP}${DAY},? ${YEAR}`,
);
const [EITHER_ORDER] = forms(`${DAY}[-/]${MONTH}[-/]${ANY_YEAR}`);
const MONTH_FORMS = forms(
  `${YEAR}[-/ ]${MONTH}`,
  // A spreadsheet shortens 2026.10 to 2026.1, so one digit after a point says nothing certain.
  `${YEAR}[.,]?(?<month>\\d\\d)`,
  `${MONTH}[-.,/ ] ?${ANY_YEAR}`,
  `(?<month>\\d\\d)${YEAR}`,
  `${MONTH}(?<year>[2-9]\\d)`,
  `${NAME}${GAP}${ANY_YEAR}`,
  `${YEAR}${GAP}${NAME}`,
);

/** 1–12 for a month's name in Russian or English, whole or cut short. 0 for any other word. */
export const monthByName = (word) =>
  word.length < 3 ? 0 : MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))) + 1;

const tidy = (text) =>
  foldText(text.length > LONGEST_DATE ? '' : text)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/^за |[«»"]/g, '')
    .replace(LOCAL_TIME, '')
    .replace(ZONED_MIDNIGHT, '')
    .replace(/(?<year>\d) ?(?:г|года?)?\.?$/, '$<year>');

function toDate({ year, month, day = '1' }) {
  const monthNumber = /\d/.test(month) ? month : String(monthByName(month));
  const date = `${year.padStart(4, '20')}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isDate(date) ? date : null;
}

function firstReading(patterns, text) {
  for (const pattern of patterns) {
    const match = pattern.exec(text);
    const date = match && toDate(match.groups);
    if (date) return date;
  }
  return null;
}

function dateReadings(text) {
  const parts = EITHER_ORDER.exec(text)?.groups;
  if (!parts) return [firstReading(DATE_FORMS, text)];
  return [toDate(parts), toDate({ year: parts.year, month: parts.day, day: parts.month })];
}

// A date cell that lost its format holds a count of days. 42027 is left alone: it may be April 2027.
const spreadsheetDate = (text) =>
  /^[45](?!20)\d{4}$/.test(text) ? addDays(SPREADSHEET_DAY_ZERO, Number(text)) : null;

function soleReading(readings) {
  const dates = [...new Set(readings.filter(Boolean))];
  if (dates.length === 1) return { date: dates[0] };
  return { problem: dates.length > 1 ? 'ambiguous' : 'invalid' };
}

/** `{ date }` as YYYY-MM-DD, or `{ problem }`: `invalid`, or `ambiguous` for 01/12/2026. */
export function parseDate(written) {
  const text = tidy(written);
  return soleReading([...dateReadings(text), spreadsheetDate(text)]);
}

/** As `parseDate`, giving the month's first day for `12.2026`, `дек.26`, `1226` or any date within it. */
export function parseMonth(written) {
  const text = tidy(written);
  const counted = spreadsheetDate(text);
  return soleReading([
    firstReading(MONTH_FORMS, text),
    ...dateReadings(text).map((date) => date && monthOf(date)),
    counted?.endsWith('-01') && counted,
  ]);
}
