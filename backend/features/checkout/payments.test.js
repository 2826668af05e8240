import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@ras/rules/durations';
import { readConfig } from '../../platform/config.js';
import { createLog } from '../../platform/log.js';
import { startServer } from '../../server.js';
import { startBuilding } from '../../testing/building.js';
import { clientFor } from '../../testing/client.js';
import { advanceClock } from '../../testing/clock.js';
import { STAND_IN, issueBill, loadRegister, oneLine, payFor, refundsDue } from '../../testing/money.js';

async function start(t, env) {
  const building = await startBuilding(t, { env: { ...STAND_IN, ...env } });
  const resident = await building.addResident();
  const bill = await issueBill(building, resident.apartment);
  return {
    ...building,
    building,
    resident,
    bill,
    begin: (payer = resident) => payer.post('/payments', { billId: bill.id }),
    decide: (payment, outcome) => building.anonymous.post(payment.url, { outcome }),
    statusOf: async (payment) => (await resident.get(`/payments/${payment.id}`)).status,
    billStatus: async () => (await resident.get(`/bills/${bill.id}`)).status,
  };
}

test('only the confirmation pays a bill, once, however often and in whatever order it comes', async (t) => {
  const { manager, resident, anonymous, bill, begin, decide, statusOf, billStatus } = await start(t);
  const payment = await begin();
  assert.deepEqual([payment.status, payment.amountKop], ['pending', 460_971]);
  await anonymous.get(payment.url);
  await anonymous.get('/payments/return');
  assert.equal(await billStatus(), 'issued');

  await Promise.all(Array.from({ length: 5 }, () => decide(payment, 'succeeded')));
  await decide(payment, 'failed');
  assert.deepEqual([await statusOf(payment), await billStatus()], ['succeeded', 'paid']);
  assert.deepEqual(await refundsDue(manager), []);
  await resident.refused('409 already_paid', 'POST', '/payments', { billId: bill.id });
});

test('when two residents press Pay at once there is one payment, and only its payer can go on with it', async (t) => {
  const { addResident, resident, bill } = await start(t);
  const payers = [resident, await addResident(resident.apartment)];
  const answers = await Promise.all(
    payers.map((payer) => payer.request('POST', '/payments', { billId: bill.id })),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);

  const won = answers.findIndex(({ status }) => status === 200);
  const { id, url } = answers[won].body;
  const { error } = answers[1 - won].body;
  assert.deepEqual([error.code, error.paymentId], ['payment_pending', undefined]);
  assert.equal((await payers[1 - won].get(`/payments/${id}`)).url, null);
  const again = await payers[won].refused('409 payment_pending', 'POST', '/payments', { billId: bill.id });
  assert.equal((await payers[won].get(`/payments/${again.paymentId}`)).url, url);
  await (await addResident()).refused('404 not_found', 'GET', `/payments/${id}`);
});

test('a decline leaves the bill issued and lifts the block at once', async (t) => {
  const { begin, decide, statusOf, billStatus } = await start(t);
  const declined = await begin();
  await decide(declined, 'failed');
  assert.deepEqual([await statusOf(declined), await billStatus()], ['failed', 'issued']);
  await decide(await begin(), 'succeeded');
  assert.equal(await billStatus(), 'paid');
});

test('a pending payment blocks for 15 minutes and is then cancelled, job or no job', async (t) => {
  const { resident, bill, begin, decide, runJobs, statusOf } = await start(t);
  const first = await begin();
  advanceClock(14 * MINUTE_MS);
  await runJobs();
  const { retryAfterSeconds } = await resident.refused('409 payment_pending', 'POST', '/payments', {
    billId: bill.id,
  });
  assert.ok(retryAfterSeconds > 0 && retryAfterSeconds <= 60);
  advanceClock(MINUTE_MS);
  assert.equal(await statusOf(first), 'cancelled');
  const second = await begin();
  await runJobs();
  await decide(first, 'failed');
  assert.deepEqual([await statusOf(first), await statusOf(second)], ['cancelled', 'pending']);
});

test('a late success pays the bill, and a second one is credit', async (t) => {
  const { manager, resident, bill, begin, decide, runJobs, statusOf, billStatus } = await start(t);
  const late = await begin();
  advanceClock(20 * MINUTE_MS);
  await runJobs();
  const second = await begin();
  await decide(late, 'succeeded');
  assert.deepEqual(
    [await statusOf(late), await statusOf(second), await billStatus()],
    ['succeeded', 'cancelled', 'paid'],
  );

  await decide(second, 'succeeded');
  await decide(second, 'succeeded');
  assert.equal((await resident.get(`/apartments/${bill.apartmentId}/balance`)).creditKop, 460_971);
  assert.deepEqual(await refundsDue(manager), []);
});

