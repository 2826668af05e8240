import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '@ras/rules/durations';
import { startBuilding } from '../../testing/building.js';
import { advanceClock } from '../../testing/clock.js';

const finder = (staff) => async (query) =>
  (await staff.get(`/apartments?${new URLSearchParams(query)}`)).items.map(({ number }) => number);

test('a parking place is not the apartment of the same number, and each is found', async (t) => {
  const { manager, addApartment, addResident } = await startBuilding(t);
  const [flat, parking] = [
    await addApartment({ number: '3' }),
    await addApartment({ number: 'Машино-место № 3' }),
  ];
  await addApartment({ number: 'кладовая 3', accountNo: '000450' });
  await addApartment({ number: 'Нежилое помещение IV' });
  await manager.refused('409 apartment_exists', 'POST', '/apartments', { number: 'м/м 3' });
  await (await addResident(parking)).refused('404 not_found', 'GET', `/apartments/${flat.id}/bills`);

  const found = finder(manager);
  assert.deepEqual(await found({}), ['3', 'клад. 3', 'м/м 3', 'н/п IV']);
  assert.deepEqual(await found({ q: '3' }), ['3', 'клад. 3', 'м/м 3']);
  assert.deepEqual(await found({ q: 'мм 3' }), ['м/м 3']);
  assert.deepEqual(await found({ q: 'Кладовая' }), ['клад. 3']);
  assert.deepEqual(await found({ q: '450' }), ['клад. 3']);
});

test("staff see and search a link's name, and residents never get it", async (t) => {
  const { manager, addApartment, addStaff, signIn, newPhone, link } = await startBuilding(t);
  const [apartment, phone] = [await addApartment(), newPhone()];
  await addApartment();
  await manager.post(`/apartments/${apartment.id}/residents`, {
    phone,
    kind: 'owner',
    name: ' Ёлкина Анна ',
  });
  assert.equal((await link(apartment, phone, 'tenant')).name, 'Ёлкина Анна');
  assert.deepEqual(await finder(await addStaff())({ q: 'анна ЕЛК' }), [apartment.number]);
  assert.ok(!JSON.stringify(await (await signIn(phone)).get('/me')).includes('Анна'));
});

test('`onlyNew` leaves a standing link as it is, and lets an ended one start anew', async (t) => {
  const { manager, addResident, unlink } = await startBuilding(t);
  const tenant = await addResident(undefined, { kind: 'tenant' });
  const url = `/apartments/${tenant.apartment.id}/residents`;
  const asOwner = { phone: tenant.phone, kind: 'owner', onlyNew: true };
  await manager.refused('409 already_linked', 'POST', url, asOwner);
  assert.equal((await tenant.get('/me')).apartments[0].kind, 'tenant');
  await unlink(tenant.apartment, tenant);
  assert.equal((await manager.post(url, asOwner)).kind, 'owner');
});

test('a corrected phone takes over the link, and the wrong one is cut off', async (t) => {
  const { manager, addResident, signIn, newPhone } = await startBuilding(t);
  const stranger = await addResident();
  const { id } = stranger.apartment;
  const tenant = await addResident(stranger.apartment, { kind: 'tenant' });
  const url = `/apartments/${id}/residents/${stranger.id}`;
  const before = await manager.patch(url, { name: 'Иванова' });
  advanceClock(DAY_MS);
  await manager.refused('409 already_linked', 'PATCH', url, { phone: tenant.phone });

  const after = await manager.patch(url, { phone: newPhone() });
  assert.deepEqual([after.name, after.kind, after.linkedAt], ['Иванова', 'owner', before.linkedAt]);
  await stranger.refused('403 not_linked', 'GET', `/apartments/${id}/bills`);
  assert.equal((await (await signIn(after.phone)).get('/me')).apartments[0].id, id);
  await manager.refused('404 not_found', 'PATCH', url, { name: 'Петрова' });
});

test('a mistaken apartment goes with its links and unread meters, and a used one stays whole', async (t) => {
  const { manager, addResident } = await startBuilding(t);
  const [mistaken, withReading, withChat] = [await addResident(), await addResident(), await addResident()];
  const addMeter = ({ apartment }) =>
    manager.post(`/apartments/${apartment.id}/meters`, {
      type: 'cold_water',
      serial: apartment.number,
      lastValue: '1.000',
      lastAt: '2026-12-20',
    });
  await addMeter(mistaken);
  await withReading.post(`/meters/${(await addMeter(withReading)).id}/readings`, {
    clientId: randomUUID(),
    value: '2',
  });
  await withChat.post('/messages', {
    clientId: randomUUID(),
    apartmentId: withChat.apartment.id,
    text: 'Алло',
  });

  await manager.delete(`/apartments/${mistaken.apartment.id}`);
  assert.deepEqual((await mistaken.get('/me')).apartments, []);
  for (const resident of [withReading, withChat]) {
    await manager.refused('409 has_history', 'DELETE', `/apartments/${resident.apartment.id}`);
    assert.equal((await manager.get(`/apartments/${resident.apartment.id}`)).residents.length, 1);
  }
  assert.deepEqual(await finder(manager)({}), ['2', '3']);
});

test('an apartment has the app once someone linked to it has signed in, even after signing out', async (t) => {
  const { manager, addApartment, addResident, link, unlink, newPhone, signIn } = await startBuilding(t);
  const [left, movedOut] = [await addResident(), await addResident()];
  await left.post('/auth/sign-out');
  await unlink(movedOut.apartment, movedOut);
  const { phone } = await link(await addApartment(), newPhone());
  assert.deepEqual(await manager.get('/reach'), {
    apartments: 3,
    withPhone: 2,
    withApp: 1,
    textsSetUp: true,
  });
  assert.deepEqual(await finder(manager)({ hasApp: false }), ['2', '3']);

  const socket = await manager.socket();
  await signIn(phone);
  await socket.next('building.changed');
  assert.deepEqual(await finder(manager)({ hasApp: true }), ['1', '3']);
});
