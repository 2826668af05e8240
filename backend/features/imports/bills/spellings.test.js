import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatAmount } from '@ras/rules/money';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { startBuilding } from '../../../testing/building.js';
import { BUILDING, readLines } from '../testing.js';

const SEED = 20261205;
const APARTMENTS = ['1', '12', '12а', '140'].map((number) => ({ id: number, number, accountNo: '' }));
const MONTHS = {
  '2026-10-01': ['2026-10', '10.2026', 'окт.26', 'Октябрь 2026', '1026', '31.10.2026', 'Oct-26'],
  '2027-01-01': ['2027-01', '1.2027', 'янв.27', 'январь 2027 г.', '0127', '01.01.2027', 'January 2027'],
};
const CATEGORIES = {
  maintenance: ['maintenance', 'Содержание жилья'],
  electricity: ['Electricity', 'эл. энергия'],
  water: ['water', 'ВОДА'],
  heating: ['heating', 'Отопление'],
  other: ['other', 'прочие услуги'],
};
const HEADINGS = [
  { columns: ['apartment', 'month', 'category', 'amount', 'total'], unit: 'kopecks' },
  { columns: ['№ кв.', 'Период', 'Вид услуги', 'Начислено, коп.', 'Итого'], unit: 'kopecks' },
  { columns: ['Квартира', 'Месяц', 'Услуга', 'Сумма, руб.', 'Всего к оплате'], unit: 'rubles' },
  { columns: ['Apt', 'Month', 'Service', 'Amount (RUB)', 'Bill total'], unit: 'rubles' },
];

const spellApartment = (number) => [number, `кв. ${number.toUpperCase()}`, `№ 0${number.replace('а', ' a')}`];

function spellAmount(kopecks, unit) {
  const [russian, english] = ['ru', 'en'].map((language) =>
    formatAmount(kopecks, language).replace('−', '-'),
  );
  if (unit === 'kopecks') return [String(kopecks), String(kopecks).replace(/\B(?=(\d{3})+$)/g, ' ')];
  return [
    russian,
    english,
    `${russian} руб.`,
    russian.replace(/\s|,00$/g, ''),
    russian.replace(/^-(.*)/, '($1)'),
  ];
}

const anyRows = fc.array(
  fc.record({
    apartment: fc.constantFrom(...APARTMENTS.map(({ number }) => number)),
    month: fc.constantFrom(...Object.keys(MONTHS)),
    category: fc.constantFrom(...Object.keys(CATEGORIES)),
    amountKop: fc.integer({ min: -200_000, max: 2_000_000 }),
    choice: fc.nat(200),
  }),
  { minLength: 1, maxLength: 12 },
);

const anySpelling = fc.record({
  headings: fc.constantFrom(...HEADINGS),
  order: fc.oneof(
    ...[4, 5].map((size) => fc.shuffledSubarray([0, 1, 2, 3, 4].slice(0, size), { minLength: size })),
  ),
  delimiter: fc.constantFrom(';', ',', '\t', '|'),
  newline: fc.constantFrom('\n', '\r\n'),
  quotes: fc.boolean(),
  encoding: fc.constantFrom(['utf-8'], ['utf-8', true], ['windows-1251'], ['utf-16le', true]),
  isDressed: fc.boolean(),
});

function billsOf(rows) {
  const bills = {};
  for (const { apartment, month, category, amountKop } of rows) {
    const bill = (bills[`${apartment} ${month}`] ??= { totalKop: 0, lines: [] });
    bill.totalKop += amountKop;
    bill.lines.push({ category, amountKop });
  }
  return bills;
}

function fileOf(rows, { headings, order, encoding: [encoding, addBOM], isDressed, ...dialect }) {
  const bills = billsOf(rows);
  const cellsOf = ({ apartment, month, category, amountKop, choice }) =>
    [
      spellApartment(apartment),
      MONTHS[month],
      CATEGORIES[category],
      spellAmount(amountKop, headings.unit),
      [...spellAmount(bills[`${apartment} ${month}`].totalKop, headings.unit), ''],
    ].map((spellings) => spellings[choice % spellings.length]);
  const body = [headings.columns, ...rows.map(cellsOf)];
  const table = isDressed ? [['Начисления, дом 5'], [], ...body, [], ['Итого', '', '', '1']] : body;
  const text = Papa.unparse(
    table.map((cells) => order.map((at) => cells[at] ?? '')),
    dialect,
  );
  return iconv.encode(text, encoding, { addBOM });
}

const contentOf = ({ totalKop, lines }) => ({
  totalKop,
  lines: lines.map(({ category, amountKop }) => ({ category, amountKop })),
});

test('a valid table reads as the same bills in any supported spelling', async () => {
  const building = { ...BUILDING, apartments: APARTMENTS };
  const property = fc.asyncProperty(anyRows, anySpelling, async (rows, spelling) => {
    const { records, problems, questions } = await readLines('bills', fileOf(rows, spelling), {}, building);
    assert.deepEqual(questions ?? problems, []);
    const read = records.map((bill) => [`${bill.apartment} ${bill.month}`, contentOf(bill)]);
    assert.deepEqual(Object.fromEntries(read), billsOf(rows));
  });
  await fc.assert(property, { seed: SEED, numRuns: 300 });
});

test("a valid table imports the same bills in any spelling, and every bill's total equals its lines", async (t) => {
  const { manager, addApartment } = await startBuilding(t);
  const ids = {};
  for (const { number } of APARTMENTS) ids[number] = (await addApartment({ number })).id;

  for (const [rows, first, second] of fc.sample(fc.tuple(anyRows, anySpelling, anySpelling), {
    seed: SEED,
    numRuns: 3,
  })) {
    const expected = Object.entries(billsOf(rows));
    await manager.upload('/imports/bills?replace=true', fileOf(rows, first));
    assert.equal((await manager.upload('/imports/bills', fileOf(rows, second))).unchanged, expected.length);
    for (const [key, bill] of expected) {
      const [number, month] = key.split(' ');
      const { items } = await manager.get(`/apartments/${ids[number]}/bills`);
      assert.deepEqual(
        contentOf(await manager.get(`/bills/${items.find((item) => item.month === month).id}`)),
        bill,
      );
    }
  }
});
