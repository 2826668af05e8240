import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatAmount, formatRubles, MAX_KOPECKS, parseAmount } from './money.js';

const SEEDED = { seed: 20261215, numRuns: 500 };
const anyKopecks = fc.integer({ min: -MAX_KOPECKS, max: MAX_KOPECKS });

test('rubles are shown with two decimals in each language', () => {
  assert.equal(formatRubles(460971, 'ru'), '4\u00a0609,71\u00a0₽');
  assert.equal(formatRubles(123456700, 'en'), '1,234,567.00\u00a0₽');
  assert.equal(formatAmount(-5, 'ru'), '−0,05');
  assert.equal(formatAmount(0, 'en'), '0.00');
});

test('rubles are read as accountants write them', () => {
  const spellings = {
    110971: ['1109,71', '1 109.71', '1,109.71', '1.109,71', "1'109.71", '1109-71', '1 109=71', '1109,7100'],
    350000: ['3500', '3\u202f500 руб.', '3500р.', '₽3,500.00', 'RUB 3500', '+3 500 рублей', '003500'],
    350005: ['3 500 руб. 05 коп.', '3500р 5к'],
    [-5000]: ['-50', '−50,00', '– 50', '(50,00)', '50-', '-50 ₽', '-₽50.00'],
    50: ['0,5', ',50', '0.500'],
    0: ['0', '-0,00'],
    123456700: ['1,234,567', '1.234.567'],
  };
  for (const [kopecks, texts] of Object.entries(spellings)) {
    for (const text of texts)
      assert.deepEqual(parseAmount(text, 'rubles'), { kopecks: Number(kopecks) }, text);
  }
});

test('what could be read two ways, or not at all, is refused with its cause', () => {
  const refusals = {
    ambiguous: ['1.234', '1,234', '-840,500'],
    exponent: ['7,9E+10', '1e5'],
    too_precise: ['1109,715', '0.001'],
    too_large: ['100000000,01', '79000000012'],
    looks_like_kopecks: ['350000 коп.'],
    invalid: [
      '',
      '-',
      'сто',
      '12 34',
      '1,23,4',
      '01.12.2026',
      '$50',
      '--5',
      '(-5)',
      '50%',
      '1 2345',
      '5 руб 50',
    ],
  };
  for (const [problem, texts] of Object.entries(refusals)) {
    for (const text of texts) assert.deepEqual(parseAmount(text, 'rubles'), { problem }, text);
  }
});

test('kopecks take no fraction, and no decimals at all where the unit is only assumed', () => {
  assert.deepEqual(parseAmount('350 000', null), { kopecks: 350000 });
  assert.deepEqual(parseAmount('350000 коп.', null), { kopecks: 350000 });
  assert.deepEqual(parseAmount('350000,00', 'kopecks'), { kopecks: 350000 });
  assert.deepEqual(parseAmount('3500,00', null), { problem: 'looks_like_rubles' });
  assert.deepEqual(parseAmount('840,50', 'kopecks'), { problem: 'looks_like_rubles' });
  assert.deepEqual(parseAmount('3500 руб.', 'kopecks'), { problem: 'looks_like_rubles' });
});

test('any amount that is shown reads back as itself', () => {
  fc.assert(
    fc.property(anyKopecks, fc.constantFrom('ru', 'en'), (kopecks, language) => {
      assert.deepEqual(parseAmount(formatRubles(kopecks, language), 'rubles'), { kopecks });
    }),
    SEEDED,
  );
});

test('any text gives whole kopecks or a problem', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0123456789 .,-+()=e₽рк'), maxLength: 16 });
  fc.assert(
    fc.property(text, fc.constantFrom('rubles', 'kopecks', null), (written, unit) => {
      const { kopecks, problem } = parseAmount(written, unit);
      assert.notEqual(Number.isSafeInteger(kopecks), Boolean(problem));
    }),
    SEEDED,
  );
});
