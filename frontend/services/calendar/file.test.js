import ICAL from 'ical.js';
import { calendarFile } from './file';

test('an event has its alarm and its repeat, and a title can start no line of its own', () => {
  const title = `${'Собрание; да, '.repeat(9)}\rEND:VEVENT`;
  const times = { start: '2027-01-20T12:00:00+03:00', end: '2027-01-20T13:00:00+03:00' };
  const text = calendarFile({ uid: 'a', title, ...times, alarmMinutes: 60, monthlyOn: 20 }, 0);
  const event = new ICAL.Component(ICAL.parse(text)).getFirstSubcomponent('vevent');
  expect(event.getFirstPropertyValue('summary')).toBe(title.replace('\r', '\n'));
  expect(text.split('\r\n')).toEqual(
    expect.arrayContaining(['DTSTART:20270120T090000Z', 'TRIGGER:-PT1H', 'RRULE:FREQ=MONTHLY;BYMONTHDAY=20']),
  );
});
