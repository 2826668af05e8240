import { parseArea } from '@ras/rules/apartment';
import { LIMITS } from '@ras/rules/limits';
import { METER_LIMITS } from '@ras/rules/meter';
import { parsePhone } from '@ras/rules/phone';
import { isWater, parseReading } from '@ras/rules/reading';
import { keywordOf } from '../../../platform/tables/words.js';
import {
  apartmentNumberIn,
  readCell,
  readOptionalDate,
  readText,
  unreadable,
  withoutZeroFraction,
} from '../cells.js';
import { RowProblem } from '../problems.js';
import { KIND_NAMES, METER_NAMES } from './layout.js';

const NOTHING = /^(?:нет|отсутствует|н\/д|n\/a|none)$/i;
const MEASURE = / ?(?:м2|м²|кв\.? ?м\.?|m2|m²|м3|м³|m3|квт.?ч)$/i;
const ENTRANCE = /^(?:подъезд|под\.)? ?№? ?(\d+)(?:-?й)?(?: подъезд)?$/i;
const THOUSANDS_OR_DECIMALS = /^([1-9]\d{0,2})([.,])(\d{3})$/;
const SURE_DECIMAL_MARK = /^[\d ]+([.,])\d\d?$/;
const LONGEST_WATER_DIAL = 5;

const withoutMeasure = (text) => text.replace(MEASURE, '');

function parseEntrance(text) {
  const entrance = Number(ENTRANCE.exec(withoutZeroFraction(text))?.[1]);
  return entrance >= 1 && entrance <= LIMITS.entrance ? entrance : null;
}

function parsePhones(text) {
  const parts = withoutZeroFraction(text).split(/[,;/]|(?<=\d{2}) (?=\+7)/);
  const phones = parts.filter((part) => part.trim()).map(parsePhone);
  return phones.length > 0 && phones.every(Boolean) ? phones : null;
}

/** The decimal marks of the row's numbers that can be read only one way. */
export const decimalMarksIn = ({ area, value }) =>
  [area, value].flatMap((text) => SURE_DECIMAL_MARK.exec(withoutMeasure(text))?.[1] ?? []);

/**
 * Three decimals are usual on a meter, so 120,500 is 120.5 unless something speaks against it: the file
 * marks its decimals the other way, or an electricity meter has a comma in a file of the English kind.
 */
function doubtIn(written, type, { decimalMarks, delimiter }) {
  const [, whole, mark, rest] = THOUSANDS_OR_DECIMALS.exec(written) ?? [];
  if (!mark || decimalMarks.has(mark)) return null;
  const isDoubtful = isWater(type)
    ? decimalMarks.size > 0 && (whole + rest).length <= LONGEST_WATER_DIAL
    : decimalMarks.size > 0 || (mark === ',' && delimiter === ',');
  return isDoubtful ? { whole: whole + rest, decimal: `${whole}${mark === ',' ? '.' : ','}${rest}` } : null;
}

function readMeter(fields, habits) {
  const type = readCell(fields, 'meter', (text) => keywordOf(METER_NAMES, text));
  const serial = withoutZeroFraction(readText(fields, 'serial', METER_LIMITS.serial));
  if (!serial) throw unreadable('serial', serial);
  const doubt = doubtIn(withoutMeasure(fields.value), type, habits);
  if (doubt) throw new RowProblem('ambiguous_reading', { column: 'value', value: fields.value, ...doubt });
  return {
    type,
    serial,
    value: readCell(fields, 'value', (text) => parseReading(withoutMeasure(text))),
    date: readOptionalDate(fields, 'date'),
    location: readText(fields, 'location', METER_LIMITS.location),
    verifyBy: readOptionalDate(fields, 'verifyBy'),
  };
}

function readResidents(fields) {
  const phones = readCell(fields, 'phone', parsePhones);
  const kind = fields.kind ? readCell(fields, 'kind', (text) => keywordOf(KIND_NAMES, text)) : null;
  return phones.map((phone) => ({ phone, kind }));
}

/** All that one row says, or a thrown RowProblem. `habits` is `{ decimalMarks, delimiter }` of the file. */
export function readRegisterRow({ fields, fault }, habits) {
  if (fault) throw new RowProblem(fault.code, fault);
  const has = (column) => Boolean(fields[column]) && !NOTHING.test(fields[column]);
  return {
    number: readCell(fields, 'apartment', apartmentNumberIn),
    details: {
      entrance: has('entrance') ? readCell(fields, 'entrance', parseEntrance) : null,
      area: has('area') ? readCell(fields, 'area', (text) => parseArea(withoutMeasure(text))) : null,
      account: has('account') ? withoutZeroFraction(readText(fields, 'account', LIMITS.accountNo)) : null,
    },
    residents: has('phone') ? readResidents(fields) : [],
    meter: ['meter', 'serial', 'value'].some(has) ? readMeter(fields, habits) : null,
  };
}
