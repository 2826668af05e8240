import assert from 'node:assert/strict';
import { test } from 'node:test';
import { described } from '../messages.js';
import { readLines } from '../testing.js';

const HEADER = 'apartment;month;category;amount';
const RUBLES = 'Квартира;Месяц;Услуга;Сумма, руб.';

const read = (lines, answers) => readLines('bills', lines, answers);
const linesOf = ({ records }) => records[0].lines.map(({ category, label }) => `${category} ${label}`);

async function assertRead(lines, totals, problems = [], answers = {}) {
  const result = await read(lines, answers);
  const found = result.records?.map(({ apartment, totalKop }) => `${apartment}: ${totalKop}`);
  assert.deepEqual([found ?? result.questions, result.problems], [totals, problems], lines.join('\n'));
  return result;
}

test('without a header the columns go on with total, label and due date', async () => {
  const { records } = await read(['12,2026-12,water,84050,84050,"Вода, декабрь",20.01.2027']);
  assert.deepEqual(records[0].lines, [
    { line: 1, category: 'water', label: 'Вода, декабрь', amountKop: 84050 },
  ]);
  assert.equal(records[0].dueDate, '2027-01-20');
});

test('a bad first row of a file without a header is not taken for a title', () =>
  assertRead(
    ['Декабрь 2026', '12;13.2026;wtr;100', '12;12.2026;water;100', '40;12.2026;water;7'],
    ['40: 7'],
    ['2 invalid_value'],
  ));

test('any service is a line under its own name, in the nearest category', async () => {
  const services = {
    water: ['ХВС', 'ГВС (подогрев)', 'Водоотведение ОДН', 'Тепловая энергия для подогрева воды'],
    electricity: ['Электроэнергия (ночь)', 'Эл. энергия на СОИ'],
    heating: ['Отопление'],
    maintenance: ['Капремонт', 'Взнос на капитальный ремонт', 'Обслуживание лифтов'],
    other: ['Обращение с ТКО', 'Домофон', 'Пени', 'Пени на долг', 'Новогодняя ёлка'],
  };
  const names = Object.values(services).flat();
  const expected = Object.entries(services).flatMap(([category, own]) =>
    own.map((name) => `${category} ${name}`),
  );
  assert.deepEqual(linesOf(await read([RUBLES, ...names.map((name) => `12;1226;${name};100`)])), expected);
  assert.deepEqual(linesOf(await read([HEADER, '12;1226;Water;1'])), ['water ']);
});

test('a month may be a period, two columns, a title or a section', async () => {
  const monthsOf = async (lines) => (await read(lines)).records.map(({ month }) => month.slice(0, 7));
  const table = ['Кв.;Услуга;Сумма, руб.', '12;Вода;700'];
  for (const title of [
    'За декабрь 2026 г., напечатано 05.01.2027',
    'с 01.12.2026 по 31.12.2026',
    'Ведомость 12.2026 от 5 января 2027',
  ])
    assert.deepEqual(await monthsOf([title, ...table]), ['2026-12'], title);
  const both = ['2026-12', '2027-01'];
  assert.deepEqual(
    await monthsOf(['Кв.;Месяц;Год;Услуга;Сумма, руб.', '12;декабрь;2026;вода;1', '12;1;2027;вода;1']),
    both,
  );
  assert.deepEqual(await monthsOf([table[0], 'Декабрь 2026', table[1], 'Январь 2027', table[1]]), both);
  await assertRead([RUBLES, '12;01.11.2026 - 31.12.2026;Вода;700'], [], ['2 invalid_value']);
});

test('a month that is not named, or has not come, is a question', async () => {
  const table = ['Кв.;Услуга;Сумма, руб.', '12;Вода;700'];
  for (const titles of [[], ['Напечатано 05.01.2027'], ['Ноябрь 2026 – декабрь 2026']])
    assert.deepEqual((await read([...titles, ...table])).questions, ['ask_month']);
  assert.equal((await read(table, { month: '2026-11-01' })).records[0].month, '2026-11-01');

  const ahead = [RUBLES, '12;12.2027;Вода;700', '40;12.2026;Вода;500'];
  assert.deepEqual((await read(ahead)).questions, ['ask_future']);
  await assertRead(ahead, ['12: 70000', '40: 50000'], [], { future: 'keep' });
  await assertRead(ahead, ['40: 50000'], ['2 month_ahead'], { future: 'skip' });
  assert.equal((await read(ahead.slice(0, 2), { month: '2026-12-01' })).records[0].month, '2026-12-01');
});

