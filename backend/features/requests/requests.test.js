import assert from 'node:assert/strict';
import { test } from 'node:test';
import { REQUEST_STATUSES } from '@ras/rules/requests';
import { startBuilding } from '../../testing/building.js';
import { advanceClock, setClock } from '../../testing/clock.js';
import { uploadPhoto } from '../../testing/photos.js';
import { addRequest, addSlot, finishRequest, requestBody } from '../../testing/requests.js';

const TOMORROW = '2027-01-21T07:00:00Z';
const bookings = async (staff) =>
  (await staff.get('/slots/week?from=2027-01-18')).items.map((slot) => slot.booked);
const statusPath = (request) => `/requests/${request.id}/status`;

test('of 20 racers for a slot of 1, one wins; cancelling twice frees it once', async (t) => {
  const { manager, addResident } = await startBuilding(t);
  const slotId = (await addSlot(manager, TOMORROW)).id;
  const racers = await Promise.all(Array.from({ length: 20 }, () => addResident()));
  const answers = await Promise.all(
    racers.map((racer) => racer.request('POST', '/requests', requestBody(racer, { slotId }))),
  );
  const won = answers.findIndex(({ status }) => status === 200);
  assert.equal(
    answers.filter(({ status, body }) => status === 409 && body.error.code === 'slot_full').length,
    19,
  );
  assert.deepEqual((await racers[0].get('/slots')).items, []);

  const cancel = () => racers[won].request('POST', statusPath(answers[won].body), { status: 'cancelled' });
  assert.deepEqual((await Promise.all([cancel(), cancel()])).map(({ status }) => status).sort(), [200, 409]);
  assert.deepEqual(await bookings(manager), [0]);
});

test('a repeated clientId books once, and a refused one can be sent again with another slot', async (t) => {
  const { manager, addResident } = await startBuilding(t);
  const resident = await addResident();
  const tooSoon = await addSlot(manager, '2027-01-20T11:00:00Z');
  const electrical = await addSlot(manager, '2027-01-20T15:00:00Z', { category: 'electrical' });
  const free = await addSlot(manager, TOMORROW, { capacity: 2 });
  const body = requestBody(resident);
  await resident.refused('422 slot_too_soon', 'POST', '/requests', { ...body, slotId: tooSoon.id });
  await resident.refused('422 slot_other_category', 'POST', '/requests', { ...body, slotId: electrical.id });
  const first = await resident.post('/requests', { ...body, slotId: free.id });
  assert.deepEqual(await resident.post('/requests', { ...body, slotId: free.id }), first);
  assert.deepEqual(await bookings(manager), [0, 0, 1]);
});

test('only the allowed moves are made, and each is stored with who and when', async (t) => {
  const { addStaff, addResident } = await startBuilding(t);
  const [dispatcher, resident] = [await addStaff(), await addResident()];
  const request = await addRequest(resident);
  await resident.refused('403 forbidden', 'POST', statusPath(request), { status: 'scheduled' });
  for (const allowed of [['scheduled', 'cancelled'], ['in_progress', 'cancelled'], ['done'], []]) {
    for (const status of REQUEST_STATUSES.filter((each) => !allowed.includes(each))) {
      await dispatcher.refused('409 move_not_allowed', 'POST', statusPath(request), { status });
    }
    if (allowed[0]) await dispatcher.post(statusPath(request), { status: allowed[0] });
  }
  const { history } = await resident.get(`/requests/${request.id}`);
  assert.deepEqual(
    history.map(({ status, userId, at, phone }) => [status, userId, at.slice(0, 10), phone]),
    ['new', 'scheduled', 'in_progress', 'done'].map((status, index) => [
      status,
      index ? dispatcher.id : resident.id,
      '2027-01-20',
      undefined,
    ]),
  );
});

