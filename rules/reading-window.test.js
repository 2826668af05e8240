import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, addMonths } from './calendar.js';
import { periodsOn, windowAt, windowOf } from './reading-window.js';

const days = (meterWindowStart, meterWindowEnd) => ({ meterWindowStart, meterWindowEnd });

test('the window includes both its days', () => {
  const open = ['14', '15', '25', '26'].map((day) => periodsOn(`2027-01-${day}`, days(15, 25)).open);
  assert.deepEqual(open, [false, true, true, false]);
});

test('after closing, the period is the calendar month and the next opening is named', () => {
  assert.deepEqual(periodsOn('2026-12-27', days(15, 25)), {
    open: false,
    period: '2026-12-01',
    latest: '2026-12-01',
    coming: '2027-01-01',
    opensOn: '2027-01-15',
  });
});

test('days 29 to 31 are clamped to the length of the month', () => {
  assert.equal(windowOf('2027-02-01', days(20, 31)).closesOn, '2027-02-28');
  assert.equal(windowOf('2028-02-01', days(30, 31)).opensOn, '2028-02-29');
});

test('a start later than the end runs into the next month and belongs to the month it opens in', () => {
  const on = (date) => periodsOn(date, days(25, 5));
  assert.deepEqual([on('2027-01-05').open, on('2027-01-05').period], [true, '2026-12-01']);
  assert.deepEqual([on('2027-01-06').open, on('2027-01-06').period], [false, '2027-01-01']);
  assert.equal(on('2027-01-06').opensOn, '2027-01-25');
});

test('whatever the days, a date lies in one window at most and the next opening is ahead', () => {
  const day = fc.oneof(fc.integer({ min: 1, max: 31 }), fc.integer({ min: 28, max: 31 }));
  fc.assert(
    fc.property(day, day, fc.nat(800), (start, end, offset) => {
      const today = addDays('2027-01-01', offset);
      const windows = [-2, -1, 0, 1].map((step) => windowOf(addMonths(today, step), days(start, end)));
      const holding = windows.filter(({ opensOn, closesOn }) => opensOn <= today && today <= closesOn);
      const { open, period, opensOn } = periodsOn(today, days(start, end));
      assert.ok(windows.every((window) => window.opensOn <= window.closesOn));
      assert.deepEqual(
        holding.map((window) => window.period),
        open ? [period] : [],
      );
      assert.equal(opensOn, windows.find((window) => window.opensOn > today).opensOn);
    }),
    { seed: 4, numRuns: 2000 },
  );
});

test('instants tell the open window from the next, up to the last millisecond', () => {
  const windows = [
    { period: '2027-01-01', opensAt: '2027-01-14T21:00:00.000Z', closesAt: '2027-01-25T21:00:00.000Z' },
    { period: '2027-02-01', opensAt: '2027-02-14T21:00:00.000Z', closesAt: '2027-02-25T21:00:00.000Z' },
  ];
  const at = (instant) => windowAt(Date.parse(instant), windows);
  assert.deepEqual(at('2027-01-25T20:59:59.999Z'), { ...windows[0], open: true });
  assert.deepEqual(at('2027-01-25T21:00:00.000Z'), { ...windows[1], open: false });
  assert.equal(at('2027-03-01T00:00:00.000Z'), null);
});
