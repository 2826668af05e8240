import assert from 'node:assert/strict';
import { test } from 'node:test';
import { described } from '../messages.js';
import { readBills } from './read.js';

const apartments = ['12', '12а', '40', '7б'].map((number) => ({ id: number, number }));
const HEADER = 'apartment;month;category;amount';

const read = (...lines) => readBills(Buffer.from(lines.join('\n')), { apartments });
const totalsOf = ({ records }) => records.map(({ apartment, totalKop }) => `${apartment}: ${totalKop}`);
const problemsOf = ({ problems }) => problems.listed.map(({ line, code }) => `${line} ${code}`);
const warningsOf = ({ warnings }) => warnings.map(({ code }) => code);

function assertRead(lines, totals, problems = []) {
  const result = read(...lines);
  assert.deepEqual([totalsOf(result), problemsOf(result)], [totals, problems]);
  return result;
}

test('without a header the columns go on with total, label and due date', () => {
  const { records } = read('12,2026-12,water,84050,84050,"Вода, декабрь",20.01.2027');
  assert.deepEqual(records[0].lines, [
    { line: 1, category: 'water', label: 'Вода, декабрь', amountKop: 84050 },
  ]);
  assert.equal(records[0].due.date, '2027-01-20');
});

test('a bad first row of a file without a header is not taken for a title', () => {
  assertRead(
    ['Декабрь 2026', '12;13.2026;wtr;100', '12;12.2026;water;100', '40;12.2026;water;7'],
    ['40: 7'],
    ['2 invalid_value'],
  );
});

test('a service keeps its own name as the label', () => {
  const { records } = read(HEADER, '12;1226;ХВС;1', '12;1226;Вода;2', '12;1226;Электроэнергия (ночь);3');
  const lines = records[0].lines.map(({ category, label }) => `${category} ${label}`);
  assert.deepEqual(lines, ['water ХВС', 'water ', 'electricity Электроэнергия (ночь)']);
});

test('month and year may have a column each', () => {
  const { records } = read(
    'Кв.;Месяц;Год;Вид услуги;Начислено',
    '12;декабрь;2026;вода;1',
    '12;1;2027;вода;1',
  );
  assert.deepEqual(
    records.map(({ month }) => month),
    ['2026-12-01', '2027-01-01'],
  );
});

test('a bad row rejects its whole bill, and an unreadable month all bills of its apartment', () => {
  const rows = ['12;11.2026;water;1', '12;12.2026;water;2', '12;12.2026;parking;3'];
  assertRead([HEADER, ...rows], ['12: 1'], ['4 invalid_value']);
  assertRead(
    [HEADER, ...rows.slice(0, 2), '12;01/12/2026;water;3', '40;1226;water;4'],
    ['40: 4'],
    ['4 ambiguous_date'],
  );
});

test('only a Latin a is read as a Cyrillic letter', () => {
  assertRead([HEADER, '№ 012 a;1226;water;1', '7b;1226;water;2'], ['12а: 1'], ['3 unknown_apartment']);
});

test('the total may stand once, on each row, on a row of its own or in a totals row', () => {
  const header = `${HEADER};total`;
  for (const [first, second, ...more] of [
    [30, ''],
    ['', 30],
    [30, 30],
    ['', '', '12;1226;;;30'],
    ['', '', '12;1226;Итого;30'],
  ]) {
    assertRead([header, `12;1226;water;10;${first}`, `12;1226;heating;20;${second}`, ...more], ['12: 30']);
  }
  assertRead([header, '12;1226;water;10', '12;1226;Итого к оплате;31'], [], ['3 wrong_total']);
  const { problems } = assertRead(
    [header, '12;1226;water;10;30', '12;1226;heating;20;31'],
    [],
    ['3 wrong_total'],
  );
  assert.match(
    described(problems.listed[0]).message,
    /^Line 3: .* 31 kopecks .* lines \(2, 3\) add up to 30 kopecks/,
  );
});

test('totals rows, section titles and signatures are skipped', () => {
  const lines = [
    HEADER,
    'Подъезд 1',
    '12;1226;water;10',
    '12 Итог;;;10',
    '40;1226;water;5',
    ';;;5',
    ';;Всего:;15',
    ';;;15',
  ];
  assertRead([...lines, 'Главный бухгалтер;;Орлова Т. И.', '05.01.2027'], ['12: 10', '40: 5']);
});

test('a row without its apartment holds back the bills that it may belong to', () => {
  const lines = [
    HEADER,
    '7б;1226;water;1',
    '12;1226;water;10',
    ';;heating;20',
    '40;1226;water;5',
    '12а;1226;water;6',
  ];
  assertRead(lines, ['7б: 1', '12а: 6'], ['3 bill_held_back', '4 missing_value', '5 bill_held_back']);
  assertRead(
    [HEADER, '12;1226;water;10', '12,1226,heating,20'],
    [],
    ['2 bill_held_back', '3 other_separator'],
  );
});

