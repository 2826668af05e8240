import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readLines } from '../testing.js';

const sberbank = (code, rest) => `03-01-2027;09:14:02;9038;9038999V;${code};000012;КИМ А А;МИРА 5-12;${rest}`;
const read = (lines, answers) => readLines('payments', lines, answers);
const paymentsOf = ({ records }) =>
  records.map(({ accountNo, apartmentId, paidOn, amountKop, operationId, month }) =>
    [accountNo || apartmentId, paidOn, amountKop, operationId, month].filter(Boolean).join(' '),
  );

test("Sberbank's register credits the amount paid, wherever its later fields put it", async () => {
  const result = await read([
    sberbank(1, '1226;4609,71;4563,61;46,10'),
    sberbank(2, 'за всё;500;500;0'),
    sberbank(3, '100,00;99,00;1,00'),
    sberbank(4, '1226;ХВС;120;116;4;200,00;198,00;2,00'),
    '=4;5409,71;5360,61;49,10;701234;11-01-2027',
  ]);
  assert.deepEqual(paymentsOf(result), [
    '000012 2027-01-03 460971 1 2026-12-01',
    '000012 2027-01-03 50000 2',
    '000012 2027-01-03 10000 3',
    '000012 2027-01-03 20000 4 2026-12-01',
  ]);
  assert.deepEqual([result.problems, result.warnings], [[], []]);
});

test('a register that was cut short, damaged by Excel or laid out otherwise is not taken on trust', async () => {
  const good = sberbank(1, '1226;100,00;99,00;1,00');
  assert.equal(
    (await read([good, '=2;300,00;297,00;3,00;7;11-01-2027'])).warnings[0].code,
    'control_differs',
  );
  assert.deepEqual(
    (await read([good, sberbank('1E+11', '1226;5,00;5,00;0,00'), sberbank(3, '1226;5,00')])).problems,
    ['2 exponent', '3 missing_value'],
  );
  assert.deepEqual((await read([sberbank(1, '1226;100,00')])).questions, [
    'ask_column 9',
    'ask_column 10',
    'missing_columns',
  ]);
});

test("other banks' tables are read by their headings, in rubles", async () => {
  const result = await read([
    'Реестр платежей',
    '№;Дата платежа;Лицевой счёт;Плательщик;Сумма;Комиссия;Номер операции',
    '1;03.01.2027 10:15;13;Ли;500;5;A-1',
    '2;04.01.2027;;Ким;700;7;A-2',
    '3;04.01.2027;13;Ли;-500;0;A-3',
    ';Итого;;;700;12;',
  ]);
  assert.deepEqual(
    [paymentsOf(result), result.problems],
    [['13 2027-01-03 50000 A-1', '2027-01-04 70000 A-2'], ['5 not_a_payment']],
  );
  assert.deepEqual(paymentsOf(await read(['Дата;Квартира;Сумма', '03.01.2027;40;1,5', ';;1,5'])), [
    '40 2027-01-03 150',
  ]);
  assert.deepEqual((await read(['Дата;Л/с;Сумма;Пени', '03.01.2027;13;500;12,40'])).questions, [
    'ask_column 4',
  ]);
});

test('payments without an account tell houses and kinds of premises apart', async () => {
  const twoHouses = ['Дата;Адрес;Сумма', '03.01.2027;Мира 5, кв. 12;100', '03.01.2027;Мира 7, кв. 12;200'];
  assert.deepEqual((await read(twoHouses)).questions, ['ask_house']);
  assert.deepEqual(paymentsOf(await read(twoHouses, { house: 'Мира 7' })), ['12 2027-01-03 20000']);
  assert.deepEqual(
    paymentsOf(await read(['Дата;Тип помещения;Помещение;Сумма', '03.01.2027;Машино-место;12;100'])),
    ['м/м 12 2027-01-03 10000'],
  );
});

test("a payment counts on its own day, not the register's, and not once it is cancelled or returned", async () => {
  const result = await read([
    'Дата;Дата платежа;Л/с;Сумма;Статус',
    ...['Исполнен', 'Отменён', 'Возврат платежа'].map((status) => `05.01.2027;03.01.2027;12;100;${status}`),
  ]);
  assert.deepEqual(
    [paymentsOf(result), result.problems],
    [['12 2027-01-03 10000'], ['3 undone_payment', '4 undone_payment']],
  );
});

test('an unreadable period under a heading is told of, since its payment then goes to the oldest bill', async () => {
  const table = [
    'Дата;Л/с;Период;Сумма',
    '10.01.2027;12;12.2026;1,00',
    '10.01.2027;12;1,22026E+01;2,00',
    '10.01.2027;12;;3,00',
  ];
  const { records, warnings } = await read(table);
  assert.deepEqual(
    [records.length, warnings],
    [3, [{ code: 'unread_periods', count: 1, value: '1,22026E+01' }]],
  );
});
