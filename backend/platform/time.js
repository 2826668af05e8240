import { tzOffset } from '@date-fns/tz/tzOffset';
import { TZDateMini } from '@date-fns/tz/date/mini';
import { MINUTE_MS } from '@ras/rules/durations';

/** The stored and published form of an instant, which also sorts as text. */
export const instant = (epochMs = Date.now()) => new Date(epochMs).toISOString();

let lastOffset = {};

/** Asking Intl is slow, and nearly every call is about this same minute. */
export function offsetMinutes(timeZone, epochMs = Date.now()) {
  const minute = Math.floor(epochMs / MINUTE_MS);
  if (lastOffset.timeZone !== timeZone || lastOffset.minute !== minute) {
    lastOffset = { timeZone, minute, offset: tzOffset(timeZone, new Date(epochMs)) };
  }
  return lastOffset.offset;
}

/** The calendar date that an instant has in a zone. */
export const dateIn = (timeZone, epochMs = Date.now()) =>
  instant(epochMs + offsetMinutes(timeZone, epochMs) * MINUTE_MS).slice(0, 10);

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
