import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@ras/rules/durations';
import { startBuilding } from '../../testing/building.js';
import { advanceClock } from '../../testing/clock.js';
import { addLinks } from './api.js';

const numbersOf = (list) => list.items.map(({ number }) => number);

test('spellings of one number are one apartment, and the list is in counting order', async (t) => {
  const { manager, addApartment } = await startBuilding(t);
  for (const number of ['100', 'кв. 12А', '2', '12', '7b', '7б']) await addApartment({ number });
  for (const number of ['12а', '012 a', '№ 12 А']) {
    await manager.refused('409 apartment_exists', 'POST', '/apartments', { number });
  }
  await manager.refused('422 invalid_apartment', 'POST', '/apartments', { number: 'кв.' });
  await manager.refused('422 invalid_area', 'POST', '/apartments', { number: '5', areaM2: -1 });
  const first = await manager.get('/apartments?limit=4');
  assert.deepEqual(numbersOf(first), ['2', '7b', '7б', '12']);
  assert.deepEqual(numbersOf(await manager.get(`/apartments?cursor=${first.next}`)), ['12А', '100']);
});

test('apartments are found by the start of the number, the account or a phone', async (t) => {
  const { manager, addApartment, link } = await startBuilding(t);
  await addApartment({ number: '12а' });
  await link(await addApartment({ number: '40', accountNo: '77-001', areaM2: '54,3' }), '+79123456789');
  const found = async (q) => numbersOf(await manager.get(`/apartments?${new URLSearchParams({ q })}`));
  assert.deepEqual(await Promise.all(['кв 12', '77-001', '8 912 345-67-89', '%'].map(found)), [
    ['12а'],
    ['40'],
    ['40'],
    [],
  ]);
  assert.equal((await manager.get('/apartments?q=40')).items[0].areaM2, 54.3);
});

test('a link reaches an open socket, keeps its start when repeated, and starts anew after removal', async (t) => {
  const { signIn, addApartment, link, unlink } = await startBuilding(t);
  const [person, apartment] = [await signIn(), await addApartment()];
  const socket = await person.socket();
  const { linkedAt } = await link(apartment, person.phone);
  await socket.next('access.changed');
  advanceClock(DAY_MS);
  await link(apartment, person.phone, 'tenant');
  const [home] = (await person.get('/me')).apartments;
  assert.deepEqual([home.id, home.kind, home.linkedAt], [apartment.id, 'tenant', linkedAt]);
  await unlink(apartment, person);
  assert.deepEqual((await person.get('/me')).apartments, []);
  assert.ok((await link(apartment, person.phone)).linkedAt > linkedAt);
});

test('the last manager can be neither demoted nor deleted, and a role applies at once', async (t) => {
  const { manager, addStaff } = await startBuilding(t);
  await manager.refused('409 last_manager', 'PUT', '/staff', { phone: manager.phone, role: 'dispatcher' });
  await manager.refused('409 last_manager', 'DELETE', '/me');
  const second = await addStaff('manager');
  await second.put('/staff', { phone: manager.phone, role: 'dispatcher' });
  await manager.refused('403 forbidden', 'GET', '/staff');
  assert.deepEqual(
    (await second.get('/staff')).items.map(({ role }) => role),
    ['dispatcher', 'manager'],
  );
});

test('a deleted account leaves no phone behind, and an old register does not link it again', async (t) => {
  const { addResident, signIn, context } = await startBuilding(t);
  const resident = await addResident();
  await resident.delete('/me');
  await resident.refused('401 unauthorized', 'GET', '/me');
  for (const { name } of await context().db.introspection.getTables()) {
    const rows = await context().db.selectFrom(name).selectAll().execute();
    assert.ok(!JSON.stringify(rows).includes(resident.phone), name);
  }
  const oldRow = { apartmentId: resident.apartment.id, phone: resident.phone, kind: 'owner' };
  assert.deepEqual(await context().write((tx) => addLinks(tx, [oldRow])), []);
  assert.notEqual((await signIn(resident.phone)).id, resident.id);
});

test('settings are public, checked, and changed at once', async (t) => {
  const { anonymous, manager } = await startBuilding(t);
  const usual = await anonymous.get('/settings');
  assert.deepEqual([usual.timeZone, usual.meterWindowStart, usual.meterWindowEnd], ['Europe/Moscow', 15, 25]);
  await manager.refused('422 invalid_time_zone', 'PATCH', '/settings', { timeZone: 'Mars/Olympus' });
  await manager.refused('422 invalid_link', 'PATCH', '/settings', { privacyUrl: 'javascript:alert(1)' });
  await manager.refused('400 malformed', 'PATCH', '/settings', { meterWindowEnd: null });
  await manager.patch('/settings', { timeZone: 'Asia/Vladivostok', contactText: 'Правление: каб. 1' });
  const changed = await anonymous.get('/settings');
  assert.deepEqual([changed.utcOffsetMinutes, changed.contactText], [600, 'Правление: каб. 1']);
});
