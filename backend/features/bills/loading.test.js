import assert from 'node:assert/strict';
import { test } from 'node:test';
import { outcomesOf, startAccount } from '../../testing/accounts.js';
import { setClock } from '../../testing/clock.js';
import { loadBillFile, oneLine, payFor } from '../../testing/money.js';

const line = (label, amountKop, more) => ({ category: 'water', label, amountKop, ...more });
const WATER = [line('ХВС', 270_00, { volume: '4.5', unit: 'м3', tariff: '60.00' }), line('ГВС', 900_00)];
const REPAIR = [{ category: 'other', label: 'Капремонт', amountKop: 500_00 }];

async function start(t, options) {
  const account = await startAccount(t, options);
  const { building, apartment, own } = account;
  return {
    ...account,
    load: (fields, more) =>
      loadBillFile(
        building,
        [{ apartmentId: apartment.id, month: '2026-12-01', lines: WATER, ...fields }],
        more,
      ),
    stored: async () => (await own('bills')).items[0],
  };
}

test('lines keep their name, volume, unit and tariff, and a repeat or a dry run stores nothing', async (t) => {
  const { manager, load, stored } = await start(t);
  assert.deepEqual(outcomesOf(await load({}, { dryRun: true })), ['imported']);
  assert.equal(await stored(), undefined);
  await load();
  assert.deepEqual((await stored()).lines[0], WATER[0]);
  for (const mode of [undefined, 'add', 'replace']) {
    assert.deepEqual(outcomesOf(await load({ lines: WATER.toReversed() }, { mode })), ['unchanged']);
  }
  assert.equal((await manager.get('/loads')).items.length, 1);
});

test('swapped amounts differ, and replacing says what changes and keeps the due date', async (t) => {
  const { load, stored } = await start(t);
  await load({ dueDate: '2027-02-20' });
  const swapped = { lines: [line('ХВС', 900_00), line('ГВС', 270_00)] };
  const [{ outcome, changes }] = (await load(swapped)).results;
  assert.equal(outcome, 'differs');
  assert.deepEqual(
    changes.lines.map(({ label, fromKop, toKop }) => [label, fromKop, toKop]),
    [
      ['ХВС', 270_00, 900_00],
      ['ГВС', 900_00, 270_00],
    ],
  );
  assert.deepEqual(outcomesOf(await load(swapped, { mode: 'replace' })), ['replaced']);
  const { dueDate, revision, lines } = await stored();
  assert.deepEqual([dueDate, revision, lines[0].amountKop], ['2027-02-20', 1, 900_00]);
});

test('a second file is added once, also to a paid bill, whose charges are never replaced', async (t) => {
  const { resident, load, stored, standing } = await start(t);
  await load();
  const replace = async () => outcomesOf(await load({ lines: REPAIR }, { mode: 'replace' }));
  const payment = await resident.post('/payments', { billId: (await stored()).id });
  assert.deepEqual(await replace(), ['payment_pending']);
  await resident.post(payment.url, { outcome: 'succeeded' });
  assert.deepEqual(await replace(), ['bill_paid']);

  assert.deepEqual(outcomesOf(await load({ lines: REPAIR }, { mode: 'add' })), ['added']);
  for (const lines of [REPAIR, WATER])
    assert.deepEqual(outcomesOf(await load({ lines }, { mode: 'add' })), ['unchanged']);
  assert.deepEqual(await standing(), [500_00, 0]);
});

test("a stated amount due holds from the import's day, which a reload keeps and the manager can change", async (t) => {
  const { load, register, stored, standing } = await start(t);
  const january = { month: '2027-01-01', amountDueKop: 2000_00 };
  await load(january);
  setClock('2027-01-25T09:00:00Z');
  await register([{ amountKop: 100_00 }, { amountKop: 1_00, paidOn: '2027-01-22' }]);
  assert.deepEqual(outcomesOf(await load(january, { mode: 'replace' })), ['unchanged']);
  assert.deepEqual([(await stored()).statedOn, await standing()], ['2027-01-20', [1999_00, 0]]);
  await load(january, { mode: 'replace', statedOn: '2027-01-01' });
  assert.deepEqual(await standing(), [1899_00, 0]);
});

test('files are taken back from the last to the first, and what was paid stays as credit', async (t) => {
  const { manager, resident, load, stored, standing } = await start(t);
  const first = await load();
  const before = await stored();
  const second = await load(
    { lines: oneLine(100), dueDate: '2027-03-01', broughtForwardKop: 7 },
    { mode: 'replace' },
  );
  await manager.refused('409 changed_by_later_file', 'DELETE', `/loads/${first.id}`);
  assert.deepEqual(await manager.delete(`/loads/${second.id}`), { count: 1 });
  assert.deepEqual(await stored(), { ...before, revision: 2 });

  await payFor(resident, { billId: before.id });
  await manager.delete(`/loads/${first.id}`);
  assert.deepEqual(await manager.delete(`/loads/${first.id}`), { count: 0 });
  assert.deepEqual([await stored(), await standing()], [undefined, [0, 1170_00]]);
  assert.deepEqual((await manager.get('/loads')).items, []);
});

