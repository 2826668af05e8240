import { addDays, addMonths } from '@ras/rules/calendar';
import { periodsOn, readingDay, windowOf } from '@ras/rules/reading-window';
import { readSettings } from '../../platform/settings.js';
import { dateIn, instant, startOfDay } from '../../platform/time.js';

// Enough for a phone that stays offline for a year.
const WINDOWS_SENT = 13;
const bySettings = new WeakMap();

function windowWithInstants(period, settings) {
  const window = windowOf(period, settings);
  return {
    ...window,
    opensAt: instant(startOfDay(settings.timeZone, window.opensOn)),
    closesAt: instant(startOfDay(settings.timeZone, addDays(window.closesOn, 1))),
  };
}

function calendarOn(today, settings) {
  const periods = periodsOn(today, settings);
  return {
    ...periods,
    today,
    windowOf: (period) => windowOf(period, settings),
    dayFor: (period) => readingDay(period, today, settings),
    isOpenFor: (period) => periods.open && period === periods.period,
    windows: Array.from({ length: WINDOWS_SENT }, (_, ahead) =>
      windowWithInstants(addMonths(periods.latest, ahead), settings),
    ),
  };
}

/** Where this moment stands among the windows, in the building's zone. Worked out once a day. */
export function calendarNow(settings) {
  const today = dateIn(settings.timeZone);
  if (bySettings.get(settings)?.today !== today) bySettings.set(settings, calendarOn(today, settings));
  return bySettings.get(settings);
}

export const readCalendar = async (db) => calendarNow(await readSettings(db));

const anyRow = async (query) => (await query.select('meters.id').limit(1).executeTakeFirst()) !== undefined;

/** Whether the next period has readings already, as it does when its window is moved to later days. */
export const hasEarlyReadings = async (db, { open, coming }) =>
  !open &&
  anyRow(
    db
      .selectFrom('meters')
      .crossJoin('meterEntries')
      .whereRef('meterId', '=', 'meters.id')
      .where('period', '=', coming)
      .where('kind', '=', 'reading')
      .where('state', '=', 'standing')
      .where('meterEntries.createdAt', '<=', instant()),
  );

/** The period that staff are working on: the last to have opened, unless there is nothing to read in it yet. */
export async function usualPeriod(db, { latest, coming }, readEarly) {
  const wasAsked = await anyRow(db.selectFrom('meters').where('firstPeriod', '<=', latest));
  return wasAsked && !readEarly ? latest : coming;
}

export async function usualReadingPeriod(db) {
  const calendar = await readCalendar(db);
  return usualPeriod(db, calendar, await hasEarlyReadings(db, calendar));
}
