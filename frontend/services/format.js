import { addDays } from '@ras/rules/calendar';
import { HOUR_MS, MINUTE_MS } from '@ras/rules/durations';
import { formatRubles } from '@ras/rules/money';
import { enUS } from 'date-fns/locale/en-US';
import { ru } from 'date-fns/locale/ru';
import { buildingOffsetMinutes, buildingSettings, serverNow } from './clock';
import i18n from './i18n';

// A `value` here is a calendar date (`2027-01-15`) or an instant (an ISO string or epoch milliseconds).
// Instants are read on the building's clock, whatever the phone's zone.

const LOCALES = { ru, en: enUS };
const WEEKDAY_WIDTHS = { ru: 'short', en: 'abbreviated' };
const CALENDAR_DATE = /^\d{4}-\d\d-\d\d$/;

const offsetMs = () => buildingOffsetMinutes() * MINUTE_MS;
const wallClock = (instant) => new Date(new Date(instant).getTime() + offsetMs()).toISOString();
const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

export const toDate = (value) => (CALENDAR_DATE.test(value) ? value : wallClock(value).slice(0, 10));
export const toTime = (instant) => wallClock(instant).slice(11, 16);
export const today = () => toDate(serverNow());
export const toInstant = (date, time = '00:00') =>
  new Date(Date.parse(`${date}T${time}Z`) - offsetMs()).toISOString();

const words = () => LOCALES[i18n.language].localize;
const monthName = (date, options) => words().month(Number(date.slice(5, 7)) - 1, options);
const weekdayName = (date) =>
  words().day(new Date(date).getUTCDay(), { width: WEEKDAY_WIDTHS[i18n.language] });
const withYear = (text, date, year) => (year ? `${text} ${date.slice(0, 4)}` : text);

/** `15 January`, with the year when it is not this one. */
export function formatDate(
  value,
  { year = toDate(value).slice(0, 4) !== today().slice(0, 4), weekday, short } = {},
) {
  const date = toDate(value);
  const month = monthName(date, { width: short ? 'abbreviated' : 'wide', context: 'formatting' });
  return withYear(`${weekday ? `${weekdayName(date)}, ` : ''}${Number(date.slice(8))} ${month}`, date, year);
}

export const formatMonth = (value, { year = true } = {}) =>
  withYear(capitalised(monthName(toDate(value), { width: 'wide' })), toDate(value), year);

/** Names the building's zone, for a phone that lives in another. */
function zoneNote() {
  if (-new Date().getTimezoneOffset() === buildingOffsetMinutes()) return '';
  return ` (${buildingSettings()?.timeZoneName?.[i18n.language] ?? i18n.t('time.inBuilding')})`;
}

export const zoneHint = () => (zoneNote() ? i18n.t('time.byBuilding') + zoneNote() : undefined);

export const formatTime = (instant) => toTime(instant) + zoneNote();
export const formatDateTime = (instant) => `${formatDate(instant)}, ${formatTime(instant)}`;
export const formatTimeRange = (start, end) => `${toTime(start)}–${formatTime(end)}`;

/** `Today`, `Yesterday`, `Tomorrow`, or the date. Pass `now` from useNow to have it turn at midnight. */
export function formatDay(value, { now = serverNow(), ...options } = {}) {
  const day = toDate(now);
  const name = { [addDays(day, -1)]: 'yesterday', [day]: 'today', [addDays(day, 1)]: 'tomorrow' }[
    toDate(value)
  ];
  return name ? i18n.t(`time.${name}`) : capitalised(formatDate(value, options));
}

/** `Tomorrow, 09:00–11:00`. */
export function formatRange(start, end, now) {
  if (toDate(start) !== toDate(end)) return `${formatDate(start)}, ${toTime(start)} – ${formatDateTime(end)}`;
  return `${formatDay(start, { weekday: true, now })}, ${formatTimeRange(start, end)}`;
}

/** The time alone for today, else with its date. */
export const formatMoment = (instant, now = serverNow()) =>
  toDate(instant) === toDate(now) ? formatTime(instant) : formatDateTime(instant);

/** `5 min ago`. Pass `now` from useNow to keep it moving. */
export function formatRelative(instant, now = serverNow()) {
  const age = now - new Date(instant).getTime();
  if (age < MINUTE_MS) return i18n.t('time.justNow');
  if (age < HOUR_MS) return i18n.t('time.minutesAgo', { minutes: Math.floor(age / MINUTE_MS) });
  if (toDate(instant) === toDate(now)) return i18n.t('time.hoursAgo', { hours: Math.floor(age / HOUR_MS) });
  return formatDay(instant, { now });
}

/** A day of the month: `15th`, or `15-го`. */
export const formatOrdinal = (day) =>
  i18n.language === 'ru' ? `${day}\u2011го` : enUS.localize.ordinalNumber(day);

export const formatWait = (seconds) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export const decimalMark = () => (i18n.language === 'ru' ? ',' : '.');

export const formatMoney = (kopecks) => formatRubles(kopecks, i18n.language);

/**
 * A failure in the user's language: `errors.<code>` from `namespace` or any other, with the error's details
 * filled in, else a sentence for its HTTP status.
 */
export function errorText(error, namespace = 'common') {
  if (error.offline) return i18n.t(error.serverIsDown ? 'failures.server' : 'failures.offline');
  const { retryAfterSeconds } = error.details ?? {};
  const replace = { ...error.details, wait: retryAfterSeconds && formatWait(retryAfterSeconds) };
  const key = `errors.${error.code}`;
  const lookup = { count: replace.count, fallbackNS: false };
  const ns = [namespace, ...i18n.options.ns].find((name) => i18n.exists(key, { ...lookup, ns: name }));
  if (ns) return i18n.t(key, { ...lookup, ns, replace });
  return i18n.t([`failures.${error.status}`, error.status >= 500 ? 'failures.server' : 'failures.unknown']);
}