test('a bad row rejects its whole bill, and an unreadable month all bills of its apartment', async () => {
  const rows = ['12;11.2026;water;1', '12;12.2026;water;2'];
  await assertRead([HEADER, ...rows, '12;12.2026;heating;'], ['12: 1'], ['4 missing_value']);
  await assertRead(
    [HEADER, ...rows, '12;01/12/2026;water;3', '40;1226;water;4'],
    ['40: 4'],
    ['4 ambiguous_date'],
  );
});

test('rows find their premises by number, kind, account or address', async () => {
  await assertRead([HEADER, '№ 012 a;1226;water;1', '7b;1226;water;2'], ['12а: 1'], ['3 unknown_apartment']);
  await assertRead([HEADER, 'машино-место 12;1226;other;1', '12;1226;other;2'], ['м/м 12: 1', '12: 2']);
  await assertRead([HEADER, '12;1226;other;2', 'Машино-места', '12;1226;other;1'], ['12: 2', 'м/м 12: 1']);
  await assertRead(
    ['Л/с;Месяц;Услуга;Сумма, руб.', '13;1226;Вода;1', '77;1226;Вода;1'],
    ['12а: 100'],
    ['3 unknown_account'],
  );
  await assertRead(
    ['Адрес;Месяц;Услуга;Сумма, руб.', 'ул. Мира, д. 5, кв. 12а;1226;Вода;1', 'Мира 5-40;1226;Вода;2'],
    ['12а: 100', '40: 200'],
  );
  await assertRead(
    [`${HEADER};account`, '12;1226;water;1;12', '12;1226;other;2;912', '40;1226;water;3;13'],
    ['12: 1', 'м/м 12: 2'],
    ['4 account_mismatch'],
  );
});

test('two houses are a question, and only the chosen one is read', async () => {
  const lines = [
    'Адрес;Месяц;Услуга;Сумма, руб.',
    'Мира 5, кв. 12;1226;Вода;700',
    'Мира 5 к.2, кв. 12;1226;Вода;900',
  ];
  assert.deepEqual((await read(lines)).questions, ['ask_house']);
  assert.deepEqual((await read(lines, { house: '*' })).questions, ['ask_house']);
  await assertRead(lines, ['12: 90000'], [], { house: 'Мира 5 к.2' });
});

test('the total may stand once, on each row, on a row of its own or in a totals row', async () => {
  const header = `${HEADER};total`;
  const forms = [
    [30, ''],
    ['', 30],
    [30, 30],
    [10, 20],
    ['', '', '12;1226;;;30'],
    ['', '', '12;1226;Итого;30'],
  ];
  for (const [first, second, ...more] of forms)
    await assertRead(
      [header, `12;1226;water;10;${first}`, `12;1226;heating;20;${second}`, ...more],
      ['12: 30'],
    );
  for (const total of [
    '12;1226;Итого к оплате;31',
    '12;1226;Итого начислено;31',
    ';;Итого по кв. 12;31',
    ';;Итого;31',
  ])
    await assertRead([header, '12;1226;water;10', total, '40;1226;water;5'], ['40: 5'], ['3 wrong_total']);
  await assertRead([header, '12;1226;water;10;10', '12;1226;heating;20;'], [], ['2 wrong_total']);
  const { listed } = await assertRead(
    [header, '12;1226;water;10;30', '12;1226;heating;20;31'],
    [],
    ['3 wrong_total'],
  );
  assert.match(described(listed[0]).message, /^Line 3: .* 31 kopecks .*lines 2, 3\) add up to 30 kopecks/);
});

test('totals rows, section titles and signatures are skipped', () =>
  assertRead(
    [
      ...[
        HEADER,
        'Подъезд 1',
        '12;1226;water;10',
        '12 Итог;;;10',
        '40;1226;water;5',
        ';;;5',
        ';;Всего:;15',
        ';;;15',
      ],
      ...['Главный бухгалтер;;Орлова Т. И.', '05.01.2027'],
    ],
    ['12: 10', '40: 5'],
  ));

test('merged cells continue the bill above, unless an apartment was forgotten', async () => {
  await assertRead(
    [HEADER, '12;1226;water;10', ';;heating;20', '40;1226;water;5', ';1226;other;1'],
    ['12: 30', '40: 6'],
  );
  await assertRead(
    [HEADER, '12;1226;water;10', ';;heating;20', ';;water;5', '40;1226;water;5'],
    ['40: 5'],
    ['4 missing_value'],
  );
  await assertRead(
    [HEADER, '12;1226;water;10', '12,1226,heating,20'],
    [],
    ['2 bill_held_back', '3 other_separator'],
  );
});

