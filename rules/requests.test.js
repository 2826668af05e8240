import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, weekOf } from './calendar.js';
import { isMissed, nextStatuses, overlaps, residentCanCancel, visitTimes } from './requests.js';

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

test('two slots overlap exactly when they share a minute', () => {
  const span = fc
    .tuple(fc.nat(20), fc.integer({ min: 1, max: 8 }))
    .map(([start, length]) => ({ start, end: start + length }));
  const holds = ({ start, end }, minute) => start <= minute && minute < end;
  const minutes = [...Array(30).keys()];
  fc.assert(
    fc.property(span, span, (one, other) => {
      const isShared = minutes.some((minute) => holds(one, minute) && holds(other, minute));
      assert.equal(overlaps(one, other), isShared);
    }),
    { seed: 1 },
  );
});

test('once its time has come, an unconfirmed visit is missed and only a confirmed one is past cancelling', () => {
  const slot = { start: '2027-01-21T07:00:00.000Z' };
  const at = (status, ms) =>
    [isMissed, residentCanCancel].map((rule) => rule({ status, slot }, Date.parse(slot.start) + ms));
  assert.deepEqual(
    [at('new', -1), at('new', 0)],
    [
      [false, true],
      [true, true],
    ],
  );
  assert.deepEqual(
    [at('scheduled', -1), at('scheduled', 0)],
    [
      [false, true],
      [false, false],
    ],
  );
  assert.deepEqual([at('on_hold', -1), nextStatuses('on_hold')], [[false, false], []]);
});
