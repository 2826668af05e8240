import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dialOf, textOfDial, typeInDial } from './dial.js';
import { parseReading } from './reading.js';

const WATER = { wholeDigits: 5, decimalDigits: 3 };
const ELECTRICITY = { wholeDigits: 6, decimalDigits: 1 };

/** Types at the end of whichever box has the focus. */
const press = (start, keys, meter) =>
  [...keys].reduce((dial, key) => typeInDial(dial, dial.box, dial[dial.box] + key, meter), start);

const cleared = (text, meter) => typeInDial(dialOf(text), 'whole', '', meter);
const shown = (dial) => textOfDial(dial, ',');

for (const [over, keys, meter, expected] of [
  ['23610,4', '23600,7', ELECTRICITY, '23600,7'],
  ['23610,4', '23600', ELECTRICITY, '23600'],
  ['', '000125,4', WATER, '000125,4'],
  ['', '000125', WATER, '000125'],
  ['', '0023600.7', ELECTRICITY, '0023600,7'],
  ['', '00124345', WATER, '00124,345'],
  ['', '125,,4', WATER, '125,4'],
]) {
  test(`"${keys}" over "${over}" gives ${expected}`, () => {
    assert.equal(shown(press(cleared(over, meter), keys, meter)), expected);
  });
}

test('mending a black digit keeps the red ones', () => {
  assert.equal(shown(typeInDial(dialOf('125,35'), 'whole', '126', WATER)), '126,35');
});

test('typing over the selected black digits drops the red ones, however few they were', () => {
  for (const over of ['23610,4', '12,5', '7,25']) {
    const overSelection = typeInDial(dialOf(over), 'whole', '1', WATER);
    assert.equal(shown(press(overSelection, '3', WATER)), '13');
  }
});

test('red digits that were typed first stay', () => {
  assert.equal(shown(press({ ...dialOf(',4'), box: 'whole' }, '125', WATER)), '125,4');
});

test('a second mark among the red digits is left for the form to refuse', () => {
  assert.equal(parseReading(shown(press(cleared('', WATER), '125,4,5', WATER))), null);
});

const digits = (minLength, maxLength) =>
  fc.string({ unit: fc.constantFrom(...'0000123456789'), minLength, maxLength });
const meters = fc.record({ wholeDigits: fc.integer({ min: 3, max: 9 }), decimalDigits: fc.nat(3) });
const values = fc.tuple(digits(1, 9), fc.constantFrom(',', '.'), digits(0, 3)).map((parts) => parts.join(''));
const SEEDED = { seed: 13, numRuns: 2000 };

test('a value with a mark is what was typed, on any dial, whatever it is typed or pasted over', () => {
  const holds = (meter, old, text) => {
    const overSelection = typeInDial(dialOf(old), 'whole', text[0], meter);
    for (const dial of [
      press(cleared(old, meter), text, meter),
      press(overSelection, text.slice(1), meter),
      typeInDial(dialOf(old), 'whole', text, meter),
    ]) {
      assert.equal(parseReading(shown(dial)), parseReading(text));
    }
  };
  fc.assert(fc.property(meters, values, values, holds), SEEDED);
});

test('digits alone are all black, unless they are the whole dial with its leading zeros', () => {
  const holds = (meter, old, text) => {
    const { whole, decimals } = press(cleared(old, meter), text, meter);
    const fillsDial = text[0] === '0' && text.length >= meter.wholeDigits + meter.decimalDigits;
    assert.equal(whole + decimals, text);
    assert.equal(whole.length, fillsDial && meter.decimalDigits > 0 ? meter.wholeDigits : text.length);
  };
  fc.assert(fc.property(meters, values, digits(1, 12), holds), SEEDED);
});
