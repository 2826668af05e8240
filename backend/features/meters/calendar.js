import { addDays, addMonths } from '@ras/rules/calendar';
import { periodsOn, windowOf } from '@ras/rules/reading-window';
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
