import { tzOffset } from '@date-fns/tz/tzOffset';
import { TZDateMini } from '@date-fns/tz/date/mini';
import { MINUTE_MS } from '@ras/rules/durations';

/** The stored and published form of an instant, which also sorts as text. */
export const instant = (epochMs = Date.now()) => new Date(epochMs).toISOString();

let last = {};

/** Asking Intl is slow, and nearly every call is about this same minute. */
function minuteIn(timeZone, epochMs) {
  const minute = Math.floor(epochMs / MINUTE_MS);
  if (last.timeZone !== timeZone || last.minute !== minute) {
    const offset = tzOffset(timeZone, new Date(epochMs));
    last = { timeZone, minute, offset, date: instant(epochMs + offset * MINUTE_MS).slice(0, 10) };
  }
  return last;
}

export const offsetMinutes = (timeZone, epochMs = Date.now()) => minuteIn(timeZone, epochMs).offset;

/** The calendar date that an instant has in a zone. */
export const dateIn = (timeZone, epochMs = Date.now()) => minuteIn(timeZone, epochMs).date;

/** The epoch milliseconds at which a zone's clocks show `time` (HH:MM) on a calendar date. */
export function timeOnDate(timeZone, date, time) {
  const [year, month, day] = date.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new TZDateMini(year, month - 1, day, hours, minutes, timeZone).getTime();
}

export const startOfDay = (timeZone, date) => timeOnDate(timeZone, date, '00:00');

/** The zone's IANA name as the runtime spells it, or null when it knows no such zone. */
export function knownTimeZone(name) {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}
