import { addToCalendar } from '../calendar';
import { toInstant } from '../format';
import i18n from '../i18n';

// From noon on, the building's date is the date in UTC, by which the calendar repeats the event.
const [FROM, UNTIL] = ['12:00', '12:15'];
const SHORTEST_MONTH_DAYS = 28;
const LAST_DAY = -1;

/** Gives the user's calendar an event on each month's opening day, from the next one on. */
export function addCalendarReminder({ windows, now }) {
  const isAhead = (window) => Date.parse(toInstant(window.opensOn, FROM)) > now;
  const { opensOn } = windows.find(isAhead) ?? windows.at(-1);
  const day = Math.max(...windows.map((window) => Number(window.opensOn.slice(8))));
  return addToCalendar({
    name: 'meters',
    uid: 'meter-readings',
    title: i18n.t('meters:calendar.event'),
    description: i18n.t('meters:calendar.description'),
    start: toInstant(opensOn, FROM),
    end: toInstant(opensOn, UNTIL),
    alarmMinutes: 0,
    monthlyOn: day > SHORTEST_MONTH_DAYS ? LAST_DAY : day,
  });
}