test('two due dates for one bill reject it', () => {
  assertRead(
    [`${HEADER};due`, '12;1226;water;1;15.01.2027', '12;1226;heating;1;20.01.2027'],
    [],
    ['3 conflicting_values'],
  );
});

test('an amount that could be read two ways is reported with its value', () => {
  const amounts = {
    1.234: 'ambiguous_amount',
    '1,234': 'ambiguous_amount',
    '7,9E+10': 'exponent',
    '1234,567': 'too_precise',
    '50 коп.': 'looks_like_kopecks',
    '#ЗНАЧ!': 'invalid_value',
    79000000012: 'too_large',
  };
  for (const [amount, code] of Object.entries(amounts)) {
    const { problems } = assertRead([`${HEADER}, rub`, `12;1226;water;${amount}`], [], [`2 ${code}`]);
    assert.ok(described(problems.listed[0]).message.includes(`"${amount}"`));
  }
  assertRead(['apartment,month,category,amount (RUB)', '12,1226,water,840,50'], [], ['2 split_number']);
});

test('any sign of rubles refuses a file whose header does not say rubles', () => {
  const files = [
    [HEADER, '12;1226;water;3500', '40;1226;water;840,50'],
    [HEADER, '12;1226;water;3500', '999;1226;gas;840,50'],
    [HEADER, '12;1226;water;3500', '40;1226;water;3500,00'],
    [HEADER, '12;1226;water;3500', '40;1226;water;840 руб.'],
    [`${HEADER}, коп.`, '12;1226;water;3500', '40;1226;water;840,50'],
    [`${HEADER};Валюта`, '', '12;1226;water;3500;RUB'],
    ['12,1226,water,3500', '', '40,1226,water,50,50'],
    ['', '', 'Начисления, в рублях', HEADER, '12;1226;water;3500'],
  ];
  for (const lines of files) {
    assert.throws(
      () => read(...lines),
      ({ code, details }) => code === 'unit_unclear' && details.line === 3,
      lines.join('|'),
    );
  }
});

test('an amount that may be a fraction refuses a file whose header names no unit', () => {
  const details = { line: 3, column: 'amount', value: '1.234' };
  assert.throws(() => read(HEADER, '12;1226;water;3500', '40;1226;water;1.234'), {
    code: 'ambiguous_amount',
    details,
  });
});

test('the unit comes from the heading, a row of units, or the total column', () => {
  for (const header of [
    `${HEADER} (₽)`,
    `${HEADER}\n;;;руб.`,
    `${HEADER};Итого, руб. коп.`,
    'кв;период;услуга;amountRub',
  ]) {
    const { facts } = assertRead([header, '12;1226;water;840,5'], ['12: 84050']);
    assert.deepEqual([facts.unit, facts.unitAssumed], ['rubles', false]);
  }
});

test('a column of row numbers is ignored, and the only column of money is the amount whatever its name', () => {
  assertRead(['№;Квартира;Месяц;Услуга;Сумма', '1;12;1226;water;10'], ['12: 10']);
  assertRead(
    ['№;Квартира;Месяц;Услуга;К оплате, руб.', '1;12;1226;water;10', '2;12;1226;heating;5'],
    ['12: 1500'],
  );
});

test('amount columns that compete or name another unit refuse the file', () => {
  const refusals = {
    'Сумма;Начислено': 'ambiguous_columns',
    'Сумма, руб.;коп.': 'ambiguous_columns',
    'Сумма, тыс. руб.': 'missing_columns',
    'Тариф;Всего': 'missing_columns',
    ';Всего': 'missing_columns',
  };
  for (const [headings, code] of Object.entries(refusals)) {
    assert.throws(() => read(`Квартира;Месяц;Услуга;${headings}`, '12;1226;water;1;1'), { code }, headings);
  }
});

test('bills that look a hundredfold off, or hold a line twice, raise a warning', () => {
  assert.deepEqual(warningsOf(read(HEADER, '12;1226;water;4609')), ['amounts_look_small']);
  assert.deepEqual(warningsOf(read(`${HEADER}, руб`, '12;1226;water;460971')), ['amounts_look_large']);
  assert.deepEqual(warningsOf(read(HEADER, '12;1226;water;84050', '12;1226;water;84050')), [
    'repeated_lines',
  ]);
  assert.deepEqual(warningsOf(read(HEADER, '12;1226;water;84050')), []);
});

test('all problems are counted, and the first 200 listed', () => {
  const { problems } = read(HEADER, ...Array(1000).fill('999;1226;water;1'));
  assert.deepEqual([problems.count, problems.listed.length, problems.listed.at(-1).line], [1000, 200, 201]);
});
