import { monthUseAt } from '@ras/rules/meter';
import { formatReading, parseReading } from '@ras/rules/reading';

export const JANUARY = '2027-01-01';

export const WINDOWS = ['2027-01', '2027-02'].map((month) => ({
  period: `${month}-01`,
  opensOn: `${month}-15`,
  closesOn: `${month}-25`,
  opensAt: `${month}-14T21:00:00.000Z`,
  closesAt: `${month}-25T21:00:00.000Z`,
}));

/** A cold water meter as the server lists it in January, last read on 20 December. */
export function listedMeter(id, value, fields) {
  const last = { value, date: '2026-12-20', period: '2026-12-01', createdAt: '2026-12-20T09:00:00.000Z' };
  const device = { id, apartmentId: 'flat-1', type: 'cold_water', serial: id, generation: 1 };
  const month = { period: JANUARY, opening: last, previous: last, current: null };
  return { ...device, wholeDigits: 5, decimalDigits: 3, last, ...month, usage: [], ...fields };
}

/** Gives the listed meter a value for its month, and gives the reading. */
export function accept(meter, value, createdAt = new Date().toISOString()) {
  const reading = {
    id: 'one',
    meterId: meter.id,
    status: 'accepted',
    value,
    period: meter.period,
    createdAt,
  };
  const use = formatReading(monthUseAt(meter, parseReading(value)));
  meter.current = meter.last = { ...reading, date: createdAt.slice(0, 10), use, days: 31 };
  return reading;
}
