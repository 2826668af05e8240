import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  PREMISES_KINDS,
  accountKey,
  apartmentKey,
  parseApartmentNumber,
  premisesKindIn,
  premisesOf,
} from './apartment.js';

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 15, numRuns: 1000 });

const SPELLINGS = {
  apartment: ['кв.', 'Квартира', 'Жилое помещение'],
  parking: ['м/м', 'ММ', 'м.м.', 'Машино-место', 'машиноместо', 'маш. место', 'Парковочное место'],
  storeroom: ['Кладовая', 'кладовка', 'кл.', 'клад.', 'Кладовое помещение'],
  commercial: ['Нежилое помещение', 'нежилое', 'нежил. пом.', 'н/п', 'НП', 'пом.', 'Офис'],
};
const spelling = fc.constantFrom(
  ...Object.entries(SPELLINGS).flatMap(([kind, words]) => words.map((word) => ({ kind, word }))),
);

test('premises keep their kind and number under any spelling, before the number or after it', () => {
  const layout = fc.constantFrom('K N', 'KN', 'K № N', 'K-N', 'K 00N', 'N K', 'N (K)');
  holds(spelling, fc.stringMatching(/^[1-9]\d{0,3}а?$/), layout, ({ kind, word }, number, form) => {
    const stored = parseApartmentNumber(form.replace('N', number).replace('K', word));
    assert.deepEqual(premisesOf(stored), { kind, number });
    assert.equal(premisesKindIn(word), kind);
    assert.equal(parseApartmentNumber(number, kind), stored);
  });
});

test('each kind has its own key, and only other premises take Roman numbers', () => {
  const keys = PREMISES_KINDS.map((kind) => apartmentKey(parseApartmentNumber('3', kind)));
  assert.equal(new Set(keys).size, PREMISES_KINDS.length);
  assert.deepEqual(
    ['пом. iv', 'IV', 'кв. IV', 'кладовая'].map((text) => parseApartmentNumber(text)),
    ['н/п IV', null, null, null],
  );
});

test('a stored number reads back as itself', () => {
  const piece = fc.constantFrom(
    'м/м',
    'кв.',
    'пом',
    'кл',
    '№',
    ' ',
    '-',
    '0',
    '1',
    '7',
    'а',
    'I',
    '/',
    '(',
    ')',
  );
  holds(fc.array(piece, { maxLength: 7 }), (pieces) => {
    const stored = parseApartmentNumber(pieces.join(''));
    if (stored) assert.equal(parseApartmentNumber(stored), stored);
  });
});

test('an account is the same without its leading zeros', () => {
  assert.deepEqual(['000012', '12', ' 0012 ', '000', ''].map(accountKey), ['12', '12', '12', '0', '']);
});
