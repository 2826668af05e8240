import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { DAY_MS } from '@ras/rules/durations';
import { sqliteFile } from '../../platform/database/index.js';
import { digest } from '../../platform/secrets.js';
import { startBuilding } from '../../testing/building.js';
import { advanceClock } from '../../testing/clock.js';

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

test('a deleted account leaves neither its phone, nor a hash of it, nor its name', async (t) => {
  const { manager, anonymous, addApartment, signIn, newPhone, context } = await startBuilding(t);
  const [apartment, phone] = [await addApartment(), newPhone()];
  const link = { clientId: randomUUID(), phone, kind: 'owner', name: 'Иванова' };
  await manager.post(`/apartments/${apartment.id}/residents`, link);
  const resident = await signIn(phone);
  await anonymous.refused('400 wrong_code', 'POST', '/auth/verify', { phone, code: '0' });
  await resident.delete('/me');
  await resident.refused('401 unauthorized', 'GET', '/me');

  const traces = [phone.slice(2), digest(phone), digest(`${apartment.id}:${phone}`)];
  const rowsOf = async (table) => JSON.stringify(await context().db.selectFrom(table).selectAll().execute());
  for (const { name } of await context().db.introspection.getTables()) {
    const rows = await rowsOf(name);
    assert.deepEqual(
      traces.filter((trace) => rows.includes(trace)),
      [],
      name,
    );
  }
  assert.ok(!(await rowsOf('residencies')).includes(link.name));
  assert.equal((await manager.post(`/apartments/${apartment.id}/residents`, link)).phone, '');
  const returned = await signIn(phone);
  assert.notEqual(returned.id, resident.id);
  assert.deepEqual((await returned.get('/me')).apartments, []);
});

test("a deleted account's phone is not left in the database's file either", async (t) => {
  const { addResident, restart, env } = await startBuilding(t);
  if (env.DATABASE_URL) return t.skip('PostgreSQL clears dead rows in its own time');
  const [leaving, staying] = [await addResident(), await addResident()];
  await restart();
  await leaving.delete('/me');
  await restart(async () => {
    const bytes = await readFile(sqliteFile(env.RAS_DATA_DIR));
    assert.deepEqual([bytes.includes(leaving.phone), bytes.includes(staying.phone)], [false, true]);
  });
});

test('a repeated form stores once, and an edit of what has moved on is refused', async (t) => {
  const { manager, addResident, addStaff } = await startBuilding(t);
  const added = { clientId: randomUUID(), number: '77' };
  const apartment = await manager.post('/apartments', added);
  assert.deepEqual(await manager.post('/apartments', added), apartment);

  const resident = await addResident(apartment);
  const [link] = (await manager.get(`/apartments/${apartment.id}`)).residents;
  const { phone } = await addStaff();
  const staff = (await manager.get('/staff')).items.find((person) => person.phone === phone);
  const edits = [
    ['PATCH', `/apartments/${apartment.id}`, apartment, { entrance: 1 }, { entrance: 2 }],
    ['PATCH', `/apartments/${apartment.id}/residents/${resident.id}`, link, { name: 'А' }, { name: 'Б' }],
    ['PATCH', '/settings', await manager.get('/settings'), { contactText: 'А' }, { contactText: 'Б' }],
    ['PUT', '/staff', staff, { phone, role: 'manager' }, { phone, role: 'resident' }],
  ];
  for (const [method, url, { version }, first, second] of edits) {
    const edit = { ...first, version, clientId: randomUUID() };
    const answers = [await manager.request(method, url, edit), await manager.request(method, url, edit)];
    assert.deepEqual(
      answers.map(({ status }) => status),
      [200, 200],
      url,
    );
    const refusal = await manager.refused('409 moved_on', method, url, { ...second, version });
    assert.equal(refusal.version, answers[0].body.version);
  }
});

test('a link made while the clock ran months ahead hides nothing once it is back', async (t) => {
  const { manager, addResident, link, newPhone, signIn, restart } = await startBuilding(t);
  const { apartment } = await addResident();
  const say = (text) =>
    manager.post('/messages', { clientId: randomUUID(), apartmentId: apartment.id, text });
  await say('Прежнему жильцу');
  const phone = newPhone();
  await restart(() => advanceClock(200 * DAY_MS));
  await link(apartment, phone);
  await restart(() => advanceClock(-199 * DAY_MS));
  await say('Новому жильцу');
  const { items } = await (await signIn(phone)).get(`/apartments/${apartment.id}/messages`);
  assert.deepEqual(
    items.map(({ text }) => text),
    ['Новому жильцу'],
  );
});

test('a clock that is slow moves no link', async (t) => {
  const { addResident, restart } = await startBuilding(t);
  advanceClock(3 * DAY_MS);
  const resident = await addResident();
  const { apartments } = await resident.get('/me');
  for (const days of [2, 300]) {
    await restart(() => advanceClock(-days * DAY_MS));
    assert.deepEqual((await resident.get('/me')).apartments, apartments);
  }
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

test("the emergency number, the zone's name and the app's address need no sign-in", async (t) => {
  const { anonymous, manager } = await startBuilding(t, { env: { RAS_PUBLIC_URL: 'https://dom.example' } });
  await manager.refused('422 invalid_emergency_phone', 'PATCH', '/settings', { emergencyPhone: 'дежурный' });
  for (const [typed, stored] of [
    ['8 (495) 123-45-67', '+74951234567'],
    ['112', '112'],
    [' ', ''],
  ]) {
    await manager.patch('/settings', { emergencyPhone: typed });
    assert.equal((await anonymous.get('/settings')).emergencyPhone, stored);
  }
  const { timeZoneName, appUrl } = await anonymous.get('/settings');
  assert.deepEqual([timeZoneName, appUrl], [{ ru: 'Москва', en: 'Moscow' }, 'https://dom.example/app/']);
});
