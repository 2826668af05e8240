import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE_MS } from '@ras/rules/durations';
import { archivesIn } from '../testing/backups.js';
import { startBuilding } from '../testing/building.js';
import { say, textsAt } from '../testing/chat.js';
import { advanceClock, setClock } from '../testing/clock.js';
import { meterMaker } from '../testing/meters.js';
import { STAND_IN, issueBill, orderBody } from '../testing/money.js';
import { feedTitles, postAs, unreadOf } from '../testing/news.js';
import { uploadPhoto } from '../testing/photos.js';
import { troublesOf } from '../testing/status.js';
import { TRIAL } from './support/sizes.js';

// Further than a session lasts, and inside the meter window.
const AHEAD = '2028-03-20T09:00:00Z';
const RIGHT_AGAIN = '2027-01-20T10:00:00Z';

const chatOf = ({ apartment }) => `/apartments/${apartment.id}/messages`;
const write = (person, { apartment }, text) => say(person, { apartmentId: apartment.id, text });

async function beforeTheJump(building) {
  const { manager } = building;
  const resident = await building.addResident();
  const item = await manager.post('/catalog', { title: 'Замена крана', priceKop: 200_000 });
  await write(resident, resident, 'Before');
  const made = {
    resident,
    sleeper: await building.addResident(),
    meter: await meterMaker(manager, resident)(),
    photoKey: await uploadPhoto(resident),
    order: await resident.post('/orders', orderBody(resident, item)),
    bill: await issueBill(building, resident.apartment),
    pinned: await postAs(manager, 'Pinned', { pinned: true, pinnedUntil: '2027-02-01T00:00:00.000Z' }),
    cursor: (await resident.get('/events?after=0')).items[0].seq,
  };
  await building.runJobs();
  return made;
}

/** People go on using the app, since nothing tells them that the clock is wrong. */
async function duringTheJump(building, { resident, meter, bill }) {
  const { manager, anonymous } = building;
  const newcomer = await building.addResident();
  const [waiting, locked] = [building.newPhone(), building.newPhone()];
  for (const phone of [waiting, locked]) await anonymous.post('/auth/code', { phone });
  for (let tries = 0; tries < 5; tries++)
    await anonymous.request('POST', '/auth/verify', { phone: locked, code: '000000' });
  await meter.send('122');
  await write(manager, resident, 'During');
  const post = await postAs(manager, 'During');
  await resident.post(`/news/${post.id}/read`);
  await resident.post('/ratings', { clientId: randomUUID(), stars: 5 });
  await resident.post('/payments', { billId: bill.id });
  return { newcomer, waiting, locked };
}

test('one start with the clock over a year ahead', TRIAL, async (t) => {
  const building = await startBuilding(t, {
    env: { ...STAND_IN, RAS_CLOCK_GUARD: 'on', RAS_BACKUPS_KEPT: '1' },
  });
  const { manager } = building;
  const backups = () => archivesIn(building.context().config.backupDir);
  const before = await beforeTheJump(building);
  const { resident, meter } = before;
  await building.restart(() => setClock(AHEAD));
  await building.runJobs();
  await t.test('signs nobody out meanwhile', () => resident.get('/me'));
  const { newcomer, waiting, locked } = await duringTheJump(building, before);
  await building.restart(() => setClock(RIGHT_AGAIN));

  await t.test('purges nothing', async () => {
    await before.sleeper.get('/me');
    await resident.get(`/media/${before.photoKey}`);
    assert.equal((await resident.get(`/events?after=${before.cursor}`)).reset, false);
    assert.equal((await resident.get(`/orders/${before.order.id}`)).status, 'awaiting_payment');
    assert.equal((await resident.get(`/news/${before.pinned.id}`)).pinned, true);
    assert.ok((await backups()).includes('nightly-2027-01-20.tar.gz'));
  });

  await t.test('leaves no phone without a code', async () => {
    for (const phone of [newcomer.phone, waiting, locked]) await building.signIn(phone);
  });

  await t.test("leaves this month's reading open", async () => {
    const reading = await meter.send('123');
    assert.deepEqual([reading.status, reading.period], ['accepted', '2027-01-01']);
    assert.equal((await meter.readings())[0].value, '123.000');
    assert.equal((await meter.listed()).lastValue, '123.000');
  });

  await t.test('leaves later messages in order, and dated rightly', async () => {
    const { sentAt } = await write(manager, resident, 'After');
    assert.match(sentAt, /^2027-01-20/);
    assert.deepEqual(await textsAt(resident, chatOf(resident)), ['After', 'During', 'Before']);
  });

  await t.test('hides nothing from someone who was linked meanwhile', async () => {
    const socket = await newcomer.socket();
    await write(manager, newcomer, 'Welcome');
    assert.deepEqual(await textsAt(newcomer, chatOf(newcomer)), ['Welcome']);
    assert.equal((await socket.next('message')).data.text, 'Welcome');
    socket.close();
  });

  await t.test('leaves later posts first, unread and dated rightly', async () => {
    const unread = [await unreadOf(resident), await unreadOf(newcomer)];
    await postAs(manager, 'After');
    assert.deepEqual(
      (await feedTitles(resident)).filter((title) => title !== 'Pinned'),
      ['After', 'During'],
    );
    assert.deepEqual(
      [await unreadOf(resident), await unreadOf(newcomer)],
      unread.map((count) => count + 1),
    );
    for (const { title, publishedAt } of (await resident.get('/news')).items)
      assert.match(publishedAt, /^2027-01-20/, title);
  });

  await t.test('leaves a bill payable', async () => {
    advanceClock(20 * MINUTE_MS);
    await resident.post('/payments', { billId: before.bill.id });
  });

  await t.test('leaves backups going, and the one from the future goes first', async () => {
    setClock('2027-01-22T09:00:00Z');
    assert.deepEqual(await troublesOf(manager), ['backup_old']);
    await building.runJobs();
    assert.deepEqual(await backups(), ['nightly-2027-01-22.tar.gz']);
  });

  await t.test('holds back a rating no longer than usual', async () => {
    setClock('2027-02-21T09:00:00Z');
    await resident.post('/ratings', { clientId: randomUUID(), stars: 4 });
  });
});
