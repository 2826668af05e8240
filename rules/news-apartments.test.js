import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readApartmentList, writeApartmentList } from './news-apartments.js';

const NUMBERS = [
  '1',
  '2',
  '3',
  '3-1',
  '5',
  '9',
  '10',
  '11',
  '12',
  '12А',
  '13',
  'м/м 1',
  'м/м 2',
  'м/м 3',
  'н/п IV',
];
const building = NUMBERS.map((number) => ({ id: number, number }));

test('apartments are read as people type them', () => {
  for (const [text, ids, unknown = []] of [
    ['1, 5, 9–13', '1 5 9 10 11 12 12А 13'],
    ['кв. 5; 1 2 и 12a.', '1 2 5 12А'],
    ['с 9 по 11,\n9 - 10', '9 10 11'],
    ['3-1', '3-1'],
    ['машино-место 2-3', 'м/м 2 м/м 3'],
    ['1, 4, 9-130, 13-9, все', '1', ['4', '9-130', '13-9', 'все']],
  ]) {
    const read = readApartmentList(text, building);
    assert.deepEqual([read.ids.join(' '), read.unknown], [ids, unknown], text);
  }
});

test('any choice is written so that it reads back the same', () => {
  assert.equal(writeApartmentList(['1', '5', '9', '10', '11', '12', '13'], building), '1, 5, 9–11, 12, 13');
  fc.assert(
    fc.property(fc.subarray(NUMBERS), (ids) =>
      assert.deepEqual(readApartmentList(writeApartmentList(ids, building), building), { ids, unknown: [] }),
    ),
    { seed: 3, numRuns: 300 },
  );
});
