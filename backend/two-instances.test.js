import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@ras/rules/durations';
import { readConfig } from './platform/config.js';
import { createLog } from './platform/log.js';
import { startServer } from './server.js';
import { archivesIn } from './testing/backups.js';
import { startBuilding } from './testing/building.js';
import { say } from './testing/chat.js';
import { clientFor } from './testing/client.js';
import { advanceClock } from './testing/clock.js';
import { onPostgres, scratchData } from './testing/data.js';
import { STAND_IN, orderBody } from './testing/money.js';
import { feedTitles, postAs, unreadOf } from './testing/news.js';
import { uploadPhoto } from './testing/photos.js';
import { addSlot, requestBody } from './testing/requests.js';
import { clockAt, serve, startBuildingProcess } from './testing/server-process.js';

const options = { skip: !onPostgres && 'needs PostgreSQL' };
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** Two processes on one database and one photo folder. `there(person)` calls the second. */
async function startPair(t) {
  const building = await startBuildingProcess({ env: STAND_IN });
  const second = await serve({ ...building.env, PORT: '0' });
  t.after(() => second.stop().then(building.close));
  const there = (person) => ({ ...person, ...clientFor(second.url, person.token) });
  return { ...building, second, there };
}

test('instances that start together on an empty database both come up', options, async (t) => {
  const env = { ...(await scratchData(t)), ...clockAt('2027-01-20T09:00:00Z') };
  const servers = await times(3, () => serve(env));
  for (const { url, stop } of servers) {
    assert.equal((await clientFor(url).get('/settings')).meterWindowStart, 15);
    assert.equal((await stop()).code, 0);
  }
});

test('two processes behave as one', options, async (t) => {
  const { manager, there, second, ...building } = await startPair(t);

  await t.test('events of both reach sockets on both, once each and in one order', async () => {
    const resident = await building.addResident();
    const sockets = [await resident.socket(), await there(resident).socket()];
    await times(20, (index) => postAs(index % 2 ? manager : there(manager), `Post ${index}`));
    await say(there(resident), { apartmentId: resident.apartment.id, text: 'Last' });

    const [first, other] = await times(2, async (index) => {
      await sockets[index].next('message');
      return sockets[index].frames
        .filter(({ type }) => type === 'news.published')
        .map(({ data }) => data.title);
    });
    assert.equal(first.length, 20);
    assert.equal(new Set(first).size, 20);
    assert.deepEqual(other, first);
  });

  await t.test("a change through one shows in the other's very next answer", async () => {
    const resident = await building.addResident();
    const far = there(resident);
    const { id } = await postAs(manager, 'Before');
    assert.deepEqual([(await feedTitles(far))[0], await unreadOf(far)], ['Before', 1]);

    await manager.patch(`/news/${id}`, { title: 'After' });
    assert.equal((await feedTitles(far))[0], 'After');
    await resident.post(`/news/${id}/read`);
    assert.equal(await unreadOf(far), 0);
    await manager.delete(`/news/${id}`);
    await far.refused('404 not_found', 'GET', `/news/${id}`);
    await manager.patch('/settings', { contactText: 'New line' });
    assert.equal((await far.get('/settings')).contactText, 'New line');
  });

  await t.test("unlinking, a lost role and signing out cut the other's API, photos and sockets", async () => {
    const resident = await building.addResident();
    const neighbour = await building.addResident(resident.apartment);
    const dispatcher = await building.addStaff();
    const far = there(resident);
    const socket = await far.socket();
    const apartmentId = resident.apartment.id;
    const photoKey = await uploadPhoto(neighbour);
    await say(neighbour, { apartmentId, text: 'Seen', photoKey });
    await far.get(`/media/${photoKey}`);
    await there(dispatcher).get('/apartments');

    await building.unlink(resident.apartment, resident);
    await far.refused('404 not_found', 'GET', `/media/${photoKey}`);
    await far.refused('403 not_linked', 'GET', '/news');
    await say(neighbour, { apartmentId, text: 'Unseen' });
    await manager.put('/staff', { phone: dispatcher.phone, role: 'resident' });
    await there(dispatcher).refused('403 forbidden', 'GET', '/apartments');

    await resident.post('/auth/sign-out');
    await far.refused('401 unauthorized', 'GET', '/me');
    assert.equal(await socket.closed, 4401);
    assert.ok(!JSON.stringify(socket.frames).includes('Unseen'));
  });

  await t.test('a code asked of both at once is sent once, and works on either', async () => {
    const phone = building.newPhone();
    const callers = [building.anonymous, there({})];
    const answers = await times(2, (index) => callers[index].request('POST', '/auth/code', { phone }));
    const sender = answers.findIndex(({ status }) => status === 200);
    assert.equal(answers[1 - sender].status, 429);
    const code = await [building, second][sender].codeFor(phone);
    assert.equal((await callers[1 - sender].post('/auth/verify', { phone, code })).user.phone, phone);
  });

  await t.test('a repeat is stored once, and a slot is booked once, across both', async () => {
    const residents = await times(10, () => building.addResident());
    const slot = await addSlot(manager, '2027-01-22T09:00:00.000Z');
    const bookings = await times(10, (index) => {
      const resident = index % 2 ? residents[index] : there(residents[index]);
      return resident.request('POST', '/requests', requestBody(resident, { slotId: slot.id }));
    });
    assert.deepEqual(bookings.map(({ status }) => status).sort(), [200, ...Array(9).fill(409)]);

    const [resident] = residents;
    const fields = { type: 'cold_water', serial: '1', lastValue: '120.500', lastAt: '2026-12-20' };
    const meter = await manager.post(`/apartments/${resident.apartment.id}/meters`, fields);
    const reading = { clientId: randomUUID(), value: '125.000' };
    await times(6, (index) =>
      (index % 2 ? resident : there(resident)).post(`/meters/${meter.id}/readings`, reading),
    );
    assert.equal((await resident.get(`/meters/${meter.id}/readings`)).items.length, 1);
  });
});

test(
  'when both run their jobs at once, each text, cancellation and backup happens once',
  options,
  async (t) => {
    const { manager, inbox, env, ...building } = await startBuilding(t, { env: STAND_IN });
    const logged = [];
    const noting = (log) => Object.assign(log, { info: (_fields, message) => logged.push(message) });
    noting(building.context().log);
    const second = await startServer(readConfig({ ...env, PORT: '0' }), noting(createLog('error')));
    const runBoth = () => Promise.all([building.runJobs(), second.runJobs()]);

    try {
      const residents = await times(45, () => building.addResident());
      const item = await manager.post('/catalog', { title: 'Мытьё окон', priceKop: 150_000 });
      const order = await residents[0].post('/orders', orderBody(residents[0], item));
      await postAs(manager, 'Нет воды', { urgent: true, textUnread: true });
      const { seq } = await residents[0].get('/events');
      inbox.texts = [];

      advanceClock(16 * MINUTE_MS);
      await runBoth();
      advanceClock(DAY_MS);
      await runBoth();
      await runBoth();

      const phonesOf = (people) => people.map(({ phone }) => phone).sort();
      assert.deepEqual(phonesOf(inbox.texts), phonesOf(residents));
      assert.equal((await residents[0].get(`/orders/${order.id}`)).status, 'cancelled');
      const { items: events } = await residents[0].get(`/events?after=${seq}`);
      assert.equal(events.filter(({ type }) => type === 'request.changed').length, 1);
      assert.equal((await archivesIn(readConfig(env).backupDir)).length, 2);
      assert.equal(logged.filter((message) => message === 'made a backup').length, 2);
    } finally {
      await second.stop();
    }
  },
);
