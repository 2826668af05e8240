import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readLines } from '../testing.js';

const read = (lines, answers) => readLines('bills', ['Начисления за декабрь 2026, руб.', ...lines], answers);

/** The first bill in rubles, as `line amount, …; debt N; due N`, or else the questions or the problems. */
async function outcome(lines, answers) {
  const { records, questions, problems } = await read(lines, answers);
  if (questions ?? problems.length > 0) return (questions ?? problems).join();
  const [{ lines: charges, broughtForwardKop, amountDueKop }] = records;
  return [
    charges.map(({ label, amountKop }) => `${label} ${amountKop / 100}`).join(', '),
    broughtForwardKop !== undefined && `debt ${broughtForwardKop / 100}`,
    amountDueKop !== undefined && `due ${amountDueKop / 100}`,
  ]
    .filter(Boolean)
    .join('; ');
}

async function assertOutcomes(cases) {
  for (const [expected, ...lines] of cases) assert.equal(await outcome(lines), expected, lines.join('\n'));
}

test('each service may have a column, under headings of several rows', () =>
  assertOutcomes([
    [
      'Отопление 2000, ХВС 300',
      '№;Кв.;ФИО;Площадь;Отопление;ХВС;ГВС;Итого',
      '1;12;"Дом" ООО;54,3;2000;300;0;2300',
      ';;ИТОГО;;2000;300;0;2300',
    ],
    ['Отопление 2000, Ёлка 50', 'Кв.;Начислено;', ';Отопление;Ёлка', '12;2000;50'],
    [
      'Отопление 2000, ХВС 300',
      ';Начислено;;Оплачено;',
      'Кв.;Отопление;ХВС;Отопление;ХВС',
      '12;2000;300;1;2',
    ],
    ['Отопление 2000, ХВС 300', 'Кв.;Отопление;ХВС;Начислено', '12;2000;300;2300'],
    [
      'ХВС 300, ГВС 400, Отопление 2000',
      'Кв.;ХВС;ГВС;Итого вода;Отопление;Итого',
      '12;300;400;700;2000;2700',
    ],
    ['Начислено 2000, Пени 12', 'Кв.;Начислено;Пени', '12;2000;12'],
    ['Отопление 2000, Вода 300', 'Кв.;Сумма', 'Отопление', '12;2000', 'Вода', '12;300'],
    ['3 wrong_total', 'Кв.;Отопление;ХВС;Итого', '12;2000;300;2400'],
    ['4 repeated_premises', 'Кв.;Отопление;ХВС', '12;2000;300', '12;500;0'],
    ['4 missing_value', 'Кв.;Отопление;ХВС', '12;2000;300', ';500;0'],
  ]));

test('a line keeps its volume, unit and tariff', async () => {
  const expected = {
    category: 'water',
    label: 'ХВС',
    amountKop: 27000,
    volume: '4.5',
    unit: 'м3',
    tariff: '60.00',
  };
  for (const lines of [
    ['Кв.;Услуга;Объём;Ед.;Тариф;Начислено', '12;ХВС;4,5;м3;60,00;270,00'],
    ['Кв.;ХВС;;;ГВС;;', ';Объём, м3;Тариф;Сумма;Объём, м3;Тариф;Сумма', '12;4,5;60,00;270,00;1;200;200'],
  ]) {
    assert.deepEqual((await read(lines)).records[0].lines[0], expected);
  }
});