test('a row whose apartment can’t be read holds back the bills that it may belong to', () =>
  assertRead(
    [
      HEADER,
      '7б;1226;water;1',
      '12;1226;water;10',
      '#REF!;1226;heating;20',
      '40;1226;water;5',
      '12а;1226;water;6',
    ],
    ['7б: 1', '12а: 6'],
    ['3 bill_held_back', '4 formula_error', '5 bill_held_back'],
  ));

test('two due dates for one bill reject it', () =>
  assertRead(
    [`${HEADER};due`, '12;1226;water;1;15.01.2027', '12;1226;heating;1;20.01.2027'],
    [],
    ['3 conflicting_values'],
  ));

test('an amount that could be read two ways is reported with its value', async () => {
  const amounts = {
    1.234: 'ambiguous_amount',
    '1,234': 'ambiguous_amount',
    '7,9E+10': 'exponent',
    '50 коп.': 'other_unit',
    '#ЗНАЧ!': 'formula_error',
    79000000012: 'too_large',
  };
  for (const [amount, code] of Object.entries(amounts)) {
    const { listed } = await assertRead([`${HEADER}, rub`, `12;1226;water;${amount}`], [], [`2 ${code}`]);
    assert.ok(described(listed[0]).message.includes(amount));
  }
  await assertRead(['apartment,month,category,amount (RUB)', '12,1226,water,840,50'], [], ['2 split_number']);
});

test('parts of a kopeck are rounded, and a dash is no line', async () => {
  const rows = ['37,6049', '-0,005', '1,234', '-', '10,50'].map(
    (amount, at) => `12;1226;Услуга ${at};${amount}`,
  );
  const { records } = await read([RUBLES, ...rows]);
  assert.deepEqual(
    records[0].lines.map(({ amountKop }) => amountKop),
    [3760, -1, 123, 1050],
  );
  await assertRead(['Декабрь 2026', 'Кв.;ХВС;ГВС;Итого, руб.', '12;100,0040;100,0040;200,01'], ['12: 20001']);
});

test('headings, titles, fractions and signs all tell rubles', async () => {
  for (const lines of [
    [`${HEADER} (₽)`],
    [HEADER, ';;;руб.'],
    [`${HEADER};Итого, руб. коп.`],
    ['кв;период;услуга;amountRub'],
    ['Начисления, в рублях', HEADER],
    [HEADER, '40;1226;water;840,50'],
    [HEADER, '40;1226;water;3500,00'],
    [HEADER, '40;1226;water;840 руб.'],
    [`${HEADER};Валюта`, '40;1226;water;3500;RUB'],
  ]) {
    const { records, facts } = await read([...lines, '12;1226;water;3500']);
    assert.deepEqual([records.at(-1).totalKop, facts.unitAssumed], [350000, false], lines.join());
  }
});

test('a unit in doubt is a question', async () => {
  for (const lines of [
    [`${HEADER}, коп.`, '12;1226;water;3500', '40;1226;water;840,50'],
    [HEADER, '12;1226;water;3500', '40;1226;water;1.234'],
    [HEADER, '12;1226;water;350000.0'],
    ['Квартира;Месяц;Услуга;Сумма', '12;1226;Вода;3500'],
  ]) {
    assert.deepEqual((await read(lines)).questions, ['ask_unit'], lines.join());
  }
  await assertRead([HEADER, '12;1226;water;3500'], ['12: 350000'], [], { unit: 'rubles' });
  await assert.rejects(read([`${HEADER}, тыс. руб.`, '12;1226;water;3,5'], { columns: { 4: 'amount' } }), {
    code: 'in_thousands',
  });
});

test('bills that look a hundredfold off, hold a line twice or miss the file’s total raise a warning', async () => {
  const warningsOf = async (...lines) => (await read(lines)).warnings.map(({ code }) => code);
  assert.deepEqual(await warningsOf(HEADER, '12;1226;water;4609'), ['amounts_look_small']);
  assert.deepEqual(await warningsOf(`${HEADER}, руб`, '12;1226;water;460971'), ['amounts_look_large']);
  assert.deepEqual(await warningsOf(HEADER, '12;1226;water;84050', '12;1226;water;84050'), [
    'repeated_lines',
  ]);
  assert.deepEqual(await warningsOf(HEADER, '12;1226;water;84050', 'Итого;;;94050'), ['total_differs']);
  assert.deepEqual(await warningsOf(HEADER, '12;1226;water;84050', 'Итого;;;84050'), []);
});
