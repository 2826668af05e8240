import { parseDate } from '@ras/rules/written-date';
import { DASH } from '../../platform/tables/cells.js';
import { RowProblem } from './problems.js';

const EXPONENT = /^-?\d(?:[.,]\d+)?[eе][+-]\d+$/i;
const NOTHING = /^(?:нет(?: данных| счетчика| счётчика)?|отсутствует|н\/д|б\/н|n\/a|none|null|nan|[xх])$/i;
const NUMBER = /^[-−+(]?(?:₽ ?)?\d[\d .,'’=-]*\)?(?: ?(?:₽|руб|коп|р|rub|м3|м³|квт.?ч|гкал)\.?)?$/i;
const SURE_DECIMAL_MARK = /^[-−]?[\d ]+([.,])\d\d?$/;

export const leadsWithDigits = (text) => /^\P{L}*\d/u.test(text);
export const isNumber = (text) => NUMBER.test(text);
/** A formula's failure, such as #REF!, or the #### of a column too narrow. */
export const isErrorCell = (text) => /^#(?:#|\p{Lu})|^Err:\d/u.test(text);

/** The decimal mark of a number that can be read only one way. */
export const decimalMarkIn = (text) => SURE_DECIMAL_MARK.exec(text)?.[1];

/** A row's text in a column that the table may lack. A dash or a "none" is no text. */
export function textIn({ cells }, column) {
  const text = column ? (cells[column.index] ?? '') : '';
  return text === DASH || NOTHING.test(text) ? '' : text;
}

/** Exports from databases write the whole number 12 as 12.0. */
export const withoutZeroFraction = (text) => text.replace(/^(\d+)[.,]00?$/, '$1');

/** The problem with a cell that could not be read, by its likeliest cause. */
export function unreadable(column, value) {
  if (!value) return new RowProblem('missing_value', { column });
  if (isErrorCell(value)) return new RowProblem('formula_error', { column, value });
  return new RowProblem(EXPONENT.test(value) ? 'exponent' : 'invalid_value', { column, value });
}

/** What `parse` makes of the text. It gives null or undefined for text that it can't read. */
export function readCell(column, text, parse) {
  const value = parse(text);
  if (value === null || value === undefined) throw unreadable(column, text);
  return value;
}

export function readText(column, value, limit) {
  if (value.length > limit) throw new RowProblem('too_long', { column, value, limit });
  if (EXPONENT.test(value) || isErrorCell(value)) throw unreadable(column, value);
  return value;
}

/** Undoes what a spreadsheet's number format does to a code: grouped digits and a zero fraction. */
export const plainCode = (text) =>
  withoutZeroFraction(text).replace(/^[1-9]\d{0,2}([ .,])\d{3}(?:\1\d{3})*$/, (code) =>
    code.replace(/\D/g, ''),
  );

/** An account, a serial or an operation's number. */
export const readCode = (column, value, limit) => plainCode(readText(column, value, limit));

export function readDate(column, value, parse = parseDate) {
  const { date, problem } = parse(value);
  if (problem === 'ambiguous') throw new RowProblem('ambiguous_date', { column, value });
  if (problem) throw unreadable(column, value);
  return date;
}
