import { groupBy } from './lists.js';
import { METER_KINDS, METER_UNITS, unitOf } from './meter-kinds.js';
import { parseReading, parseUse } from './reading.js';
import { mayFill, monthsBetween } from './reading-window.js';
import { foldText } from './text.js';

export const METER_LIMITS = { serial: 40, location: 60, reason: 500, minWholeDigits: 3 };
export const VERIFICATION_NOTICE_DAYS = 60;

/** Equal for two spellings of one serial number. Excel drops leading zeros, so they don't count. */
export const serialKey = (serial) =>
  foldText(serial)
    .replace(/[ №-]/g, '')
    .replace(/^0+(?=.)/, '');

/** An apartment's meters by device, in their order: the tariffs of one device are one list. */
export function devicesOf(meters) {
  const deviceOf = ({ type }) => METER_KINDS[type]?.device;
  // With one meter of each tariff there is one device, however its serial was written down.
  const isOnlyOne = (meter) => {
    const tariffs = meters.filter((other) => deviceOf(other) === deviceOf(meter));
    return new Set(tariffs.map(({ type }) => type)).size === tariffs.length;
  };
  const keyed = meters.map((meter, at) => ({
    meter,
    key: deviceOf(meter) ? `${deviceOf(meter)} ${isOnlyOne(meter) ? '' : serialKey(meter.serial)}` : at,
  }));
  return [...groupBy(keyed, 'key').values()].map((device) => device.map(({ meter }) => meter));
}

function isSingleTariff(meter, neighbours) {
  if (!METER_KINDS[meter.type]?.nameAlone) return false;
  const isIt = (other) => other === meter || (meter.id !== undefined && other.id === meter.id);
  const all = neighbours.some(isIt) ? neighbours : [meter, ...neighbours];
  return devicesOf(all).find((device) => device.some(isIt)).length === 1;
}

/** The type to name a meter by: a first tariff with no other on its device is plain `electricity`. */
export const shownType = (meter, neighbours) =>
  isSingleTariff(meter, neighbours) ? METER_KINDS[meter.type].device : meter.type;

/** What a kind is called in `ru` or `en`, given a type or a `shownType`. Undefined for an unknown one. */
export const kindName = (type, language) =>
  (METER_KINDS[type]?.name ?? Object.values(METER_KINDS).find(({ device }) => device === type)?.nameAlone)?.[
    language
  ];

/** A tariff as the device's display names it, given a `shownType`: `Т1`. Null for a meter that has none. */
export function tariffName(type, language) {
  const tariff = METER_KINDS[type]?.tariff;
  return tariff ? `${language === 'ru' ? 'Т' : 'T'}${tariff}` : null;
}

/** Empty for a unit that this release doesn't know. */
export const unitName = (meter, language) => METER_UNITS[unitOf(meter)]?.name[language] ?? '';

/**
 * The month's use, in thousandths, if its dial ends at `value`. `useBefore` is what a correction or a
 * replaced device has put into the month already.
 */
export const monthUseAt = (meter, value) =>
  parseUse(meter.useBefore ?? '0') + value - parseReading(meter.previous.value);

/** How many months in a row have no value, up to and with the meter's listed period. */
export const monthsMissed = ({ period, opening, current, lastSentPeriod = opening.period }) =>
  current ? 0 : Math.max(monthsBetween(lastSentPeriod, period), 0);

/** A listed meter as it stands in a later period than the one it was fetched for, as after weeks offline. */
export function meterInPeriod(meter, period) {
  if (period <= meter.period) return meter;
  const { current, last, later = [] } = meter;
  const opening = later.find((month) => month.period > period)?.opening ?? last;
  const empty = { period, opening, previous: opening, useBefore: '0.000', current: null, waiting: null };
  const lastSent = [meter, ...later].findLast((month) => month.current && month.period < period);
  return {
    ...meter,
    lastSentPeriod: lastSent?.period ?? meter.lastSentPeriod,
    ...(later.find((month) => month.period === period) ?? empty),
    later: later.filter((month) => month.period > period),
    usage: current
      ? [...meter.usage, { period: meter.period, use: current.use, days: current.days, date: current.date }]
      : meter.usage,
  };
}

/** Whether a resident is asked for this listed meter's value in the open period. Not once it has moved past it. */
export function takesReading(meter, openPeriod) {
  const { period, later = [] } = meterInPeriod(meter, openPeriod);
  return period === openPeriod && later.length === 0;
}

/** Whether staff can type a value for a meter listed in some period. `periods` is what `periodsOn` gives. */
export function takesStaffEntry(meter, role, { open, latest }) {
  const { period, firstPeriod, current, retiredAt } = meter;
  if (retiredAt) return false;
  if (open && period === latest && takesReading(meter, period)) return true;
  return period >= firstPeriod && (!current || current.source === 'paper') && mayFill(role, period, latest);
}
