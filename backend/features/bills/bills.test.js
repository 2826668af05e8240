import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAccount as start } from '../../testing/accounts.js';
import { setClock } from '../../testing/clock.js';
import { BANK, STAND_IN, issueBill, oneLine, payFor } from '../../testing/money.js';

test('bills are listed newest month first, a page at a time, with their lines in order', async (t) => {
  const { issue, own } = await start(t);
  const { dueKop, latest } = await own('balance');
  assert.deepEqual([dueKop, latest], [0, null]);
  for (const month of ['2026-11-01', '2026-12-01', '2026-10-01']) await issue({ month });

  const first = await own('bills?limit=2');
  const second = await own(`bills?limit=2&cursor=${first.next}`);
  assert.deepEqual(
    [...first.items, ...second.items].map((bill) => bill.month),
    ['2026-12-01', '2026-11-01', '2026-10-01'],
  );
  assert.equal(second.next, null);
  assert.equal(first.items[0].totalKop, 460_971);
  assert.deepEqual(
    first.items[0].lines.map(({ category, label, amountKop }) => `${category} ${label} ${amountKop}`),
    ['maintenance  350000', 'water Холодная вода 110971'],
  );
});

test("a bill falls overdue when its due date ends in the building's zone", async (t) => {
  const { building, resident, issue, statusOf } = await start(t);
  await building.manager.patch('/settings', { timeZone: 'Asia/Vladivostok' });
  const bill = await issue();
  setClock('2027-01-25T13:58:00Z');
  assert.equal(await statusOf(bill), 'issued');
  setClock('2027-01-25T14:00:00Z');
  assert.equal(await statusOf(bill), 'overdue');
  await payFor(resident, { billId: bill.id });
  assert.equal(await statusOf(bill), 'paid');
});

test('on 3 March with no March bill, the balance is what was charged less what was paid', async (t) => {
  const { resident, issue, own, statusOf } = await start(t, { env: STAND_IN, now: '2027-03-03T09:00:00Z' });
  const credit = await issue({ month: '2026-10-01', lines: oneLine(-5000) });
  const zero = await issue({ month: '2026-11-01', lines: [...oneLine(700), ...oneLine(-700)] });
  await payFor(resident, { billId: (await issue({ month: '2026-12-01' })).id });
  await issue({ month: '2027-01-01', dueDate: '2027-02-15', lines: oneLine(100_001) });
  await issue({ month: '2027-02-01', dueDate: '2027-03-15', lines: oneLine(5_000_000_000) });

  const { dueKop, unpaid } = await own('balance');
  assert.equal(dueKop, 5_000_100_001);
  assert.deepEqual(
    unpaid.map((bill) => `${bill.month} ${bill.status}`),
    ['2027-01-01 overdue', '2027-02-01 issued'],
  );
  for (const bill of [credit, zero]) {
    assert.equal(await statusOf(bill), 'issued');
    await resident.refused('422 nothing_to_pay', 'POST', '/payments', { billId: bill.id });
  }
});

test('with no provider there is no balance, nothing is overdue, and nothing can be paid', async (t) => {
  const { building, resident, issue, own } = await start(t, { now: '2027-06-01T09:00:00Z' });
  await issue({ month: '2026-11-01' });
  const bill = await issue();
  const { dueKop, unpaid, latest } = await own('balance');
  assert.deepEqual([dueKop, unpaid, latest.id, latest.status], [null, [], bill.id, 'issued']);
  await resident.refused('422 payments_off', 'POST', '/payments', { billId: bill.id });
  await building.anonymous.refused('422 payments_off', 'POST', '/payments/confirmations', {});
  await building.anonymous.refused('404 not_found', 'POST', '/stand-in/anything', { outcome: 'succeeded' });
});