test("the bank's payments are stored once each, and the first register starts tracking", async (t) => {
  const { manager, issue, own, register, standing, statusOf } = await start(t, {});
  await issue({ month: '2026-11-01' });
  const bill = await issue();
  const numbered = { amountKop: 460_771, operationId: '007', month: '2026-12-01', payer: 'ОБРАЗЦОВ' };
  const rows = [
    numbered,
    numbered,
    { amountKop: 100 },
    { amountKop: 100 },
    { amountKop: 5, paidOn: '2027-10-01' },
  ];
  const expected = ['imported', 'unchanged', 'imported', 'imported', 'future_date'];
  assert.deepEqual(outcomesOf(await register(rows, { dryRun: true })), expected);
  assert.deepEqual(await standing(), [null, 0]);

  const file = await register(rows);
  assert.deepEqual(outcomesOf(file), expected);
  const again = await register([{ ...numbered, operationId: '7', accountNo: '000012' }, ...rows.slice(2, 4)]);
  assert.deepEqual(outcomesOf(again), ['unchanged', 'unchanged', 'unchanged']);
  assert.deepEqual([await standing(), await statusOf(bill)], [[0, 0], 'paid']);
  const payers = async (person) => (await own('payments', person)).items.flatMap(({ payer }) => payer ?? []);
  assert.deepEqual([await payers(), await payers(manager)], [[], ['ОБРАЗЦОВ']]);

  for (const { id } of [file, again]) await manager.delete(`/loads/${id}`);
  assert.deepEqual([await standing(), await statusOf(bill)], [[null, 0], 'issued']);
});

test('a payment stays until every register that holds it is taken back', async (t) => {
  const { manager, register, standing } = await start(t);
  const paid = (amountKop) => ({ amountKop, operationId: `op-${amountKop}` });
  const week = await register([paid(1), paid(20)]);
  const month = await register([paid(20), paid(300)]);
  const day = await register([paid(300)]);
  const counts = (await manager.get('/loads')).items.map(({ count }) => count);

  for (const [file, creditKop] of [
    [week, 320],
    [month, 300],
    [day, 0],
  ]) {
    await manager.delete(`/loads/${file.id}`);
    assert.deepEqual(await standing(), [0, creditKop]);
  }
  assert.deepEqual(counts.sort(), [1, 2, 2]);
});

test("a first register's payment is not credited to a bill that came after it was made", async (t) => {
  const { manager, issue, register, standing, statusOf } = await start(t, {});
  const december = await issue();
  const january = { month: '2027-01-01', dueDate: '2027-02-15', lines: oneLine(500_000) };
  await issue(january);
  setClock('2027-02-05T09:00:00Z');
  await register([{ amountKop: 460_971 }, { amountKop: 100, paidOn: '2027-01-21' }]);
  assert.equal((await manager.get('/tracking')).fromMonth, '2027-01-01');
  assert.deepEqual([await standing(), await statusOf(december)], [[499_900, 0], 'paid']);

  await issue({ ...january, lines: oneLine(600_000), mode: 'replace' });
  assert.deepEqual(await standing(), [599_900, 0]);
});

test('an unmatched payment is kept until the manager assigns it or its account appears', async (t) => {
  const { building, manager, apartment, register, standing } = await start(t);
  const rows = [
    { accountNo: '998', amountKop: 100 },
    { accountNo: '999', amountKop: 200 },
  ];
  assert.deepEqual(outcomesOf(await register(rows)), ['unmatched', 'unmatched']);
  assert.equal((await manager.get('/me')).unmatchedPayments, 2);
  const other = await building.addApartment({ accountNo: '0998' });
  assert.deepEqual(outcomesOf(await register(rows)), ['imported', 'unmatched']);

  const [{ id }, ...others] = (await manager.get('/bank-payments/unmatched')).items;
  const path = `/bank-payments/${id}/apartment`;
  await manager.put(path, { apartmentId: apartment.id });
  await manager.refused('409 payment_matched', 'PUT', path, { apartmentId: other.id });
  assert.deepEqual([others, await standing()], [[], [0, 200]]);
  assert.deepEqual(outcomesOf(await register(rows)), ['unchanged', 'unchanged']);
  await manager.put(path, { apartmentId: null });
  assert.deepEqual(await standing(), [0, 0]);
});
