import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startBuilding } from '../../testing/building.js';
import { say } from '../../testing/chat.js';
import { setClock } from '../../testing/clock.js';
import { uploadPhoto } from '../../testing/photos.js';
import { addRequest, addSlot, finishRequest, requestBody } from '../../testing/requests.js';

const TOMORROW = '2027-01-21T07:00:00Z';
const statusPath = (request) => `/requests/${request.id}/status`;
const numbersAt = async (staff, path) => (await staff.get(path)).items.map(({ number }) => number);

test('staff open a request for an apartment, whose residents see it and rate it', async (t) => {
  const { addStaff, addResident } = await startBuilding(t);
  const [dispatcher, resident] = [await addStaff(), await addResident()];
  const opened = await dispatcher.post('/requests', requestBody(resident, { emergency: true }));
  assert.deepEqual([opened.phone, opened.residentPhones], [null, [resident.phone]]);

  const seen = await resident.get(`/requests/${opened.id}`);
  assert.deepEqual(
    [seen.number, seen.byStaff, seen.emergency, seen.history[0].actor],
    [1, true, true, 'staff'],
  );
  assert.equal(JSON.stringify(seen).includes('+7'), false);

  await finishRequest(dispatcher, opened);
  const rating = { stars: 5, requestId: opened.id };
  await dispatcher.refused('403 forbidden', 'POST', '/ratings', rating);
  const [onHome] = (await resident.get(`/apartments/${resident.apartment.id}/requests?current=true`)).items;
  assert.equal(onHome.canRate, true);
  await resident.post('/ratings', rating);
});

test("a request from a chat message takes that message's photo, and only staff may ask so", async (t) => {
  const { manager, addResident } = await startBuilding(t);
  const resident = await addResident();
  const photoKey = await uploadPhoto(resident);
  const messageId = (await say(resident, { apartmentId: resident.apartment.id, photoKey })).id;
  for (const field of [{ messageId }, { emergency: true }, { asStaff: true }]) {
    await resident.refused('403 forbidden', 'POST', '/requests', requestBody(resident, field));
  }
  const own = await Promise.all([1, 2, 3].map(() => uploadPhoto(manager)));
  await manager.refused(
    '400 malformed',
    'POST',
    '/requests',
    requestBody(resident, { messageId, photoKeys: own }),
  );
  await manager.refused(
    '404 not_found',
    'POST',
    '/requests',
    requestBody(resident, { messageId: randomUUID() }),
  );

  const request = await manager.post('/requests', requestBody(resident, { messageId, photoKeys: [own[0]] }));
  assert.deepEqual(request.photoKeys, [photoKey, own[0]]);
  for (const key of request.photoKeys) await resident.get(`/media/${key}`);
});

test('numbers count up whatever the clock does, an emergency comes first, and a number finds it', async (t) => {
  const { manager, addResident } = await startBuilding(t);
  const [resident, neighbour] = [await addResident(), await addResident()];
  setClock('2027-01-25T09:00:00Z');
  await addRequest(neighbour);
  setClock('2027-01-21T09:00:00Z');
  await addRequest(resident);
  const third = await addRequest(resident);
  assert.deepEqual(await numbersAt(manager, '/requests'), [1, 2, 3]);

  await manager.put(`/requests/${third.id}/emergency`, { emergency: true });
  const first = await manager.get('/requests?limit=1');
  assert.deepEqual(
    [first.items[0].number, await numbersAt(manager, `/requests?cursor=${first.next}`)],
    [3, [1, 2]],
  );

  await finishRequest(manager, third);
  assert.deepEqual(await numbersAt(manager, '/requests?q=№ 3'), [3]);
  assert.deepEqual(await numbersAt(manager, `/requests?q=${neighbour.apartment.number}`), [2, 1]);
  assert.deepEqual(await numbersAt(manager, '/requests?q=99999999999999'), []);
});

test('an unconfirmed request whose time passes is missed: it needs a new time, or can be cancelled', async (t) => {
  const { manager, addResident } = await startBuilding(t);
  const resident = await addResident();
  const slotId = (await addSlot(manager, TOMORROW, { capacity: 2 })).id;
  const [kept, dropped] = [await addRequest(resident, { slotId }), await addRequest(resident, { slotId })];
  assert.equal(kept.missed, false);
  setClock(TOMORROW);

  for (const side of [resident, manager]) assert.equal((await side.get(`/requests/${kept.id}`)).missed, true);
  await manager.refused('409 visit_missed', 'POST', statusPath(kept), { status: 'scheduled' });
  assert.equal((await resident.post(statusPath(dropped), { status: 'cancelled' })).missed, false);

  await manager.put(`/requests/${kept.id}/slot`, {
    slotId: (await addSlot(manager, '2027-01-22T07:00:00Z')).id,
  });
  assert.equal((await manager.post(statusPath(kept), { status: 'scheduled' })).status, 'scheduled');
});

test('a move is refused when its request has changed since it was seen, and a repeat moves once', async (t) => {
  const { manager, addResident } = await startBuilding(t);
  const seen = await addRequest(await addResident());
  const slotId = (await addSlot(manager, TOMORROW)).id;
  const { version } = await manager.put(`/requests/${seen.id}/slot`, { slotId, version: seen.version });
  await manager.refused('409 moved_on', 'POST', statusPath(seen), {
    status: 'scheduled',
    version: seen.version,
  });
  await manager.refused('409 moved_on', 'PUT', `/requests/${seen.id}/slot`, {
    slotId: null,
    version: seen.version,
  });

  const move = { status: 'scheduled', version, clientId: randomUUID() };
  assert.deepEqual(await manager.post(statusPath(seen), move), await manager.post(statusPath(seen), move));
  assert.equal((await manager.get(`/requests/${seen.id}`)).history.length, 3);
});

test('staff see that an author has gone, and no remembered answer keeps the phone', async (t) => {
  const { manager, addResident, context } = await startBuilding(t);
  const resident = await addResident();
  const [open, done] = [await addRequest(resident), await addRequest(resident)];
  await finishRequest(manager, done);
  const moved = await manager.post(statusPath(open), { status: 'scheduled', clientId: randomUUID() });
  assert.deepEqual([moved.phone, moved.authorGone], [resident.phone, false]);
  assert.deepEqual(await resident.get('/me/open-requests'), { numbers: [open.number] });

  await resident.delete('/me');
  const [left] = (await manager.get('/requests?status=scheduled')).items;
  assert.deepEqual([left.phone, left.authorGone], [null, true]);
  const receipts = await context().db.selectFrom('receipts').selectAll().execute();
  assert.equal(JSON.stringify(receipts).includes(resident.phone), false);
});
