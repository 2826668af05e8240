import { parseApartmentNumber } from '@ras/rules/apartment';
import { monthByName, parseDate } from '@ras/rules/written-date';
import { anyOf, wordsOf } from '../../platform/tables/words.js';
import { RowProblem } from './problems.js';

const EXPONENT = /^-?\d(?:[.,]\d+)?[eе][+-]\d+$/i;
const STARTS_WITH_A_NUMBER = /^(?:квартира|кв\.?)? ?№? ?\d/i;
const WORD_AFTER_NUMBER = /\d(?:-?й)?[ (]+(?!бис|лит|ком|корп)\p{L}{3}/iu;
const DAY_AND_MONTH = /^\d\d?[-. ](\p{L}+)\.?$/u;
const TOTALS =
  /^(?:итого?|всего|общий итог|(?:sub ?|grand )?totals?|к оплате)(?: |$)|^(?:сумма|sum)$| итог$| total$/;

export const APARTMENT_HEADING = anyOf(
  '(?:(?:номер|ном|n|no) )?(?:кв|кварт|квартир[аы]|помещени[ея]|пом)(?: (?:номер|n|no|пом|помещени[ея]))?',
  '(?:apartment|apt|flat)(?: ?(?:number|no|num))?',
);

export const isTotalsWord = (text) => /\p{L}{3}/u.test(text) && TOTALS.test(wordsOf(text));
export const leadsWithDigits = (text) => /^\P{L}*\d/u.test(text);
export const hasWordAfterNumber = (text) => WORD_AFTER_NUMBER.test(text);
export const startsWithNumber = (text) => STARTS_WITH_A_NUMBER.test(text);

/** Exports from databases write the whole number 12 as 12.0. */
export const withoutZeroFraction = (text) => text.replace(/^(\d+)[.,]00?$/, '$1');

/** The problem with a cell that could not be read, by its likeliest cause. */
export function unreadable(column, value) {
  if (!value) return new RowProblem('missing_value', { column });
  return new RowProblem(EXPONENT.test(value) ? 'exponent' : 'invalid_value', { column, value });
}

/** What `parse` makes of the cell. It gives null or undefined for text that it can't read. */
export function readCell(fields, column, parse) {
  const value = parse(fields[column]);
  if (value === null || value === undefined) throw unreadable(column, fields[column]);
  return value;
}

export function readText(fields, column, limit) {
  const value = fields[column];
  if (value.length > limit) throw new RowProblem('too_long', { column, value, limit });
  if (EXPONENT.test(value)) throw unreadable(column, value);
  return value;
}

export function dateOrProblem({ date, problem }, column, value) {
  if (problem === 'ambiguous') throw new RowProblem('ambiguous_date', { column, value });
  if (problem) throw unreadable(column, value);
  return date;
}

export const readOptionalDate = (fields, column) =>
  fields[column] ? dateOrProblem(parseDate(fields[column]), column, fields[column]) : null;

/** Null also for what a spreadsheet makes of a number: 12/1 becomes 12.янв, and 12 may become 1,2E+01. */
export function apartmentNumberIn(text) {
  const number = parseApartmentNumber(withoutZeroFraction(text));
  if (!number || /^\d{1,4}$/.test(number)) return number;
  const isDate =
    monthByName(DAY_AND_MONTH.exec(number.toLowerCase())?.[1] ?? '') > 0 || parseDate(number).date;
  return isDate || hasWordAfterNumber(number) || /[^\p{L}\d ./()№-]/u.test(number) ? null : number;
}