test('a resident cancels only before a confirmed visit starts; staff still can', async (t) => {
  const { manager, addResident } = await startBuilding(t);
  const resident = await addResident();
  const request = await addRequest(resident, { slotId: (await addSlot(manager, TOMORROW)).id });
  await manager.post(statusPath(request), { status: 'scheduled' });
  setClock(TOMORROW);
  await resident.refused('409 visit_started', 'POST', statusPath(request), { status: 'cancelled' });
  assert.equal((await manager.post(statusPath(request), { status: 'cancelled' })).status, 'cancelled');
});

test('rescheduling swaps slots, or changes nothing when the new one is full', async (t) => {
  const { manager, addResident } = await startBuilding(t);
  const resident = await addResident();
  const slots = [];
  for (const day of [21, 22, 23]) slots.push(await addSlot(manager, `2027-01-${day}T07:00:00Z`));
  const path = `/requests/${(await addRequest(resident, { slotId: slots[0].id })).id}/slot`;
  await addRequest(resident, { slotId: slots[1].id });
  await manager.refused('409 slot_full', 'PUT', path, { slotId: slots[1].id });
  assert.deepEqual(await bookings(manager), [1, 1, 0]);
  assert.equal((await manager.put(path, { slotId: slots[2].id })).slot.start, slots[2].start);
  assert.deepEqual(await bookings(manager), [0, 1, 1]);
  await manager.refused('409 slot_booked', 'DELETE', `/slots/${slots[2].id}`);
  await manager.delete(`/slots/${slots[0].id}`);
  assert.deepEqual(await bookings(manager), [1, 1]);
});

test("a new tenant sees nothing of the earlier one's request, and the earlier one loses it", async (t) => {
  const { manager, addResident, unlink } = await startBuilding(t);
  const earlier = await addResident();
  const key = await uploadPhoto(earlier);
  const request = await addRequest(earlier, { photoKeys: [key] });
  await manager.get(`/media/${key}`);
  await unlink(earlier.apartment, earlier);
  advanceClock(1000);
  const tenant = await addResident(earlier.apartment);
  await finishRequest(manager, request);

  assert.deepEqual((await tenant.get(`/apartments/${tenant.apartment.id}/requests`)).items, []);
  await tenant.refused('404 not_found', 'GET', `/requests/${request.id}`);
  await earlier.refused('403 not_linked', 'GET', `/requests/${request.id}`);
  await tenant.refused('404 unknown_photo', 'POST', '/requests', requestBody(tenant, { photoKeys: [key] }));
  for (const person of [earlier, tenant]) {
    await person.refused('404 not_found', 'GET', `/media/${key}`);
    assert.ok(!(await person.get('/events?after=0')).items.some(({ type }) => type === 'request.changed'));
  }
});

test('the board pages through one status, longest waiting first, with the count of each', async (t) => {
  const { manager, addResident } = await startBuilding(t);
  const resident = await addResident();
  const ids = [];
  for (let made = 0; made < 4; made++) {
    ids.push((await addRequest(resident)).id);
    advanceClock(1000);
  }
  await finishRequest(manager, { id: ids.shift() });
  const first = await manager.get('/requests?status=new&limit=2');
  const second = await manager.get(`/requests?status=new&limit=2&cursor=${first.next}`);
  assert.deepEqual([[...first.items, ...second.items].map(({ id }) => id), second.next], [ids, null]);
  assert.deepEqual(first.counts, { new: 3, scheduled: 0, in_progress: 0, done: 1, cancelled: 0 });
});

test('the event of a cancellation says who made it', async (t) => {
  const { manager, addResident } = await startBuilding(t);
  const resident = await addResident();
  for (const person of [resident, manager]) {
    await person.post(`/requests/${(await addRequest(resident)).id}/status`, { status: 'cancelled' });
  }
  const moves = (await manager.get('/events?after=0')).items.filter(({ data }) => data?.kind === 'moved');
  assert.deepEqual(
    moves.map(({ data }) => data.actor),
    ['resident', 'staff'],
  );
});
