import { METER_LIMITS } from '@ras/rules/meter';
import { METER_KINDS, usualDial } from '@ras/rules/meter-kinds';
import { parseReading } from '@ras/rules/reading';
import { memoize } from '@ras/rules/support/memoize';
import { decimalMarkIn, readCell, readCode, textIn } from '../cells.js';
import { RowProblem } from '../problems.js';
import { isElectric, meterNamedIn, tariffNamedIn } from './names.js';

const MEASURE = / ?(?:м2|м²|кв\.? ?м\.?|m2|m²|м3|м³|m3|куб\.? ?м\.?|квт.?ч|гкал)$/i;
const THOUSANDS_OR_DECIMALS = /^([1-9]\d{0,2})([.,])(\d{3})$/;
const GROUPED = /^\d{1,3}(?:(,)\d{3})+\.\d+$|^\d{1,3}(?:(\.)\d{3})+,\d+$/;

export const withoutMeasure = (text) => text.replace(MEASURE, '');

/** A number as `parseReading` and `parseArea` take it: no unit, no group marks, no zeros past three decimals. */
export function plainNumber(text) {
  const number = withoutMeasure(text).replace(/['’]/g, '');
  const group = GROUPED.exec(number)?.slice(1).find(Boolean);
  return (group ? number.replaceAll(group, '') : number).replace(/([.,]\d{3})0+$/, '$1');
}

const showsThreeDecimals = (type) => Boolean(type) && usualDial(type).decimalDigits === 3;

/**
 * Three decimals are usual on a water meter, so 120,500 is 120.5 unless the file marks its decimals the other way.
 * On a dial without them, 23,400 is a fraction only in a file that `isPadded` to three decimals throughout.
 */
function doubtIn(written, type, { marks, delimiter, isPadded }) {
  const [, whole, mark, rest] = THOUSANDS_OR_DECIMALS.exec(written) ?? [];
  if (!mark) return null;
  const isOtherMark = marks.size > 0 && !marks.has(mark);
  const isDoubtful = showsThreeDecimals(type)
    ? isOtherMark && (whole + rest).length <= usualDial(type).wholeDigits
    : isOtherMark || !isPadded() || (mark === ',' && delimiter === ',' && !marks.has(mark));
  // A fourth decimal is the one way to write any such fraction that can't be thousands.
  return isDoubtful ? { whole: whole + rest, decimal: `${written}0` } : null;
}

/** True when every value has three decimals, and at least one of them can't be thousands. */
function hasPaddedValues(table, typeIn) {
  let isProved = false;
  for (const row of table.records) {
    for (const group of table.meterGroups) {
      const text = withoutMeasure(textIn(row, group.columns.value ?? group.columns.previous));
      if (!/^\d/.test(text)) continue;
      if (!/[.,]\d{3}$/.test(text)) return false;
      isProved ||= !THOUSANDS_OR_DECIMALS.test(text) || showsThreeDecimals(typeIn(row, group));
    }
  }
  return isProved;
}

/**
 * Makes the readers of a meter's cells. Each takes a row and one of `table.meterGroups`, and may throw a RowProblem.
 * Values that `areRangeChecked` need less doubt: a thousandth of the true one is below the last.
 */
export function meterCells(table, { areRangeChecked } = {}) {
  const [meter, tariff] = ['meter', 'meterTariff'].map(table.column);
  const numbers = ['area', 'value', 'previous'].flatMap(table.columnsOf);
  const marks = new Set();
  for (const row of table.rows)
    for (const column of numbers) marks.add(decimalMarkIn(withoutMeasure(textIn(row, column))));
  marks.delete(undefined);
  const named = memoize(meterNamedIn);
  const typeIn = (row, group) => group.type ?? named(textIn(row, meter)).type;
  const isPadded = memoize(() => areRangeChecked || hasPaddedValues(table, typeIn));
  const serialIn = (row, { columns }) =>
    readCode('serial', textIn(row, columns.serial).replace(/^№ ?/, ''), METER_LIMITS.serial);

  let device = null;
  function ofRow(row, group) {
    const [text, tariffText] = [textIn(row, meter), textIn(row, tariff)];
    const own = text ? readCell('meter', text, () => (named(text).type ? named(text) : null)) : {};
    const isPlain = !text || own.isWholeDevice;
    const type = tariffText && isPlain ? readCell('meterTariff', tariffText, tariffNamedIn) : own.type;
    // A meter's tariffs stand one under another, beside its merged serial number.
    const isSameDevice = isElectric(type) && device?.place === row.place && !device.types.includes(type);
    const serial = serialIn(row, group) || (isSameDevice ? device.serial : '');
    device = isElectric(type)
      ? { place: row.place, serial, types: [...(isSameDevice ? device.types : []), type] }
      : null;
    return { ...own, type, serial, isWholeDevice: own.isWholeDevice && !tariffText };
  }

  return {
    /** `{ type, serial, unit, location, isWholeDevice }`, each as far as the file says. */
    identity(row, group) {
      const found = group.type ? { ...group, serial: serialIn(row, group) } : ofRow(row, group);
      const unit = named(textIn(row, group.columns.unit)).unit ?? found.unit ?? group.unit;
      const { type, serial, location, isWholeDevice } = found;
      return {
        type,
        serial,
        location,
        isWholeDevice,
        unit: METER_KINDS[type]?.units[unit] ? unit : undefined,
      };
    },

    /** Thousandths. */
    value(text, type) {
      const doubt = doubtIn(withoutMeasure(text), type, { marks, delimiter: table.delimiter, isPadded });
      if (doubt) throw new RowProblem('ambiguous_reading', { column: 'value', value: text, ...doubt });
      return readCell('value', text, () => parseReading(plainNumber(text)));
    },
  };
}
