import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, weekOf } from './calendar.js';
import { visitTimes } from './requests.js';

test('a working day is cut into whole visits, and a remainder is left out', () => {
  assert.deepEqual(visitTimes({ from: '08:30', until: '13:00', minutes: 120 }), [
    { from: '08:30', until: '10:30' },
    { from: '10:30', until: '12:30' },
  ]);
});

test('hours that are missing, reversed or too short hold no visit', () => {
  for (const [from, until] of [
    ['', '17:00'],
    ['09:00', ''],
    ['17:00', '09:00'],
    ['09:00', '09:59'],
  ])
    assert.deepEqual(visitTimes({ from, until, minutes: 60 }), []);
});

test('a week runs from Monday and holds its date', () => {
  const monday = '2027-01-04';
  fc.assert(
    fc.property(fc.integer({ min: -300, max: 300 }), fc.nat(6), (weeks, day) => {
      const date = addDays(monday, weeks * 7 + day);
      assert.equal(weekOf(date)[0], addDays(monday, weeks * 7));
      assert.equal(weekOf(date)[day], date);
    }),
    { seed: 1 },
  );
});