test('a debt is never billed as a charge', () =>
  assertOutcomes([
    [
      'Отопление 2000; debt 9000',
      'Кв.;Услуга;Сумма;',
      ';;долг на начало;начислено',
      '12;Отопление;9000;2000',
    ],
    [
      'Отопление 2000, ХВС 300; debt 9000',
      'Кв.;Услуга;Долг;Сумма',
      '12;Отопление;9000;2000',
      '12;ХВС;9000;300',
    ],
    ['Отопление 2000, ХВС 300; debt 950', 'Кв.;Услуга;Долг;Сумма', '12;Отопление;900;2000', '12;ХВС;50;300'],
    [
      'Отопление 2000; debt 900; due 2900',
      'Кв.;Услуга;Сумма',
      '12;Задолженность;900',
      '12;Отопление;2000',
      '12;К оплате;2900',
    ],
    ['Отопление 2000; debt -900', 'Кв.;Услуга;Сумма', '12;Переплата на начало;900', '12;Отопление;2000'],
    [
      'Начислено 800; debt -1200; due -400',
      'Кв.;Долг на начало;Начислено;Оплачено;К оплате',
      '12;800;800;2000;-400',
    ],
    ['Начислено 800; debt -1200', 'Кв.;Долг на начало;Начислено;Оплачено;К оплате', '12;800;800;2000;0'],
    ['Начислено 800; debt 100; due 900', 'Кв.;Долг;Начислено;Итого', '12;100;800;900'],
    ['Начислено 800; debt 100', 'Кв.;Долг;Начислено;Итого', '12;100;800;800'],
    ['ХВС 800; due 900', 'Кв.;ХВС;Итого начислено;К оплате', '12;800;800;900'],
    ['Итого 800; debt 100; due 900', 'Кв.;Долг;Итого;К оплате', '12;100;800;900'],
    [
      'Начислено 800; debt -1100; due -300',
      'Кв.;Сальдо на начало;;Начислено;Оплачено;Сальдо на конец;',
      ';Дебет;Кредит;;;Дебет;Кредит',
      '12;;100;800;1000;;300',
    ],
    ['3 wrong_due', 'Кв.;Долг на начало;Начислено;Оплачено;К оплате', '12;100;800;100;900'],
    ['ask_column 3', 'Кв.;Начислено;Долг', '12;800;100'],
    ['ask_column 3', 'Кв.;Начислено;К оплате', '12;800;900'],
  ]));

test('a recalculation is a line, and a benefit is subtracted only when a total or the manager says so', async () => {
  const headings = 'Кв.;Услуга;Начислено;Перерасчёт;Льгота';
  const subtracted = 'Тепло 2000, Тепло: Перерасчёт -500, Тепло: Льгота -300';
  await assertOutcomes([
    ['ask_benefit 5', headings, '12;Тепло;2000;-500;300'],
    [subtracted, headings, '12;Тепло;2000;-500;-300'],
    [subtracted, `${headings};Итого`, '12;Тепло;2000;-500;300;1200'],
    ['Тепло 2000', `${headings};Итого`, '12;Тепло;2000;0;300;2000'],
    ['Тепло 2000', headings, '12;Тепло;2000;0;0,00'],
    ['ask_benefit_rows', 'Кв.;Услуга;Сумма', '12;Тепло;2000', '12;Льгота;300'],
  ]);
  assert.equal(
    await outcome([headings, '12;Тепло;2000;-500;300'], { columns: { 5: 'benefit' } }),
    subtracted,
  );
  assert.equal(
    await outcome(['Кв.;Услуга;Сумма', '12;Тепло;2000', '12;Льгота;300'], { benefit: 'subtract' }),
    'Тепло 2000, Льгота -300',
  );
});

test('an unread column that holds money or tells rows apart is a question', async () => {
  await assertOutcomes([
    ['ask_column 3', 'Кв.;Отопление;Ёлка', '12;2000;50'],
    ['Отопление 2000, Ёлка 50', 'Кв.;Отопление;Ёлка;Итого', '12;2000;50;2050'],
    ['ask_column 3', 'Кв.;Отопление;Ёлка;Итого', '12;2000;50;2000'],
    ['ask_column 3', 'Кв.;Отопление;', '12;2000;50'],
    ['ask_column 3,ask_column 4', 'Кв.;Услуга;Сумма;Сумма с НДС', '12;Вода;700;840'],
    ['ask_column 2,ask_column 3', 'Кв.;Вода, ноябрь 2026;Вода, декабрь 2026', '12;700;840'],
    ['ask_column 2', 'Кв.;Секция;Услуга;Сумма', '12;А;Вода;700', '12;Б;Вода;840'],
    ['Вода 700, Свет 840', 'Кв.;Поставщик;Услуга;Сумма;Этаж', '12;А;Вода;700;3', '12;Б;Свет;840;3'],
    ['Вода 700', 'Кв.;Услуга;К оплате', '12;Вода;700'],
  ]);
  assert.equal(
    await outcome(['Кв.;Отопление;Ёлка', '12;2000;50'], { columns: { 3: 'skip' } }),
    'Отопление 2000',
  );
  const columns = { 1: 'apartment', 2: 'amount' };
  assert.equal(await outcome(['Объект;Ёлка', '12;2000'], { columns }), 'Ёлка 2000');
});
