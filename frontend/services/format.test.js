import { queryClient } from './cache';
import {
  errorText,
  formatDate,
  formatDateTime,
  formatMonth,
  formatOrdinal,
  formatRange,
  formatRelative,
  toDate,
  toInstant,
} from './format';
import i18n, { startLanguage } from './i18n';

const NOW = Date.parse('2027-01-20T09:00:00Z');
const setOffset = (utcOffsetMinutes) => queryClient.setQueryData(['settings'], { utcOffsetMinutes });

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  setOffset(180);
  await startLanguage();
  await i18n.changeLanguage('en');
});

test('an instant is read on the building’s clock, and a calendar date is never shifted', () => {
  expect(formatDateTime('2027-01-14T21:30:00Z')).toBe('15 January, 00:30');
  expect(toInstant('2027-01-15', '00:30')).toBe('2027-01-14T21:30:00.000Z');
  setOffset(720);
  expect(toDate('2026-12-31T12:00:00Z')).toBe('2027-01-01');
  expect(formatDate('2026-12-31')).toBe('31 December 2026');
});

test('a time names the building’s zone only on a phone in another', () => {
  const visit = ['2027-01-21T06:00:00Z', '2027-01-21T08:00:00Z'];
  expect(formatRange(...visit)).toBe('Tomorrow, 09:00–11:00');
  queryClient.setQueryData(['settings'], { utcOffsetMinutes: 300, timeZoneName: { en: 'Yekaterinburg' } });
  expect(formatRange(...visit)).toBe('Tomorrow, 11:00–13:00 (Yekaterinburg)');
  expect(formatDateTime(visit[0])).toBe('21 January, 11:00 (Yekaterinburg)');
});

test('each kind of premises has its own name', async () => {
  await i18n.changeLanguage('ru');
  const names = ['12а', 'м/м 12', 'клад. 3'].map((number) => i18n.t('apartment', { number }));
  expect(names).toEqual(['Квартира 12а', 'Машино-место 12', 'Кладовая 3']);
});

test('Russian months are declined beside a day and plain on their own', async () => {
  await i18n.changeLanguage('ru');
  expect(formatDate('2027-03-08')).toBe('8 марта');
  expect(formatDate('2027-03-08', { weekday: true })).toBe('пн, 8 марта');
  expect(formatMonth('2027-03-01')).toBe('Март 2027');
  expect(formatOrdinal(15)).toBe('15\u2011го');
});

test('English ordinals', () => {
  expect([1, 2, 3, 11, 15, 22, 31].map(formatOrdinal).join(' ')).toBe('1st 2nd 3rd 11th 15th 22nd 31st');
});

test('a range names its day once', () => {
  const pastMidnight = Date.parse('2027-01-20T21:00:00Z');
  expect(formatRange('2027-01-21T06:00:00Z', '2027-01-21T08:00:00Z', pastMidnight)).toBe(
    'Today, 09:00–11:00',
  );
  expect(formatRange('2027-01-21T06:00:00Z', '2027-01-21T08:00:00Z')).toBe('Tomorrow, 09:00–11:00');
  expect(formatRange('2027-01-25T06:00:00Z', '2027-01-25T08:00:00Z')).toBe('Mon, 25 January, 09:00–11:00');
});

test.each([
  ['2027-01-20T09:00:05Z', 'Just now'],
  ['2027-01-20T08:55:00Z', '5 min ago'],
  ['2027-01-19T21:00:00Z', '12 h ago'],
  ['2027-01-19T20:59:00Z', 'Yesterday'],
  ['2027-01-02T10:00:00Z', '2 January'],
])('%s is "%s"', (instant, text) => {
  expect(formatRelative(instant)).toBe(text);
});

test.each([
  [{ code: 'wrong_code', status: 400, details: { attemptsLeft: 2 } }, 'Wrong code. Attempts left: 2.'],
  [{ code: 'too_often', status: 429, details: { retryAfterSeconds: 65 } }, 'Try again in 1:05.'],
  [{ code: 'never_heard_of', status: 403 }, 'You don’t have access'],
  [{ code: 'never_heard_of', status: 502 }, 'The server has a problem'],
  [{ offline: true }, 'can’t be reached'],
  [new TypeError('x is not a function'), 'Something went wrong'],
])('%j is explained', (error, text) => {
  expect(errorText(error)).toContain(text);
});
