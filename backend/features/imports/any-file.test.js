import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { TableRefusal } from '../../platform/tables/refusal.js';
import { readBills } from './bills/read.js';
import { described } from './messages.js';
import { readRegister } from './register/read.js';

const SEEDED = { seed: 20270115, numRuns: 300 };
const BUILDING = { apartments: [{ id: 'a', number: '12' }], today: '2027-01-06' };
const FILES = [
  'Квартира,Месяц,Услуга,"Сумма, руб.",Итого,Срок\n12,12.2026,Вода,"840,50",900.50,15.01.2027\n12,дек.26,Прочее,60,,\n',
  '12;2026-12;water;84050;84050;Вода\n12;2026-11;heating;-5 000\nИтого;;;79050\n',
  'apartment,area,account,phone,kind,meter,serial,value,date\n7,54.3,007,+79000000012,owner,ХВС,01,120.500,2026-12-20\n',
];

const damage = fc.record({
  at: fc.nat(200),
  removed: fc.nat(4),
  added: fc.oneof(
    fc.uint8Array({ maxLength: 3 }),
    fc.constantFrom(...'",;\n\t.-0 ').map((text) => Buffer.from(text)),
  ),
});
const applyDamage = (bytes, { at, removed, added }) =>
  Buffer.concat([bytes.subarray(0, at), added, bytes.subarray(at + removed)]);
const damagedFile = fc
  .tuple(fc.constantFrom(...FILES), fc.array(damage, { maxLength: 5 }))
  .map(([text, damages]) => damages.reduce(applyDamage, Buffer.from(text)));

function outcomeOf(read, bytes) {
  try {
    const { records, problems, warnings } = read(bytes, BUILDING);
    return { records, notes: [...problems.listed, ...warnings] };
  } catch (error) {
    if (!(error instanceof TableRefusal)) throw error;
    return { records: [], notes: [{ code: error.code, ...error.details }] };
  }
}

function assertSound(bytes) {
  const [bills, register] = [readBills, readRegister].map((read) => outcomeOf(read, bytes));
  for (const { records, notes } of [bills, register]) {
    assert.ok(records.length + notes.length > 0, 'a file gives something or says why not');
    for (const note of notes) assert.doesNotMatch(described(note).message, /undefined|NaN/);
  }
  for (const { totalKop, lines } of bills.records) {
    assert.ok(Number.isSafeInteger(totalKop));
    assert.equal(
      totalKop,
      lines.reduce((sum, { amountKop }) => sum + amountKop, 0),
    );
  }
}

test('random bytes and damaged tables give records or a message, never a crash', () => {
  const anyBytes = fc.uint8Array({ maxLength: 300 }).map((bytes) => Buffer.from(bytes));
  fc.assert(fc.property(fc.oneof(anyBytes, { arbitrary: damagedFile, weight: 4 }), assertSound), SEEDED);
});

test('long runs of one character, in a cell or as a whole file, are read to the end', () => {
  for (const character of ['1', ' ', ',', ';', '"', '\n', '1 ', 'я', '.']) {
    const run = character.repeat(100_000);
    for (const text of [run, `${FILES[1]}12;1226;water;${run}x`, `${FILES[2]}${run},${run}x,1,${run}`]) {
      assertSound(Buffer.from(text));
    }
  }
});