test('expenses hold twelve months of paid bills, by billing month and category', async (t) => {
  const { resident, issue, own } = await start(t);
  const issuePaid = async (fields) => payFor(resident, { billId: (await issue(fields)).id });
  await issuePaid({ month: '2026-01-01' });
  await issuePaid({ month: '2026-02-01', lines: [...oneLine(900, 'water'), ...oneLine(-200, 'heating')] });
  await issuePaid({ month: '2026-11-01' });
  await issue({ month: '2026-12-01' });

  const { months, categories, totalKop } = await own('expenses');
  assert.deepEqual([months[0].month, months.at(-1).month], ['2026-02-01', '2027-01-01']);
  assert.deepEqual(
    months.map((month) => month.totalKop),
    [700, 0, 0, 0, 0, 0, 0, 0, 0, 460_971, 0, 0],
  );
  assert.deepEqual(categories, [
    { category: 'maintenance', amountKop: 350_000 },
    { category: 'water', amountKop: 111_871 },
    { category: 'heating', amountKop: -200 },
  ]);
  assert.equal(totalKop, 461_671);

  await issuePaid({ month: '2027-12-01' });
  assert.equal((await own('expenses')).totalKop, 461_671);
  await issuePaid({ month: '2027-02-01', lines: oneLine(500) });
  assert.equal((await own('expenses')).months.at(-1).totalKop, 500);
});

test("bills and their events reach the apartment's residents only; a newcomer sees earlier bills", async (t) => {
  const { building, resident, issue } = await start(t);
  const neighbour = await building.addResident();
  const { seq } = await neighbour.get('/events');
  const socket = await resident.socket();
  const bill = await issue();
  const { data } = await socket.next('bill.issued');
  assert.deepEqual([data.id, data.totalKop, data.status], [bill.id, 460_971, 'issued']);

  assert.deepEqual((await neighbour.get(`/events?after=${seq}`)).items, []);
  const paths = ['bills', 'balance', 'expenses'].map(
    (what) => `/apartments/${resident.apartment.id}/${what}`,
  );
  for (const path of [...paths, `/bills/${bill.id}`]) await neighbour.refused('404 not_found', 'GET', path);
  await neighbour.refused('404 not_found', 'POST', '/payments', { billId: bill.id });

  const newcomer = await building.addResident(resident.apartment);
  await payFor(newcomer, { billId: bill.id });
  assert.equal((await socket.next('bill.paid')).data.id, bill.id);
});

test('a provider that comes after a year of bills tracks the newest, and the rest are history', async (t) => {
  const { building, manager, resident, issue, own, standing } = await start(t, {});
  const bills = [];
  for (let month = 1; month <= 12; month++) {
    bills.push(await issue({ month: `2026-${String(month).padStart(2, '0')}-01`, dueDate: '2027-01-15' }));
  }
  await building.restart(() => Object.assign(building.env, STAND_IN));
  assert.deepEqual(await standing(), [460_971, 0]);
  const { status, history } = await resident.get(`/bills/${bills[10].id}`);
  assert.deepEqual([status, history], ['issued', true]);
  await resident.refused('422 bill_is_history', 'POST', '/payments', { billId: bills[10].id });
  assert.equal((await own('expenses')).totalKop, 10 * 460_971);

  const { fromMonth, version } = await manager.get('/tracking');
  assert.equal(fromMonth, '2026-12-01');
  await manager.put('/tracking', { fromMonth: '2026-11-01', version });
  await manager.refused('409 moved_on', 'PUT', '/tracking', { fromMonth: null, version });
  await building.restart();
  assert.deepEqual(await standing(), [2 * 460_971, 0]);
});

test('a start without the provider pauses tracking, and forgives no debt', async (t) => {
  const { building, issue, standing } = await start(t);
  for (const month of ['2026-11-01', '2026-12-01']) await issue({ month });
  await building.restart(() => Object.assign(building.env, { RAS_PAYMENTS: '' }));
  assert.deepEqual(await standing(), [null, 0]);
  await building.restart(() => Object.assign(building.env, STAND_IN));
  assert.deepEqual(await standing(), [2 * 460_971, 0]);
});

test("a bill that carries last month's debt is asked for once, and paying it settles both", async (t) => {
  const { resident, issue, standing } = await start(t);
  await issue({ month: '2026-11-01', lines: oneLine(1_737_050) });
  const bill = await issue({ lines: oneLine(539_000), broughtForwardKop: 1_737_050 });
  assert.deepEqual(await standing(), [2_276_050, 0]);
  assert.equal((await payFor(resident, { billId: bill.id })).amountKop, 2_276_050);
  assert.deepEqual(await standing(), [0, 0]);
});

