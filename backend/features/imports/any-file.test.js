import assert from 'node:assert/strict';
import { test } from 'node:test';
import { IMPORT_KINDS } from '@ras/rules/imports';
import { sumOf } from '@ras/rules/lists';
import fc from 'fast-check';
import { TableRefusal } from '../../platform/tables/refusal.js';
import { described, refusalOf } from './messages.js';
import { readImport } from './read.js';
import { BUILDING } from './testing.js';

const SEEDED = { seed: 20270115, numRuns: 300 };
const FILES = [
  'Квартира,Месяц,Услуга,"Сумма, руб.",Итого,Срок\n12,12.2026,Вода,"840,50",900.50,15.01.2027\n12,дек.26,Прочее,60,,\n',
  '12;2026-12;water;84050;84050;Вода\n12;2026-11;heating;-5 000\nИтого;;;79050\n',
  'apartment,area,account,phone,kind,meter,serial,value,date\n7,54.3,007,+79000000012,owner,ХВС,01,120.500,2026-12-20\n',
  'Январь 2027\nКв.;Долг;ХВС;;Льгота;Итого\n;;Объём;Сумма\n12;9,5;4;270,00;10;260\n;;1;2\nИтого;;5;272\n',
  'Кв.;ХВС;;Электроэнергия;;Дата\n;Номер;Текущие;День;Ночь\n12;011;120,5;5000;2000;20.01.2027\n',
  '03-01-2027;09:14:02;1;2;3;000012;КИМ;МИРА 5-12;1226;100,00;99,00;1,00\n=1;100,00;99,00;1,00;7;11-01-2027\n',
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

async function outcomeOf(kind, bytes) {
  try {
    const { records, problems, warnings } = await readImport(kind, bytes, { building: BUILDING });
    return { records, messages: [...problems.listed, ...warnings].map((note) => described(note).message) };
  } catch (error) {
    if (!(error instanceof TableRefusal)) throw error;
    return { records: [], messages: [refusalOf(error).message] };
  }
}

async function assertSound(bytes) {
  for (const kind of IMPORT_KINDS) {
    const { records, messages } = await outcomeOf(kind, bytes);
    assert.ok(records.length + messages.length > 0, 'a file gives something or says why not');
    for (const message of messages) assert.doesNotMatch(message, /undefined|NaN/);
    for (const { totalKop, lines } of kind === 'bills' ? records : []) {
      assert.ok(Number.isSafeInteger(totalKop));
      assert.equal(totalKop, sumOf(lines, 'amountKop'));
    }
  }
}

test('random bytes and damaged tables give records or a message, never a crash', async () => {
  const anyBytes = fc.uint8Array({ maxLength: 300 }).map((bytes) => Buffer.from(bytes));
  await fc.assert(
    fc.asyncProperty(fc.oneof(anyBytes, { arbitrary: damagedFile, weight: 8 }), assertSound),
    SEEDED,
  );
});

test('long runs of one character, in a cell or as a whole file, are read to the end', async () => {
  for (const character of ['1', ' ', ',', ';', '"', '\n', '1 ', 'я', '.']) {
    const run = character.repeat(100_000);
    for (const text of [run, `${FILES[1]}12;1226;water;${run}x`, `${FILES[2]}${run},${run}x,1,${run}`])
      await assertSound(Buffer.from(text));
  }
});
