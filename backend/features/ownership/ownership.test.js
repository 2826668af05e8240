import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startAccount } from '../../testing/accounts.js';
import { setClock } from '../../testing/clock.js';
import { meterMaker } from '../../testing/meters.js';
import { oneLine } from '../../testing/money.js';

const BUYER = '+79125550001';

async function start(t) {
  const account = await startAccount(t);
  const path = `/apartments/${account.apartment.id}/owner-change`;
  const bodyWith = (fields) => ({ fromMonth: '2027-01-01', phone: BUYER, ...fields });
  return {
    ...account,
    sell: (fields) => account.manager.post(path, bodyWith(fields)),
    refused: (expected, fields) => account.manager.refused(expected, 'POST', path, bodyWith(fields)),
  };
}

test("the buyer sees none of the seller's bills, payments or debt, and staff see both", async (t) => {
  const { building, manager, apartment, resident, issue, own, register, standing, sell } = await start(t);
  const tenant = await building.addResident(apartment);
  const sellers = await issue();
  await register([{ amountKop: 971 }]);
  await sell({ accountNo: '000112' });
  for (const person of [resident, tenant]) assert.deepEqual((await person.get('/me')).apartments, []);

  const buyer = await building.signIn(BUYER);
  assert.equal((await buyer.get('/me')).apartments[0].accountNo, '000112');
  const { latest, formerOwners } = await own('balance', buyer);
  assert.deepEqual([await standing(buyer), latest, formerOwners], [[0, 0], null, []]);
  for (const list of ['bills', 'payments']) assert.deepEqual((await own(list, buyer)).items, []);
  await buyer.refused('404 not_found', 'GET', `/bills/${sellers.id}`);
  await buyer.refused('404 not_found', 'POST', '/payments', { billId: sellers.id });

  await issue({ month: '2027-01-01', lines: oneLine(500_000) });
  const paidOn = '2027-01-20';
  await register([
    { amountKop: 60_000, paidOn },
    { accountNo: '112', amountKop: 100_000, paidOn },
  ]);
  assert.deepEqual(await standing(buyer), [400_000, 0]);
  assert.deepEqual((await own('balance', await building.addStaff())).formerOwners, [
    { untilMonth: '2026-12-01', accountNo: '000012', dueKop: 400_000, overdueKop: 0, creditKop: 0 },
  ]);
  assert.deepEqual((await manager.get('/debts')).items.map(({ former }) => former).sort(), [false, true]);
});

test("a debt that the accountant carries into the buyer's first bill stays the seller's", async (t) => {
  const { building, manager, issue, own, sell } = await start(t);
  await sell();
  const buyer = await building.signIn(BUYER);
  const { seq } = await buyer.get('/events');
  await issue();
  await issue({ month: '2027-01-01', lines: oneLine(500_000), amountDueKop: 960_971 });
  const { dueKop, latest } = await own('balance', buyer);
  assert.deepEqual([dueKop, latest.carriedKop], [500_000, 0]);
  assert.doesNotMatch(JSON.stringify(await buyer.get(`/events?after=${seq}`)), /460971/);
  assert.equal((await own('balance', manager)).formerOwners[0].dueKop, 460_971);
});

test("on an account that the buyer keeps, the seller's debt stays the seller's month after month", async (t) => {
  const { building, manager, issue, own, register, standing, sell } = await start(t);
  await issue();
  await sell();
  const buyer = await building.signIn(BUYER);
  const sellersKop = async () => (await own('balance', manager)).formerOwners[0].dueKop;
  await issue({ month: '2027-01-01', lines: oneLine(500_000), amountDueKop: 960_971 });

  setClock('2027-03-02T09:00:00Z');
  await register([{ amountKop: 400_000, paidOn: '2027-02-10' }]);
  await issue({
    month: '2027-02-01',
    lines: oneLine(510_000),
    amountDueKop: 1_070_971,
    dueDate: '2027-03-15',
  });
  assert.deepEqual([await standing(buyer), await sellersKop()], [[610_000, 0], 460_971]);
  assert.equal((await own('balance', buyer)).latest.carriedKop, 100_000);
  assert.equal((await own('balance', manager)).formerOwners[0].overdueKop, 460_971);
});

test('a refusal changes nothing, a repeat acts once, and an earlier month corrects the change', async (t) => {
  const { manager, resident, own, sell, refused } = await start(t);
  const meter = await meterMaker(manager, resident)();
  const closing = (value) => ({ readings: [{ meterId: meter.id, value }] });
  assert.equal((await refused('422 below_last', closing('100'))).meterId, meter.id);
  await refused('400 invalid_phone', { phone: '12' });
  await refused('422 month_too_far', { fromMonth: '2027-12-01' });
  assert.deepEqual(
    [(await resident.get('/me')).apartments.length, (await own('balance', manager)).formerOwners],
    [1, []],
  );

  const once = { clientId: randomUUID(), accountNo: '77', ...closing('125,5') };
  assert.deepEqual(await sell(once), await sell(once));
  assert.equal((await meter.listed(manager)).lastValue, '125.500');
  await sell({ fromMonth: '2026-12-01' });
  assert.deepEqual(
    (await own('balance', manager)).formerOwners.map(({ untilMonth, accountNo }) => [untilMonth, accountNo]),
    [['2026-11-01', '000012']],
  );
});

test('the same buyer from a later month corrects the change too, and keeps their household and chat', async (t) => {
  const { building, manager, apartment, issue, own, sell } = await start(t);
  await issue({ month: '2027-01-01' });
  await sell({ accountNo: '77' });
  const [buyer, spouse] = [await building.signIn(BUYER), await building.addResident(apartment)];
  await buyer.post('/messages', { clientId: randomUUID(), apartmentId: apartment.id, text: 'Not my bill' });
  const formerOwners = async () =>
    (await own('balance', manager)).formerOwners.map(
      ({ untilMonth, accountNo }) => `${untilMonth} ${accountNo}`,
    );

  await sell({ fromMonth: '2027-02-01', accountNo: '77', name: 'Ким' });
  assert.deepEqual(await formerOwners(), ['2027-01-01 000012']);
  assert.deepEqual((await own('bills', buyer)).items, []);
  for (const person of [buyer, spouse]) assert.equal((await own('messages', person)).items.length, 1);

  await sell({ fromMonth: '2027-03-01', phone: building.newPhone() });
  assert.deepEqual(await formerOwners(), ['2027-02-01 77', '2027-01-01 000012']);
});
