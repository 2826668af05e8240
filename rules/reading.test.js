import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { serialKey, shownType } from './meter.js';
import { formatReading, formatShort, parseReading, rangeRefusal } from './reading.js';

const SEEDED = { seed: 4, numRuns: 500 };
const values = fc.integer({ min: 0, max: 999_999_999_999 });

test('a value reads the same however it is typed', () => {
  const spellings = {
    12_345: ['12,345', '12.345', '00012,345', ' 12.345 '],
    125_000: ['125', '125.', '125,0', '00125.000', 125],
    1_250_500: ['1 250,5', '1\u00a0250.50', '1\u202f250,500', '01 250.5'],
    500: [',5', '0.5'],
    0: ['0', '00000,000'],
  };
  for (const [value, texts] of Object.entries(spellings)) {
    for (const text of texts) assert.equal(parseReading(text), Number(value), text);
  }
});

test('anything but a plain value is refused', () => {
  const signs = ['-1', '+1', '1e3', '0x10', 'NaN', 'Infinity', '12 м3'];
  const separators = ['1.2345', '1.2000', '1,250.5', '1.2.3', '12 5', '1 2500', '12. 5', '.', ' ', ''];
  for (const text of [...signs, ...separators, '1000000000', '9'.repeat(400), null, undefined]) {
    assert.equal(parseReading(text), null, text);
  }
});

test('every value survives being written and read again', () => {
  fc.assert(
    fc.property(values, fc.constantFrom('.', ','), (value, separator) => {
      assert.match(formatReading(value), /^\d+\.\d{3}$/);
      assert.equal(parseReading(formatReading(value, separator)), value);
      assert.equal(parseReading(formatShort(value, separator)), value);
    }),
    SEEDED,
  );
});

test('any text gives a whole number of thousandths or null', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0123456789., -e\n'), maxLength: 20 });
  fc.assert(
    fc.property(texts, (text) => parseReading(text) === null || Number.isSafeInteger(parseReading(text))),
    SEEDED,
  );
});

test('the short form drops only the zeros that end the decimals', () => {
  assert.deepEqual(
    [5100, 100_000, 10, 0, -1500].map((value) => formatShort(value, ',')),
    ['5,1', '100', '0,01', '0', '-1,5'],
  );
});

test('the range runs from the previous value to 10,000 above it, both included', () => {
  assert.deepEqual(
    [120_499, 120_500, 10_120_500, 10_120_501].map((value) => rangeRefusal(value, 120_500)),
    ['below_last', null, null, 'above_limit'],
  );
});

test('a single-tariff meter is named plain electricity', () => {
  const day = { type: 'electricity_day' };
  assert.equal(shownType(day, [day, { type: 'cold_water' }]), 'electricity');
  assert.equal(shownType(day, [day, { type: 'electricity_night' }]), 'electricity_day');
});

test('serial numbers match regardless of case, spaces and dashes, but not of leading zeros', () => {
  assert.equal(serialKey('№ E-77 31'), serialKey('e7731'));
  assert.equal(serialKey('0045'), serialKey('45'));
  assert.notEqual(serialKey('450'), serialKey('45'));
});
