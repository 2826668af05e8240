import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBuilding } from '../../testing/building.js';
import { setClock } from '../../testing/clock.js';
import { STAND_IN, issueBill, oneLine, payFor } from '../../testing/money.js';

async function start(t, options = { env: STAND_IN }) {
  const building = await startBuilding(t, options);
  const resident = await building.addResident();
  return {
    building,
    resident,
    issue: (fields) => issueBill(building, resident.apartment, fields),
    own: (what) => resident.get(`/apartments/${resident.apartment.id}/${what}`),
    statusOf: async (bill) => (await resident.get(`/bills/${bill.id}`)).status,
  };
}

test('bills are listed newest month first, a page at a time, with their lines in order', async (t) => {
  const { issue, own } = await start(t);
  assert.deepEqual(await own('balance'), { dueKop: 0, unpaid: [], latest: null });
  for (const month of ['2026-11-01', '2026-12-01', '2026-10-01']) await issue({ month });

  const first = await own('bills?limit=2');
  const second = await own(`bills?limit=2&cursor=${first.next}`);
  assert.deepEqual(
    [...first.items, ...second.items].map((bill) => bill.month),
    ['2026-12-01', '2026-11-01', '2026-10-01'],
  );
  assert.equal(second.next, null);
  assert.equal(first.items[0].totalKop, 460_971);
  assert.deepEqual(first.items[0].lines, [
    { category: 'maintenance', label: '', amountKop: 350_000 },
    { category: 'water', label: 'Холодная вода', amountKop: 110_971 },
  ]);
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

test('on 3 March with no March bill, the balance is the sum of unpaid bills above zero', async (t) => {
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

  await issuePaid({ month: '2027-02-01', lines: oneLine(500) });
  assert.equal((await own('expenses')).months.at(-1).totalKop, 500);
});

test('a bill is replaced only when named, and only while unpaid with no payment pending', async (t) => {
  const { resident, issue, own } = await start(t);
  const bill = await issue();
  const replace = (amountKop) => issue({ replacesId: bill.id, lines: oneLine(amountKop) });
  assert.equal(await issue({ lines: oneLine(100) }), undefined);
  assert.equal((await replace(200)).id, bill.id);

  const payment = await resident.post('/payments', { billId: bill.id });
  assert.equal(await replace(300), undefined);
  await resident.post(payment.url, { outcome: 'succeeded' });
  assert.equal(await replace(400), undefined);
  const { items } = await own('bills');
  assert.deepEqual(
    items.map(({ status, totalKop, lines }) => [status, totalKop, lines]),
    [['paid', 200, oneLine(200)]],
  );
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