test('a success after a decline counts, whatever became of the due date or the charges', async (t) => {
  for (const [change, status, restKop] of [
    [{ dueDate: '2027-02-10' }, 'paid', 0],
    [{ lines: oneLine(500_000) }, 'issued', 39_029],
  ]) {
    const { building, manager, resident, bill, decide } = await start(t);
    const payment = await payFor(resident, { billId: bill.id }, 'failed');
    assert.equal((await issueBill(building, resident.apartment, { mode: 'replace', ...change })).revision, 1);
    await decide(payment, 'succeeded');
    const now = await resident.get(`/bills/${bill.id}`);
    assert.deepEqual([now.status, now.restKop, await refundsDue(manager)], [status, restKop, []]);
  }
});

test('Pay asks for the rest, and not for another amount than the payer saw', async (t) => {
  const { building, resident, bill, begin } = await start(t);
  await loadRegister(building, [{ apartmentId: bill.apartmentId, paidOn: '2027-01-10', amountKop: 400_000 }]);
  await resident.refused('409 amount_changed', 'POST', '/payments', { billId: bill.id, amountKop: 460_971 });
  assert.equal((await begin()).amountKop, 60_971);
});

test("staff can't start a payment for an apartment that is not theirs", async (t) => {
  const { manager, addStaff, bill } = await start(t);
  for (const person of [manager, await addStaff()]) {
    await person.refused('403 forbidden', 'POST', '/payments', { billId: bill.id });
  }
});

test('a payment begun under a clock that ran ahead blocks nothing afterwards', async (t) => {
  const { begin, statusOf } = await start(t);
  advanceClock(20 * DAY_MS);
  const ahead = await begin();
  advanceClock(-20 * DAY_MS);
  assert.deepEqual([(await begin()).status, await statusOf(ahead)], ['pending', 'cancelled']);
});

test('a payment names exactly one bill or order', async (t) => {
  const { resident, bill } = await start(t);
  await resident.refused('400 malformed', 'POST', '/payments', {});
  await resident.refused('400 malformed', 'POST', '/payments', { billId: bill.id, orderId: bill.id });
  await resident.refused('404 not_found', 'POST', '/payments', { orderId: bill.id });
});

test("the stand-in's page says that no money moves, keeps text as text, and takes its own form", async (t) => {
  const { url, manager, anonymous, resident, bill, billStatus } = await start(t);
  await manager.patch(`/apartments/${resident.apartment.id}`, { accountNo: '<b>7</b>' });
  const payment = await resident.post('/payments', { billId: bill.id, language: 'en' });
  assert.match(payment.url, new RegExp(`^${url}/stand-in/[\\w-]{43}\\?language=en$`));

  const page = await anonymous.request('GET', payment.url);
  assert.match(page.headers.get('content-security-policy'), /frame-ancestors 'self'/);
  assert.match(
    String(page.body),
    /No money moves.*Bill for 12\.2026.*4,609\.71.*Confirm payment.*Decline payment/s,
  );
  assert.doesNotMatch(String(page.body), /<b>/);
  assert.match(String(await anonymous.get(payment.url.split('?')[0])), /Деньги не списываются/);

  for (const guess of [payment.id, payment.providerRef])
    await anonymous.refused('404 not_found', 'GET', `/stand-in/${guess}`);
  await anonymous.refused('400 malformed', 'POST', payment.url, { outcome: 'paid' });
  await anonymous.refused('403 forbidden', 'POST', '/payments/confirmations', {
    paymentId: payment.id,
    status: 'succeeded',
  });
  assert.equal(await billStatus(), 'issued');

  const sent = await fetch(payment.url, {
    method: 'POST',
    body: new URLSearchParams({ outcome: 'succeeded' }),
  });
  assert.match(await sent.text(), /The payment is confirmed/);
  assert.equal(await billStatus(), 'paid');
});

test("the stand-in's address is on RAS_PUBLIC_URL, and works after a restart and on another instance", async (t) => {
  const { env, restart, anonymous, begin, billStatus } = await start(t, {
    RAS_PUBLIC_URL: 'https://dom.example/',
  });
  const { origin, pathname } = new URL((await begin()).url);
  assert.equal(origin, 'https://dom.example');
  await restart();
  assert.match(String(await anonymous.get(pathname)), /Подтвердить оплату/);

  const other = await startServer(readConfig({ ...env, PORT: '0' }), createLog('error'));
  await clientFor(other.url).post(pathname, { outcome: 'succeeded' }).finally(other.stop);
  assert.equal(await billStatus(), 'paid');
});

test('apps are told when a restart switches online payment on or off, and only then', async (t) => {
  const building = await startBuilding(t);
  const resident = await building.addResident();
  async function eventsOfRestartWith(payments) {
    const { seq } = await resident.get('/events');
    await building.restart(() => Object.assign(building.env, { RAS_PAYMENTS: payments }));
    return (await resident.get(`/events?after=${seq}`)).items.map(({ type }) => type);
  }
  assert.deepEqual(await eventsOfRestartWith(''), []);
  assert.deepEqual(await eventsOfRestartWith('stand-in'), ['settings.changed', 'tracking.changed']);
  assert.deepEqual(await eventsOfRestartWith('stand-in'), []);
  assert.deepEqual(await eventsOfRestartWith(''), ['settings.changed']);
});
