import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { apartmentKey, parseArea } from './apartment.js';
import { addDays, addMonths, dayOfMonth, isDate } from './calendar.js';
import { formatPhone, parsePhone } from './phone.js';

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 20, numRuns: 500 });

test('a phone is the same under any prefix and decoration, and a missing or extra digit is refused', () => {
  const gap = fc.constantFrom('', ' ', '-', '(', ') ', '\u00a0', '\u2011');
  holds(fc.stringMatching(/^9\d{9}$/), fc.constantFrom('+7', '7', '8'), gap, (digits, prefix, between) => {
    const phone = `+7${digits}`;
    assert.equal(parsePhone([prefix, ...digits].join(between)), phone);
    assert.equal(parsePhone(formatPhone(phone)), phone);
    assert.equal(parsePhone(prefix + digits.slice(1)), null);
    assert.equal(parsePhone(`${prefix}${digits}0`), null);
  });
  assert.equal(parsePhone('+1 912 345 67 89'), null);
});

test('an apartment number is the same under any prefix, case, spacing and leading zeros', () => {
  const prefix = fc.constantFrom('', 'кв.', 'Кв ', 'квартира ', '№', 'кв. № ', ' 00');
  holds(
    fc.integer({ min: 1, max: 9999 }),
    prefix,
    fc.constantFrom('а', 'А', ' a', 'A ', '-А', ' - а'),
    (number, before, letter) => {
      assert.equal(apartmentKey(`${before}${number}${letter}`), `${number}а`);
      assert.equal(apartmentKey(`${before}${number}`), String(number));
    },
  );
  assert.equal(new Set(['7b', '7б', '7в'].map(apartmentKey)).size, 3);
});

test('an area takes a comma or a dot, and at most two decimals', () => {
  assert.deepEqual(['54,3', '54.30', 31, '0', '-5', '54.321', '1e3', ''].map(parseArea), [
    54.3,
    54.3,
    31,
    null,
    null,
    null,
    null,
    null,
  ]);
});

test('calendar steps land on real dates and can be taken back', () => {
  holds(fc.integer({ min: 0, max: 20_000 }), fc.integer({ min: 1, max: 31 }), (days, day) => {
    const date = addDays('2000-01-01', days);
    assert.equal(addDays(date, -days), '2000-01-01');
    assert.ok(isDate(dayOfMonth(date, day)) && dayOfMonth(date, day) < addMonths(date, 1));
  });
  assert.deepEqual([dayOfMonth('2028-02-01', 31), isDate('2027-02-29')], ['2028-02-29', false]);
});
