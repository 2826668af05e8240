import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isDate } from './calendar.js';
import { parseDate, parseMonth } from './written-date.js';

const SEEDED = { seed: 20261201, numRuns: 500 };

function assertAll(parse, expected, spellings) {
  for (const text of spellings.split(' | ')) assert.deepEqual(parse(text), expected, text);
}

test('a month is read in the ways that people and spreadsheets write it', () => {
  const december = { date: '2026-12-01' };
  assertAll(
    parseMonth,
    december,
    '2026-12 | 2026/12 | 2026.12 | 12.2026 | 12,2026 | 12/2026 | 12-2026 | 12.26',
  );
  assertAll(parseMonth, december, '202612 | 122026 | 1226 | 46357 | 01.12.2026 | 31.12.26 | 12/31/2026');
  assertAll(
    parseMonth,
    december,
    'дек.26 | Декабрь 2026 | за декабрь 2026 г. | ДЕКАБРЬ 2026 года | 2026, декабрь',
  );
  assertAll(
    parseMonth,
    december,
    "Dec-26 | Dec '26 | December 2026 | 01.12.2026 0:00:00 | 2026-12-01T00:00:00Z",
  );
  assertAll(parseMonth, { date: '2027-01-01' }, '1.2027 | 0127 | 127 | янв 27 | 2027-1 | 1/1/2027');
  assertAll(parseMonth, { date: '2026-09-01' }, 'сент. 2026 | Sept 2026 | 1 сентября 2026');
  assertAll(parseMonth, { date: '2026-05-01' }, 'май.26 | 9 мая 2026 | May 2026');
});

test('a month is never guessed', () => {
  assertAll(parseMonth, { problem: 'ambiguous' }, '01/12/2026 | 12/1/26 | 03-04-2026');
  const invalid = { problem: 'invalid' };
  assertAll(
    parseMonth,
    invalid,
    ' | 13.2026 | 2026-00 | 2026 | 12 | декабрь | 26.дек | 01.12 | 2026.1 | 10.202',
  );
  assertAll(parseMonth, invalid, '42027 | 46370 | 31.02.2026 | ма 2026 | декада 2026 | 2026-11-30T21:00:00Z');
  assertAll(parseMonth, invalid, '11-12.2026 | ноябрь-декабрь 2026 | 1.226E+03');
});

test('a date is read day first with dots, and with slashes only where one order is possible', () => {
  const day = { date: '2026-12-20' };
  assertAll(
    parseDate,
    day,
    '2026-12-20 | 20.12.2026 | 20.12.26 | 20.12.2026г. | 2026/12/20 | 20261220 | 46376',
  );
  assertAll(parseDate, day, '20/12/2026 | 12/20/2026 | «20» декабря 2026 г. | 20-Dec-26 | Dec 20, 2026');
  assertAll(parseDate, { date: '2027-02-01' }, '01.02.2027 | 1.2.27');
  assertAll(parseDate, { problem: 'ambiguous' }, '01/02/2027');
  assertAll(parseDate, { problem: 'invalid' }, '12.2026 | дек 2026 | 29.02.2027 | 12.20.2026 | завтра');
});

test('any text gives a real date or a problem', () => {
  const pieces = ['0', '1', '12', '20', '26', '2026', '31', '.', '/', '-', ' ', 'дек', 'may', 'г', ':'];
  const text = fc.oneof(
    fc.string({ unit: fc.constantFrom(...pieces), maxLength: 7 }),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(text, fc.constantFrom(parseDate, parseMonth), (written, parse) => {
      const { date, problem } = parse(written);
      assert.ok(problem ? !date : isDate(date));
    }),
    SEEDED,
  );
});
