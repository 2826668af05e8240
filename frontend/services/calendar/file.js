import ICAL from 'ical.js';

const inUtc = (instant) => ICAL.Time.fromJSDate(new Date(instant), true);
// Calendars take a lone carriage return for the end of a line.
const plain = (text) => text.replace(/\r\n?/g, '\n');

function component(name, properties, children = []) {
  const made = new ICAL.Component(name);
  for (const [key, value] of Object.entries(properties)) if (value) made.addPropertyWithValue(key, value);
  children.forEach((child) => made.addSubcomponent(child));
  return made;
}

/**
 * An iCalendar file of one event. `start` and `end` are instants. A calendar replaces an event that has the same
 * `uid`. With `monthlyOn`, it repeats on that day of the month in UTC, where -1 is the last.
 */
export function calendarFile(
  { uid, title, description = '', url, start, end, alarmMinutes, monthlyOn },
  now,
) {
  const alarm = component('valarm', {
    action: 'DISPLAY',
    description: plain(title),
    trigger: ICAL.Duration.fromSeconds(-alarmMinutes * 60),
  });
  const event = component(
    'vevent',
    {
      uid,
      dtstamp: inUtc(now),
      dtstart: inUtc(start),
      dtend: inUtc(end),
      summary: plain(title),
      description: plain(description),
      url,
      rrule: monthlyOn && new ICAL.Recur({ freq: 'MONTHLY', bymonthday: [monthlyOn] }),
    },
    [alarm],
  );
  return `${component('vcalendar', { version: '2.0', prodid: '-//ras//app//RU' }, [event])}\r\n`;
}
