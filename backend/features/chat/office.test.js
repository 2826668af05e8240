import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAILY_ALLOWANCE } from '@ras/rules/allowance';
import { startBuilding } from '../../testing/building.js';
import { refusedToSay, say, textsAt } from '../../testing/chat.js';
import { fileForm } from '../../testing/client.js';
import { setClock } from '../../testing/clock.js';
import { plainImage, uploadPhoto } from '../../testing/photos.js';

const message = (fields) => ({ clientId: randomUUID(), text: 'Здравствуйте', ...fields });
const statusesOf = async (count, call) =>
  (await Promise.all(Array.from({ length: count }, call))).map(({ status }) => status).sort();
const times = (count, status) => Array(count).fill(status);

test('a message sent by route and again by socket is stored and delivered once', async (t) => {
  const { addResident, manager } = await startBuilding(t);
  const resident = await addResident();
  const socket = await manager.socket();
  const body = message({ apartmentId: resident.apartment.id });
  const first = await resident.post('/messages', body);
  assert.deepEqual([await resident.post('/messages', body), await say(resident, body)], [first, first]);
  assert.equal((await socket.next('message')).data.id, first.id);
  assert.deepEqual(await textsAt(manager, `/apartments/${resident.apartment.id}/messages`), [body.text]);
});

test("an unlinked phone's messages stop at the day's allowance, until the next day or its link", async (t) => {
  const { signIn, addApartment, link } = await startBuilding(t);
  const stranger = await signIn();
  const limit = DAILY_ALLOWANCE.messages;
  const first = message();
  await stranger.post('/messages', first);
  await stranger.refused('422 empty_message', 'POST', '/messages', message({ text: ' ' }));
  const flood = (count) => statusesOf(count, () => stranger.request('POST', '/messages', message()));
  assert.deepEqual(await flood(limit + 4), [...times(limit - 1, 200), ...times(5, 429)]);
  assert.equal((await refusedToSay('429 daily_allowance', stranger, message())).limit, limit);
  await stranger.post('/messages', first);

  setClock('2027-01-25T09:00:00Z');
  assert.deepEqual(await flood(limit + 1), [...times(limit, 200), 429]);
  // The clock was ahead, and is put right.
  setClock('2027-01-21T09:00:00Z');
  assert.deepEqual(await flood(limit + 1), [...times(limit, 200), 429]);
  await link(await addApartment(), stranger.phone);
  await stranger.post('/messages', message());
});

test("an unlinked phone's photos stop at the day's allowance, and a refused file costs none", async (t) => {
  const stranger = await (await startBuilding(t)).signIn();
  assert.equal((await stranger.request('POST', '/media', fileForm('not a photo'))).status, 415);
  const photo = await plainImage().jpeg().toBuffer();
  assert.deepEqual(
    await statusesOf(DAILY_ALLOWANCE.photos + 2, () => stranger.request('POST', '/media', fileForm(photo))),
    [...times(DAILY_ALLOWANCE.photos, 200), 429, 429],
  );
});

test('a manager blocks a stranger, deletes the thread and unblocks, but never a resident', async (t) => {
  const { signIn, addResident, manager } = await startBuilding(t);
  const [stranger, resident] = [await signIn(), await addResident()];
  const photoKey = await uploadPhoto(stranger);
  await stranger.post('/messages', message({ photoKey }));
  const path = `/users/${stranger.id}`;

  assert.equal((await manager.put(`${path}/blocked`, { blocked: true })).blocked, true);
  await stranger.refused('403 phone_blocked', 'POST', '/messages', message());
  await stranger.refused('403 phone_blocked', 'POST', '/media', fileForm('a photo'));
  await manager.delete(`${path}/messages`);
  assert.deepEqual([(await manager.get('/inbox')).items, await textsAt(stranger, '/me/messages')], [[], []]);
  await manager.refused('404 not_found', 'GET', `/media/${photoKey}`);
  assert.deepEqual((await manager.get('/blocked-users')).items, [{ id: stranger.id, phone: stranger.phone }]);

  await manager.put(`${path}/blocked`, { blocked: false });
  await stranger.post('/messages', message());
  for (const { id } of [resident, manager]) {
    await manager.refused('409 phone_linked', 'PUT', `/users/${id}/blocked`, { blocked: true });
    await manager.refused('409 phone_linked', 'DELETE', `/users/${id}/messages`);
  }
});

test('staff close a thread that needs no answer, unless a newer message has come', async (t) => {
  const { addResident, addStaff } = await startBuilding(t);
  const [resident, dispatcher] = [await addResident(), await addStaff()];
  const write = (text) => resident.post('/messages', message({ apartmentId: resident.apartment.id, text }));
  const state = async () => {
    const [{ unanswered, unread }] = (await dispatcher.get('/inbox')).items;
    return [
      unanswered,
      unread,
      (await dispatcher.get(`/apartments/${resident.apartment.id}/messages`)).unanswered,
    ];
  };
  const [seen, newer] = [await write('Спасибо'), await write('И вам')];
  await dispatcher.refused('409 newer_message', 'POST', `/messages/${seen.id}/close`);
  assert.deepEqual(await state(), [true, 2, true]);
  await dispatcher.post(`/messages/${newer.id}/close`);
  assert.deepEqual(await state(), [false, 0, false]);
  await write('Ещё вопрос');
  assert.deepEqual(await state(), [true, 1, true]);
});

test("deleting the account ends neither a stranger's block nor the day's count, but a link does", async (t) => {
  const { signIn, addApartment, link, manager, runJobs } = await startBuilding(t);
  const [pest, talker] = [await signIn(), await signIn()];
  const comeBack = (person) => person.delete('/me').then(() => signIn(person.phone));
  await manager.put(`/users/${pest.id}/blocked`, { blocked: true });
  await statusesOf(DAILY_ALLOWANCE.messages, () => talker.request('POST', '/messages', message()));
  await (await comeBack(talker)).refused('429 daily_allowance', 'POST', '/messages', message());

  await (await comeBack(pest)).delete('/me');
  setClock('2027-04-01T09:00:00Z');
  await runJobs();
  const back = await signIn(pest.phone);
  await back.refused('403 phone_blocked', 'POST', '/messages', message());
  assert.deepEqual((await manager.get('/blocked-users')).items, [{ id: back.id, phone: pest.phone }]);
  await (await signIn()).post('/messages', message());

  await link(await addApartment(), pest.phone);
  assert.deepEqual((await manager.get('/blocked-users')).items, []);
  await (await comeBack(back)).post('/messages', message());
});

test('what is kept of a blocked phone fits thousands of numbers, and goes after 90 days', async (t) => {
  const { signIn, manager, runJobs, context } = await startBuilding(t);
  const kept = () => context().db.selectFrom('carriedLimits').selectAll().execute();
  const [pest, passer] = [await signIn(), await signIn()];
  await manager.put(`/users/${pest.id}/blocked`, { blocked: true });
  await pest.delete('/me');
  await passer.delete('/me');
  const [{ mark, limits }, ...others] = await kept();
  assert.deepEqual([mark < 2 ** 16, JSON.parse(limits), others], [true, { blocked: true, counts: [] }, []]);
  setClock('2027-04-21T09:00:00Z');
  await runJobs();
  assert.deepEqual(await kept(), []);
});
