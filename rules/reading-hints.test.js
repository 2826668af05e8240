import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from './calendar.js';
import { METER_TYPES, usualDial } from './meter-kinds.js';
import { checkReading } from './reading-hints.js';
import { formatReading, parseReading, rangeRefusal } from './reading.js';

const TODAY = '2027-01-20';
const GAPS = [-3, 0, 1, 10, 31, 95, 365, 4000];

const meterAt = (value, { type = 'cold_water', uses = [], daysAgo = 31, ...rest } = {}) => ({
  id: type,
  type,
  ...usualDial(type),
  previous: { value, date: addDays(TODAY, -daysAgo) },
  usage: uses.map((use) => ({ use: String(use), days: 30 })),
  ...rest,
});
const check = (text, meter, neighbours) => checkReading({ text, date: TODAY, meter, neighbours });
const hints = (...given) => check(...given).warnings;
const WATER = [4, 5, 4.5, 3.8, 4.2, 4.6];
const POWER = { type: 'electricity_day', uses: [190, 210, 180, 200, 220, 205] };

test('120.500 then 125.000 raises nothing on water, electricity or gas, however long ago', () => {
  for (const type of METER_TYPES.filter((one) => one !== 'heat')) {
    for (const daysAgo of GAPS) {
      const expected = { value: 125_000, use: 4500, refusal: null, warnings: [] };
      assert.deepEqual(check('125.000', meterAt('120.500', { type, daysAgo })), expected);
    }
  }
});

test('after 5.200, 7350 asks whether 7.350 was meant', () => {
  for (const uses of [[], WATER]) {
    for (const daysAgo of GAPS) {
      const { refusal, warnings } = check('7350', meterAt('5.200', { uses, daysAgo }));
      assert.equal(refusal, null);
      assert.deepEqual(warnings, [{ code: 'missing_separator', suggestion: '7.350' }], `${daysAgo} days`);
    }
  }
});

test('after 99998 on a five-digit dial, 3 is refused and offers 100003', () => {
  for (const type of METER_TYPES.filter((one) => one !== 'heat')) {
    for (const dial of [{}, { wholeDigits: 5 }]) {
      const { refusal, warnings } = check('3', meterAt('99998', { type, ...dial }));
      assert.equal(refusal, 'below_last');
      assert.deepEqual(warnings, [{ code: 'rollover', suggestion: '100003.000' }], type);
    }
  }
});

test('the months after a roll-over keep working', () => {
  const meter = meterAt('100003', { uses: WATER });
  assert.deepEqual(hints('00007.5', meter), [{ code: 'rollover', suggestion: '100007.500' }]);
  assert.deepEqual(hints('7350', meter), [{ code: 'missing_separator', suggestion: '100007.350' }]);
  assert.deepEqual(hints('100007.5', meter), []);
  const unknownDial = meterAt('100203', POWER);
  assert.deepEqual(hints('00410', unknownDial), [{ code: 'rollover', suggestion: '100410.000' }]);
});

test('a roll-over is offered in a busier month than usual too', () => {
  const meter = meterAt('99998', { uses: [1, 1, 1, 1] });
  assert.deepEqual(hints('9.5', meter), [{ code: 'rollover', suggestion: '100009.500' }]);
});

test('each slip of the fingers or the eye is named, with what was meant', () => {
  const water = meterAt('120.500', { uses: WATER });
  const power = meterAt('23456', POWER);
  const cases = [
    ['125300', water, 'missing_separator', '125.300'],
    ['1253', water, 'missing_separator', '125.300'],
    ['1.253', water, 'misplaced_separator', '125.300'],
    ['1125.3', water, 'extra_digit', '125.300'],
    ['152.3', water, 'swapped_digits', '125.300'],
    ['185.3', water, 'misread_digit', '125.300'],
    ['25.3', water, 'missing_digit', '125.300'],
    ['236608', power, 'missing_separator', '23660.800'],
    ['28660', power, 'misread_digit', '23660.000'],
  ];
  for (const [text, meter, code, suggestion] of cases) {
    assert.deepEqual(hints(text, meter), [{ code, suggestion }], text);
  }
});

test('hot typed for cold names the other meter, and offers its value once both are typed', () => {
  const cold = meterAt('120.500', { uses: WATER });
  const hot = meterAt('64.250', { type: 'hot_water', uses: [3, 2.5, 3.2] });
  assert.deepEqual(hints('67.1', cold, [cold, hot]), [{ code: 'swapped_meters', otherMeterId: hot.id }]);
  assert.deepEqual(hints('125', hot, [{ ...cold, current: { value: '67.100' } }, hot]), [
    { code: 'swapped_meters', suggestion: '67.100', otherMeterId: cold.id },
  ]);
});

