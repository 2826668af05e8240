import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startBuilding } from '../../testing/building.js';
import { setClock } from '../../testing/clock.js';
import { workbook } from './testing.js';

const [SELLER, BUYER, NEIGHBOUR] = ['+79000000001', '+79000000002', '+79000000003'];
const STATEMENT = ['Л/с', 'Долг на начало', 'Начислено', 'Оплачено', 'К оплате'];
const BANK = ['Дата платежа', 'Л/с', 'Сумма', 'Номер операции'];

const registerOf = (owner) => [
  ['Кв.', 'Л/с', 'Телефон'],
  [1, '0001', owner],
  [2, '0002', NEIGHBOUR],
];
const statement = (month, ...rows) => [[`Ведомость за ${month}, руб.`], STATEMENT, ...rows];
const codesOf = (findings) => findings.map(({ code }) => code);

async function startOffice(t) {
  const building = await startBuilding(t, { now: '2027-01-05T09:00:00Z' });
  const { manager } = building;
  const send = async (kind, rows, query) =>
    manager.upload(`/imports/${kind}?${query}`, await workbook({ Лист1: rows }));

  /** Previews, confirms, repeats as after a lost answer, and loads once more as from another device. */
  async function load(kind, rows) {
    const { version } = await send(kind, rows, 'dryRun=true');
    const confirmation = `version=${version}&clientId=${randomUUID()}`;
    const report = await send(kind, rows, confirmation);
    assert.deepEqual(await send(kind, rows, confirmation), report);
    assert.equal((await send(kind, rows, '')).imported, 0);
    return report;
  }

  await load('register', registerOf(SELLER));
  const [sold, other] = (await manager.get('/apartments')).items;
  const balance = (person, { id }) => person.get(`/apartments/${id}/balance`);
  const takeBack = async (at) => manager.delete(`/loads/${(await manager.get('/loads')).items[at].id}`);
  return { ...building, send, load, sold, other, balance, takeBack };
}

test('two months of workbooks, with a mistaken file and a sale, leave each owner their own balance', async (t) => {
  const { manager, signIn, send, load, sold, other, balance, takeBack } = await startOffice(t);
  await load('bills', statement('декабрь 2026', [1, 700, 3000.5, 0, 3700.5], [2, 0, 2000, 0, 2000]));
  assert.equal((await balance(manager, sold)).dueKop, null);

  setClock('2027-01-20T09:00:00Z');
  await load('payments', [BANK, ['10.01.2027', 2, 2500, 'A1']]);
  assert.equal((await balance(manager, other)).creditKop, 500_00);
  await load('bills', statement('январь 2027', [2, 0, 99_000.5, 0, 99_000.5]));
  await takeBack(0);
  assert.equal((await balance(manager, other)).creditKop, 500_00);

  const { noteGroups } = await send('register', registerOf(BUYER), 'dryRun=true');
  assert.deepEqual(codesOf(noteGroups), ['maybe_sold']);
  const sale = { fromMonth: '2027-02-01', phone: BUYER, accountNo: '0101' };
  await manager.post(`/apartments/${sold.id}/owner-change`, sale);

  // The seller's last bill comes after the sale, under the closed account.
  setClock('2027-02-04T09:00:00Z');
  const january = statement('январь 2027', [1, 3700.5, 3100, 0, 6800.5], [2, 2000, 2100, 2500, 1600]);
  assert.deepEqual((await load('bills', january)).errors, []);
  const buyer = await signIn(BUYER);
  assert.deepEqual((await buyer.get(`/apartments/${sold.id}/bills`)).items, []);

  setClock('2027-03-03T09:00:00Z');
  await load('payments', [BANK, ['25.02.2027', 1, 6000, 'A2']]);
  const february = statement('февраль 2027', [1, 6800.5, 0, 6000, 800.5], [101, 0, 3200, 0, 3200]);
  assert.deepEqual(codesOf((await load('bills', february)).errors), ['closed_account']);
  const own = await balance(buyer, sold);
  assert.deepEqual([own.dueKop, own.formerOwners], [3200_00, []]);
  assert.equal((await balance(manager, sold)).formerOwners[0].dueKop, 800_50);
  assert.equal((await balance(manager, other)).dueKop, 1600_00);
});

test('a register that was loaded twice, or saved anew, is one file to take back', async (t) => {
  const { manager, load, other, balance, takeBack } = await startOffice(t);
  await load('payments', [BANK, ['02.01.2027', '0002', 2500, '007'], ['03.01.2027', '0002', 1, '008']]);
  await load('payments', [BANK, ['03.01.2027', 2, 1, 8], ['02.01.2027', 2, 2500, 7]]);
  assert.equal((await manager.get('/loads')).items.length, 1);
  await takeBack(0);
  assert.equal((await balance(manager, other)).creditKop, 0);
});

test("last month's answers choose neither a column of a year's table nor another house", async (t) => {
  const { send } = await startOffice(t);
  const year = (month) => [
    [`Начисления за ${month}, руб.`],
    ['Кв.', 'Ноябрь', 'Декабрь', 'Январь'],
    [1, 900, 950, null],
  ];
  await send('bills', year('ноябрь 2026'), 'columns=2:amount,3:skip,4:skip');
  await assert.rejects(send('bills', year('декабрь 2026'), ''), /ask_column/);

  const houses = (...numbers) => [['Дом', 'Кв.', 'Телефон'], ...numbers.map((house) => [house, 3, BUYER])];
  await send('register', houses(5, 7), 'house=5');
  assert.equal((await send('register', houses(5), '')).unchanged, 1);
  await assert.rejects(send('register', houses(7), ''), /ask_house/);
});