test('a mistaken bill is withdrawn unless it has a payment, and earlier credit is no payment', async (t) => {
  const { manager, resident, issue, own, register, standing } = await start(t);
  const real = await issue();
  await register([{ amountKop: 461_000 }]);
  const mistake = await issue({ month: '2027-12-01' });
  const payment = await resident.post('/payments', { billId: mistake.id });
  await manager.refused('409 payment_pending', 'DELETE', `/bills/${mistake.id}`);
  await resident.post(payment.url, { outcome: 'failed' });
  await manager.refused('409 moved_on', 'DELETE', `/bills/${mistake.id}?revision=3`);

  await manager.delete(`/bills/${mistake.id}?revision=0`);
  await resident.refused('404 not_found', 'GET', `/bills/${mistake.id}`);
  assert.equal((await own('balance')).latest.id, real.id);
  assert.deepEqual(await standing(), [0, 29]);
  await manager.refused('409 bill_has_payment', 'DELETE', `/bills/${real.id}`);

  await resident.post(payment.url, { outcome: 'succeeded' });
  assert.deepEqual(await standing(), [0, 460_971]);
});

test('with bank details a bill has a code for what is left, until it is paid', async (t) => {
  const { manager, resident, issue, register } = await start(t, {});
  const bill = await issue();
  const codeNow = async () => (await resident.get(`/bills/${bill.id}`)).qr;
  assert.equal(await codeNow(), null);
  const wrong = { bank: { ...BANK, inn: '7700000008' } };
  assert.deepEqual((await manager.refused('422 invalid_bank', 'PATCH', '/settings', wrong)).problems, {
    inn: 'check_digit',
  });
  await manager.patch('/settings', { bank: BANK });
  assert.match(await codeNow(), /^ST00012\|Name=.*\|Sum=460971\|.*\|PersAcc=000012\|PaymPeriod=122026$/);
  await register([{ amountKop: 400_000 }]);
  assert.match(await codeNow(), /\|Sum=60971\|/);
  await register([{ amountKop: 60_971 }]);
  assert.equal(await codeNow(), null);
});

test('the manager lists who owes, the largest debt first, and exports it', async (t) => {
  const { building, manager, apartment, issue, register } = await start(t, {});
  const other = await building.addApartment({ accountNo: '=1+1' });
  await building.addApartment();
  await issue({ dueDate: '2027-01-15' });
  await issueBill(building, other, { lines: oneLine(900_000) });
  assert.equal((await manager.get('/debts')).tracked, false);
  await manager.refused('422 not_tracked', 'GET', '/debts/export');

  await register([{ amountKop: 971 }]);
  const { items, next, ...totals } = await manager.get('/debts?limit=1');
  assert.deepEqual(totals, { tracked: true, count: 2, dueKop: 1_360_000, overdueKop: 460_000 });
  const rest = await manager.get(`/debts?limit=1&cursor=${next}`);
  assert.deepEqual(
    [items[0].apartmentId, rest.items[0].apartmentId, rest.next],
    [other.id, apartment.id, null],
  );
  const table = String(await manager.get('/debts/export?format=csv'));
  assert.match(table, /000012.*;нынешний;4600,00;4600,00;10\.01\.2027/);
  assert.doesNotMatch(table, /;"?=1\+1/);
});

test('who owes follows the day, the tracked month, the zone and a sale', async (t) => {
  const { manager, resident, apartment, issue } = await start(t, {
    env: STAND_IN,
    now: '2027-01-20T20:00:00Z',
  });
  await manager.patch('/settings', { timeZone: 'Europe/Moscow' });
  await payFor(resident, { billId: (await issue({ month: '2026-10-01' })).id });
  for (const month of ['2026-11-01', '2026-12-01']) await issue({ month, lines: oneLine(100) });
  const listed = async () =>
    (await manager.get('/debts')).items.map((debt) => [
      debt.dueKop,
      debt.overdueKop,
      debt.lastPaidOn,
      debt.former,
    ]);
  assert.deepEqual(await listed(), [[200, 0, '2027-01-20', false]]);
  setClock('2027-01-26T09:00:00Z');
  assert.deepEqual(await listed(), [[200, 200, '2027-01-20', false]]);
  await manager.put('/tracking', { fromMonth: '2026-12-01' });
  assert.deepEqual(await listed(), [[100, 100, '2027-01-20', false]]);
  await manager.patch('/settings', { timeZone: 'Asia/Vladivostok' });
  assert.deepEqual(await listed(), [[100, 100, '2027-01-21', false]]);
  await manager.post(`/apartments/${apartment.id}/owner-change`, {
    fromMonth: '2027-01-01',
    phone: '+79125550001',
  });
  assert.deepEqual(await listed(), [[100, 100, '2027-01-21', true]]);
});
