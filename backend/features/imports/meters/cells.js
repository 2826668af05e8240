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

/**
 * Three decimals are usual on a meter, so 120,500 is 120.5 unless something speaks against it: the file
 * marks its decimals the other way, or a dial without decimals has a comma in a file of the English kind.
 */
function doubtIn(written, type, { marks, delimiter }) {
  const [, whole, mark, rest] = THOUSANDS_OR_DECIMALS.exec(written) ?? [];
  if (!mark || marks.has(mark)) return null;
  const dial = type && usualDial(type);
  const isDoubtful =
    dial?.decimalDigits === 3
      ? marks.size > 0 && (whole + rest).length <= dial.wholeDigits
      : marks.size > 0 || (mark === ',' && delimiter === ',');
  return isDoubtful ? { whole: whole + rest, decimal: `${whole}${mark === ',' ? '.' : ','}${rest}` } : null;
}

/** Makes the readers of a meter's cells. Each takes a row and one of `table.meterGroups`, and may throw a RowProblem. */
export function meterCells(table) {
  const [meter, tariff] = ['meter', 'meterTariff'].map(table.column);
  const numbers = ['area', 'value', 'previous'].flatMap(table.columnsOf);
  const marks = new Set();
  for (const row of table.rows)
    for (const column of numbers) marks.add(decimalMarkIn(withoutMeasure(textIn(row, column))));
  marks.delete(undefined);
  const named = memoize(meterNamedIn);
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
      const doubt = doubtIn(withoutMeasure(text), type, { marks, delimiter: table.delimiter });
      if (doubt) throw new RowProblem('ambiguous_reading', { column: 'value', value: text, ...doubt });
      return readCell('value', text, () => parseReading(plainNumber(text)));
    },
  };
}
