import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileForm } from '../../testing/client.js';
import { uploadPhoto } from '../../testing/photos.js';
import { INSTANT, JANUARY, assertHas, create, start, statusOf, withId } from './calls.js';

test('meters and readings', async (t) => {
  const { manager, resident, apartmentId } = await start(t);
  const meters = `/apartments/${apartmentId}/meters`;
  const meter = await create(
    manager,
    meters,
    { type: 'cold_water', serial: '0045', lastValue: '120.500', lastAt: '2026-12-20' },
    { apartmentId },
  );
  const window = { open: true, period: JANUARY, opensOn: '2027-02-15' };
  assertHas(await resident.get(meters), { items: [{ id: meter.id }], next: null, window });

  const readings = `/meters/${meter.id}/readings`;
  const refusals = { invalid_value: '1e3', below_last: '119.000', above_limit: '10120.501' };
  for (const [code, value] of Object.entries(refusals)) {
    await resident.refused(`422 ${code}`, 'POST', readings, withId({ value }));
  }
  await resident.refused(
    '422 window_closed',
    'POST',
    readings,
    withId({ value: '124', period: '2027-02-01' }),
  );
  await create(resident, readings, withId({ value: '1250.000', photoKey: await uploadPhoto(resident) }), {
    warnings: [{ code: String }],
  });
  const accepted = {
    meterId: meter.id,
    userId: resident.id,
    createdAt: INSTANT,
    status: 'accepted',
    rejectReason: null,
  };
  const reading = await create(resident, readings, withId({ value: '125.000', period: JANUARY }), {
    ...accepted,
    warnings: [],
  });
  const photoKey = await uploadPhoto(resident);
  assertHas(await resident.put(`/readings/${reading.id}/photo`, { photoKey }), { id: reading.id, photoKey });
  assertHas((await resident.get(readings)).items, [
    { value: '125.000', replaced: false },
    { value: '1250.000', replaced: true },
    { value: '124.000', status: 'rejected', rejectReason: 'window_closed' },
  ]);
  assertHas((await resident.get(meters)).items, [{ lastValue: '125.000', lastAt: '2027-01-20' }]);
  const earlier = withId({ value: '126.000', enteredAt: '2027-01-19T09:00:00Z' });
  await resident.refused('422 superseded', 'POST', readings, earlier);
  for (const type of ['electricity_half_peak', 'heat', 'gas']) {
    await create(manager, meters, { type, serial: '7', lastValue: '1.000', lastAt: '2026-12-20' }, { type });
  }

  const exported = async (format) =>
    String(await manager.get(`/readings/export?period=${JANUARY}&format=${format}`));
  assert.match(await exported('csv'), /0045/);
  assert.match(await exported('xlsx'), /^PK/);
});

test('imports, bills and payments', async (t) => {
  const { building, manager, resident, apartmentId } = await start(t);
  const counts = (imported, unchanged, replaced) => ({ imported, unchanged, replaced });
  assertHas(await manager.upload('/imports/register', 'apartment,area\n13,40'), {
    ...counts(1, 0, 0),
    errors: [],
  });
  const bills = (amount) => `12,2027-01,water,${amount},${amount}\n13,2027-01,water,100,200`;
  const errors = [{ line: 2, code: String, message: String }];
  for (const [query, amount, expected] of [
    ['?dryRun=true', 84_050, counts(1, 0, 0)],
    ['', 84_050, counts(1, 0, 0)],
    ['', 84_050, counts(0, 1, 0)],
    ['?replace=true', 90_000, counts(0, 0, 1)],
  ]) {
    assertHas(await manager.upload(`/imports/bills${query}`, bills(amount)), {
      ...expected,
      errors,
      totalKop: amount,
    });
  }
  assert.equal(await statusOf(manager, 'POST', '/imports/bills', fileForm('12,2027-02,water,840.50')), 422);

  const fields = {
    apartmentId,
    month: JANUARY,
    totalKop: 90_000,
    status: 'issued',
    dueDate: '2027-02-15',
    issuedAt: INSTANT,
  };
  const [{ id: billId }] = assertHas((await resident.get(`/apartments/${apartmentId}/bills`)).items, [
    fields,
  ]);
  for (const [outcome, status] of [
    ['failed', 'issued'],
    ['succeeded', 'paid'],
  ]) {
    const payment = await create(
      resident,
      '/payments',
      { billId },
      { status: 'pending', url: /^http:/, amountKop: 90_000 },
    );
    assert.equal(await statusOf(resident, 'POST', '/payments', { billId }), 409);
    assert.match(String(await building.anonymous.get(payment.url)), /value="succeeded"[^]*value="failed"/);
    await building.anonymous.post(payment.url, { outcome });
    assertHas(await resident.get(`/payments/${payment.id}`), { status: outcome });
    assertHas(await resident.get(`/bills/${billId}`), {
      status,
      lines: [{ category: 'water', label: String, amountKop: 90_000 }],
    });
  }
});

test('orders, slots, requests and ratings', async (t) => {
  const { building, manager, resident, apartmentId } = await start(t);
  const item = await create(manager, '/catalog', { title: 'Уборка', priceKop: 150_000 }, { active: true });
  const order = await create(
    resident,
    '/orders',
    withId({ itemId: item.id, apartmentId, date: '2027-01-25', comment: 'Утром' }),
    { priceKop: 150_000, status: 'awaiting_payment' },
  );
  const payment = await create(resident, '/payments', { orderId: order.id });
  await building.anonymous.post(payment.url, { outcome: 'succeeded' });
  assertHas(await resident.get(`/orders/${order.id}`), { status: 'paid', userId: resident.id });

  const times = { start: '2027-01-22T07:00:00.000Z', end: '2027-01-22T09:00:00.000Z' };
  const slot = await create(
    manager,
    '/slots',
    { ...times, category: 'plumbing', capacity: 1 },
    { booked: 0 },
  );
  const booking = {
    apartmentId,
    category: 'plumbing',
    description: 'Кран',
    slotId: slot.id,
    photoKeys: [await uploadPhoto(resident)],
  };
  const { id } = await create(resident, '/requests', withId(booking), {
    status: 'new',
    orderId: null,
    createdAt: INSTANT,
  });
  await resident.refused('409 slot_full', 'POST', '/requests', withId(booking));
  assert.equal(await statusOf(manager, 'POST', `/requests/${id}/status`, { status: 'done' }), 409);
  for (const status of ['scheduled', 'in_progress', 'done'])
    await create(manager, `/requests/${id}/status`, { status });
  assertHas(await resident.get(`/requests/${id}`), { ...booking, status: 'done' });

  for (const rating of [{ stars: 4, comment: 'Быстро', requestId: id }, { stars: 5 }]) {
    await create(resident, '/ratings', rating, { userId: resident.id, createdAt: INSTANT });
    assert.equal(await statusOf(resident, 'POST', '/ratings', rating), 409);
  }
});
