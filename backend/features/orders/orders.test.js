import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@ras/rules/durations';
import { startBuilding } from '../../testing/building.js';
import { advanceClock, setClock } from '../../testing/clock.js';
import { STAND_IN, orderBody, payFor, refundsDue } from '../../testing/money.js';
import { finishRequest } from '../../testing/requests.js';

async function start(t) {
  const building = await startBuilding(t, { env: STAND_IN });
  const resident = await building.addResident();
  const item = await building.manager.post('/catalog', { title: ' Мытьё окон ', priceKop: 150_000 });
  return {
    ...building,
    resident,
    item,
    place: (fields) => resident.post('/orders', orderBody(resident, item, fields)),
    cancel: (order) => resident.post(`/requests/${order.requestId}/status`, { status: 'cancelled' }),
    async statuses(order) {
      const { status, requestId } = await resident.get(`/orders/${order.id}`);
      return [status, (await resident.get(`/requests/${requestId}`)).status];
    },
  };
}

test('a manager keeps the catalogue, and residents see its active items by title', async (t) => {
  const { manager, addStaff, signIn, resident, item } = await start(t);
  const titles = async (person, query = '') =>
    (await person.get(`/catalog${query}`)).items.map(({ title }) => title);
  await manager.post('/catalog', { title: 'вывоз мебели', priceKop: 200_000 });
  assert.deepEqual(await titles(resident), ['вывоз мебели', 'Мытьё окон']);

  const hidden = await manager.patch(`/catalog/${item.id}`, { active: false });
  assert.deepEqual(hidden, { ...item, active: false, version: hidden.version });
  assert.notEqual(hidden.version, item.version);
  assert.deepEqual(await titles(resident, '?all=true'), ['вывоз мебели']);
  assert.deepEqual(await titles(manager, '?all=true'), ['вывоз мебели', 'Мытьё окон']);
  await resident.refused('422 item_withdrawn', 'POST', '/orders', orderBody(resident, item));

  for (const fields of [{ priceKop: 0 }, { priceKop: 1500.5 }, { priceKop: '1500' }, { title: ' ' }]) {
    await manager.refused('400 malformed', 'PATCH', `/catalog/${item.id}`, fields);
  }
  await (await addStaff()).refused('403 forbidden', 'POST', '/catalog', { title: 'Уборка', priceKop: 100 });
  await (await signIn()).refused('403 not_linked', 'GET', '/catalog');
});

test('an order fixes its price and opens one request with no slot, also when sent twice', async (t) => {
  const { manager, resident, item } = await start(t);
  const body = orderBody(resident, item, { comment: 'Три окна' });
  const [order, repeat] = await Promise.all([resident.post('/orders', body), resident.post('/orders', body)]);
  assert.deepEqual(repeat, order);
  await manager.patch(`/catalog/${item.id}`, { title: 'Окна', priceKop: 990_000 });

  const { items } = await resident.get(`/apartments/${resident.apartment.id}/requests`);
  assert.deepEqual(
    items.map(({ id, slotId, order: { title, priceKop, status } }) => [id, slotId, title, priceKop, status]),
    [[order.requestId, null, 'Мытьё окон', 150_000, 'awaiting_payment']],
  );
  assert.equal((await resident.post('/payments', { orderId: order.id })).amountKop, 150_000);
});

test("the date is today or later on the building's clock", async (t) => {
  const { resident, item, place } = await start(t);
  setClock('2027-01-20T21:30:00Z');
  await resident.refused(
    '422 date_passed',
    'POST',
    '/orders',
    orderBody(resident, item, { date: '2027-01-20' }),
  );
  await resident.refused(
    '400 malformed',
    'POST',
    '/orders',
    orderBody(resident, item, { date: '2027-02-30' }),
  );
  assert.equal((await place({ date: '2027-01-21' })).date, '2027-01-21');
});

test("an order is hidden from neighbours and from the apartment's later residents", async (t) => {
  const { addResident, resident, item, place } = await start(t);
  const order = await place();
  advanceClock(MINUTE_MS);
  const neighbour = await addResident();
  for (const person of [neighbour, await addResident(resident.apartment)]) {
    await person.refused('404 not_found', 'GET', `/orders/${order.id}`);
    await person.refused('404 not_found', 'POST', '/payments', { orderId: order.id });
  }
  await neighbour.refused('404 not_found', 'POST', '/orders', orderBody(resident, item));
});

