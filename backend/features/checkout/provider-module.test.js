import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ras/rules/durations';
import { LIMITS } from '@ras/rules/limits';
import { startMockBank } from '../../platform/payments/fixtures/mock-bank.js';
import { startBuilding } from '../../testing/building.js';
import { advanceClock } from '../../testing/clock.js';
import { issueBill, orderBody, refundsDue } from '../../testing/money.js';

async function start(t) {
  const bank = await startMockBank(t);
  const building = await startBuilding(t, { env: bank.env });
  const resident = await building.addResident();
  const bill = await issueBill(building, resident.apartment);
  return {
    ...building,
    bank,
    resident,
    bill,
    begin: () => resident.post('/payments', { billId: bill.id }),
    billStatus: async () => (await resident.get(`/bills/${bill.id}`)).status,
    async notify({ providerRef }, changes, alter = (notice) => notice) {
      const notice = alter(bank.notice(providerRef, changes));
      const answer = await fetch(bank.invoices.get(providerRef).notifyUrl, { method: 'POST', ...notice });
      return answer.ok ? answer.text() : answer.status;
    },
  };
}

test("a signed confirmation pays the bill and gets the provider's reply; an altered one does nothing", async (t) => {
  const { bank, begin, notify, billStatus } = await start(t);
  const payment = await begin();
  const invoice = bank.invoices.get(payment.providerRef);
  assert.deepEqual(
    [invoice.amount, invoice.kind, invoice.account, invoice.description, invoice.page],
    [460_971, 'bill', '000001', 'Оплата ЖКУ за 12.2026, кв. 1, л/с 000001', payment.url],
  );

  const altered = (notice) => ({ ...notice, body: notice.body.replace('"open"', '"paid"') });
  assert.equal(await notify(payment, {}, altered), 403);
  assert.equal(await notify(payment, {}, () => ({})), 403);
  assert.equal(await notify(payment, {}), 'ACCEPTED');
  assert.equal(await billStatus(), 'issued');

  for (const state of ['paid', 'declined', 'open', 'paid']) {
    assert.equal(await notify(payment, { state }), 'ACCEPTED');
    assert.equal(await billStatus(), 'paid');
  }
  assert.equal(await notify(payment, { orderId: randomUUID() }), 404);
  assert.equal(await notify(payment, { orderId: undefined, state: 'refunded' }), 'ACCEPTED');
});

test('a success for the wrong amount pays nothing and is one refund due', async (t) => {
  const { manager, resident, begin, notify, billStatus } = await start(t);
  const payment = await begin();
  await notify(payment, { state: 'paid', amount: 4609 });
  await notify(payment, {});
  const refund = { paymentId: payment.id, amountKop: 4609, reason: 'wrong_amount' };
  assert.deepEqual(await refundsDue(manager), [refund]);
  assert.equal((await resident.get(`/payments/${payment.id}`)).refund.amountKop, 4609);
  assert.equal(await billStatus(), 'issued');

  await notify(payment, { amount: 460_971 });
  await notify(payment, { amount: 4609 });
  await notify(payment, { amount: 460_971 });
  assert.equal(await billStatus(), 'paid');
  assert.deepEqual(await refundsDue(manager), [refund]);
});

test('the job finds a decline and a success whose confirmations were lost, also days later', async (t) => {
  const { bank, resident, begin, runJobs, billStatus } = await start(t);
  const declined = await begin();
  bank.notice(declined.providerRef, { state: 'declined' });
  advanceClock(MINUTE_MS);
  await runJobs();
  assert.equal((await resident.get(`/payments/${declined.id}`)).status, 'failed');

  const abandoned = await begin();
  advanceClock(HOUR_MS);
  await runJobs();
  bank.notice(abandoned.providerRef, { state: 'paid' });
  bank.isDown = true;
  advanceClock(DAY_MS);
  await runJobs();
  assert.equal(await billStatus(), 'issued');
  bank.isDown = false;
  advanceClock(DAY_MS);
  await runJobs();
  assert.equal(await billStatus(), 'paid');
});

test('a provider that is down gives a clear error and blocks nothing', async (t) => {
  const { bank, resident, bill, begin } = await start(t);
  bank.isDown = true;
  await resident.refused('503 provider_unavailable', 'POST', '/payments', { billId: bill.id });
  bank.isDown = false;
  assert.equal((await begin()).status, 'pending');
});

test('an order paid while the server was down is not cancelled when it starts again', async (t) => {
  const { bank, manager, resident, restart } = await start(t);
  const item = await manager.post('/catalog', {
    title: 'Мытьё окон '.repeat(20).slice(0, LIMITS.name),
    priceKop: 150_000,
  });
  const order = await resident.post('/orders', orderBody(resident, item));
  const payment = await resident.post('/payments', { orderId: order.id });
  const { kind, description } = bank.invoices.get(payment.providerRef);
  assert.deepEqual([kind, description.length, description.slice(-10)], ['order', 128, 'л/с 000001']);
  await restart(() => {
    bank.notice(payment.providerRef, { state: 'paid' });
    advanceClock(2 * DAY_MS);
  });
  assert.equal((await resident.get(`/orders/${order.id}`)).status, 'paid');
  assert.deepEqual(await refundsDue(manager), []);
});
