import { isWater } from './reading.js';
import { foldText } from './text.js';

export const METER_LIMITS = { serial: 40, location: 60, reason: 500, minWholeDigits: 3 };
export const VERIFICATION_NOTICE_DAYS = 60;

/** The digits of the commonest dial of each kind, for a meter whose own are not given. */
export const usualDial = (type) =>
  isWater(type) ? { wholeDigits: 5, decimalDigits: 3 } : { wholeDigits: 6, decimalDigits: 1 };

/** Equal for two spellings of one serial number. */
export const serialKey = (serial) => foldText(serial).replace(/[ №-]/g, '');

/** The type to name a meter by: a day tariff with no night beside it is plain `electricity`. */
export const shownType = (meter, neighbours) =>
  meter.type === 'electricity_day' && !neighbours.some(({ type }) => type === 'electricity_night')
    ? 'electricity'
    : meter.type;

/** A listed meter as it stands in a later period than the one it was fetched for, as after weeks offline. */
export function meterInPeriod(meter, period) {
  if (period <= meter.period) return meter;
  const { current } = meter;
  return {
    ...meter,
    period,
    previous: meter.last,
    current: null,
    usage: current
      ? [...meter.usage, { period: meter.period, use: current.use, days: current.days }]
      : meter.usage,
  };
}