test('day typed for night is noticed', () => {
  const day = meterAt('23456', POWER);
  const night = meterAt('8120', { type: 'electricity_night', uses: [70, 80, 75] });
  assert.deepEqual(hints('23660', night, [day, night]), [{ code: 'swapped_meters', otherMeterId: day.id }]);
});

test('high use that no slip explains is questioned without a guess, and is not refused', () => {
  const { refusal, warnings } = check('468.2', meterAt('120.500', { uses: WATER }));
  assert.deepEqual([refusal, warnings], [null, [{ code: 'high_use' }]]);
});

test('skipped months, a return from holiday, an empty flat and a first reading raise nothing', () => {
  assert.deepEqual(hints('138.5', meterAt('120.5', { uses: WATER, daysAgo: 122 })), []);
  assert.deepEqual(hints('126.5', meterAt('120.5', { uses: [5, 4.5, 0.1, 0, 0.2, 0] })), []);
  assert.deepEqual(hints('126.5', meterAt('120.5', { uses: [0, 0, 0.1] })), []);
  assert.deepEqual(hints('120.5', meterAt('120.5', { uses: WATER })), []);
  assert.deepEqual(hints('138', meterAt('120.5')), []);
});

test('one wrong month in the history does not hide the next slip', () => {
  assert.equal(hints('155', meterAt('120.5', { uses: [...WATER, 1125, -1120] })).length, 1);
});

test('a suggestion differs from the value and is one that the rules allow', () => {
  const thousandths = fc.oneof(
    fc.nat(200_000),
    fc.nat(200_000_000),
    fc.nat(2000).map((n) => n * 1000),
  );
  const meters = fc
    .record({
      value: thousandths,
      type: fc.constantFrom(...METER_TYPES),
      uses: fc.array(fc.nat(3000), { maxLength: 12 }),
      daysAgo: fc.constantFrom(...GAPS),
      wholeDigits: fc.integer({ min: 3, max: 9 }),
      current: fc.option(thousandths.map((value) => ({ value: formatReading(value) }))),
    })
    .map(({ value, ...rest }) => meterAt(formatReading(value), rest));
  fc.assert(
    fc.property(thousandths, meters, meters, (value, meter, other) => {
      const previous = parseReading(meter.previous.value);
      const { refusal, warnings } = check(formatReading(value), meter, [meter, other]);
      assert.equal(refusal, rangeRefusal(value, previous));
      for (const { suggestion } of warnings.filter((warning) => warning.suggestion)) {
        assert.notEqual(parseReading(suggestion), value);
        assert.equal(rangeRefusal(parseReading(suggestion), previous), null);
      }
    }),
    { seed: 4, numRuns: 1500 },
  );
});

test('a value a little below the previous one is offered no invented higher value', () => {
  assert.deepEqual(hints('128.3', meterAt('130.5', { uses: [...WATER, 10] })), []);
  assert.deepEqual(hints('128.3', meterAt('130.5')), []);
  assert.deepEqual(hints('125', meterAt('150', { uses: WATER, useBefore: '29.500' })), []);
});

test('64 after 64.250 is taken for no change, on asking', () => {
  for (const text of ['64', '64.2']) {
    assert.deepEqual(hints(text, meterAt('64.250')), [{ code: 'no_change', suggestion: '64.250' }]);
  }
});

test('heat is not questioned when the season starts, in any unit, and is in July', () => {
  const year = [0.9, 1.2, 1.4, 1.3, 1, 0.6, 0.1, 0, 0, 0, 0];
  for (const [unit, scale] of Object.entries({ gcal: 1, gj: 4.187, kwh: 1163 })) {
    const usage = year.map((use, at) => ({
      use: (use * scale).toFixed(3),
      days: 30,
      date: addDays('2026-11-20', at * 30),
    }));
    const codes = (use, date) => {
      const meter = {
        ...meterAt('50', { type: 'heat' }),
        unit,
        usage,
        previous: { value: '50', date: addDays(date, -30) },
      };
      return checkReading({ text: (50 + use * scale).toFixed(3), date, meter }).warnings.length;
    };
    assert.deepEqual(
      [codes(0.8, '2027-10-20'), codes(1.8, '2028-01-20'), codes(1.8, '2028-07-20')],
      [0, 0, 1],
      unit,
    );
  }
});

test('a kind that this release does not know gets the range rules and no hints', () => {
  const meter = { ...meterAt('120.5'), type: 'steam' };
  assert.deepEqual(check('1253', meter), { value: 1_253_000, use: 1_132_500, refusal: null, warnings: [] });
});