test('staff can confirm an order only once it is paid, and it is done with its request', async (t) => {
  const { manager, resident, place, runJobs, statuses } = await start(t);
  const order = await place();
  await manager.refused('409 order_unpaid', 'POST', `/requests/${order.requestId}/status`, {
    status: 'scheduled',
  });
  const socket = await manager.socket();
  await payFor(resident, { orderId: order.id });
  const { data } = await socket.next('request.changed');
  assert.deepEqual([data.id, data.kind], [order.requestId, 'paid']);
  await resident.refused('409 already_paid', 'POST', '/payments', { orderId: order.id });

  advanceClock(2 * DAY_MS);
  await runJobs();
  assert.deepEqual(await statuses(order), ['paid', 'new']);
  await finishRequest(manager, { id: order.requestId });
  assert.deepEqual(await statuses(order), ['done', 'done']);
});

test('cancelling cancels both, and only a paid order is a refund due', async (t) => {
  const { manager, resident, place, cancel, statuses } = await start(t);
  const [unpaid, paid] = [await place(), await place()];
  const pending = await resident.post('/payments', { orderId: unpaid.id });
  const payment = await payFor(resident, { orderId: paid.id });
  for (const order of [unpaid, paid]) {
    await cancel(order);
    assert.deepEqual(await statuses(order), ['cancelled', 'cancelled']);
  }
  await resident.post(payment.url, { outcome: 'succeeded' });
  assert.equal((await resident.get(`/payments/${pending.id}`)).status, 'cancelled');
  assert.deepEqual(await refundsDue(manager), [
    { paymentId: payment.id, amountKop: 150_000, reason: 'order_cancelled' },
  ]);
});

test('an order unpaid for 24 hours is cancelled, and a later success is a refund due', async (t) => {
  const { manager, resident, place, runJobs, statuses } = await start(t);
  const order = await place();
  advanceClock(DAY_MS - 5 * MINUTE_MS);
  await runJobs();
  const payment = await resident.post('/payments', { orderId: order.id });
  advanceClock(5 * MINUTE_MS);
  await resident.refused('409 order_cancelled', 'POST', '/payments', { orderId: order.id });
  await runJobs();
  await resident.post(payment.url, { outcome: 'succeeded' });
  assert.deepEqual(await statuses(order), ['cancelled', 'cancelled']);
  assert.deepEqual(await refundsDue(manager), [
    { paymentId: payment.id, amountKop: 150_000, reason: 'order_cancelled' },
  ]);
});

test('an order whose 24 hours ended while the server was down is cancelled at start', async (t) => {
  const { place, restart, statuses } = await start(t);
  const order = await place();
  await restart(() => advanceClock(DAY_MS));
  assert.deepEqual(await statuses(order), ['cancelled', 'cancelled']);
});

test('an order is refused at a price that its buyer has not seen, and for a day years away', async (t) => {
  const { manager, resident, item, place } = await start(t);
  const dearer = await manager.patch(`/catalog/${item.id}`, { priceKop: 900_000 });
  const refused = (expected, fields) =>
    resident.refused(expected, 'POST', '/orders', orderBody(resident, item, fields));
  await refused('409 moved_on', { version: item.version });
  await refused('422 date_too_far', { date: '2207-01-25' });
  await refused('400 malformed', { date: '20277-01-25' });
  assert.equal((await place({ version: dearer.version })).priceKop, 900_000);
});

test('a resident sees a refund that is owed and then returned, and the manager its count', async (t) => {
  const { manager, addResident, resident, place, cancel } = await start(t);
  const order = await place();
  await payFor(resident, { orderId: order.id });
  await cancel(order);
  const balance = `/apartments/${resident.apartment.id}/balance`;
  const { paidAt, refunds } = await resident.get(`/orders/${order.id}`);
  assert.ok(paidAt);
  assert.deepEqual(refunds, [
    { id: refunds[0].id, amountKop: 150_000, reason: 'order_cancelled', returnedAt: null },
  ]);
  assert.deepEqual((await resident.get(balance)).refunds, refunds);
  assert.deepEqual(
    [(await manager.get('/me')).refundsDue, (await resident.get('/me')).refundsDue],
    [1, undefined],
  );
  advanceClock(MINUTE_MS);
  assert.deepEqual((await (await addResident(resident.apartment)).get(balance)).refunds, []);

  const returned = await manager.post(`/refunds/${refunds[0].id}/returned`);
  assert.deepEqual(await manager.post(`/refunds/${refunds[0].id}/returned`), returned);
  assert.equal((await resident.get(balance)).refunds[0].returnedAt, returned.returnedAt);
  assert.equal((await manager.get('/me')).refundsDue, 0);
  await resident.delete('/me');
  assert.deepEqual((await manager.get('/refunds?returned=true')).items, [{ ...returned, phone: null }]);
});
