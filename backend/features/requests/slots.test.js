import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBuilding } from '../../testing/building.js';
import { addRequest, addSlot } from '../../testing/requests.js';

const seriesOf = (dates, times, categories = ['plumbing']) => ({
  dates,
  times: times.map((span) => ({ from: span.slice(0, 5), until: span.slice(6) })),
  categories,
  capacity: 2,
});

test("a series is made in the building's zone, without past slots, and a repeat adds nothing", async (t) => {
  const { manager } = await startBuilding(t);
  const series = seriesOf(['2027-01-20', '2027-01-21'], ['09:00-11:00', '16:00-18:00']);
  assert.deepEqual(await manager.post('/slots/series', series), { created: 3, skipped: 1, overlapping: 0 });
  assert.deepEqual(await manager.post('/slots/series', series), { created: 0, skipped: 4, overlapping: 3 });
  assert.deepEqual(
    (await manager.get('/slots')).items.map((slot) => slot.start),
    ['2027-01-20T13:00:00.000Z', '2027-01-21T06:00:00.000Z', '2027-01-21T13:00:00.000Z'],
  );
});

test('a series skips times that overlap a slot of the same trade, its own included', async (t) => {
  const { manager } = await startBuilding(t);
  const add = (...rest) => manager.post('/slots/series', seriesOf(['2027-01-21'], ...rest));
  await add(['09:00-11:00']);
  assert.deepEqual(await add(['09:00-12:00', '11:00-14:00', '13:00-15:00']), {
    created: 1,
    skipped: 2,
    overlapping: 2,
  });
  assert.equal((await add(['09:00-12:00'], ['electrical'])).created, 1);
  assert.deepEqual(await add([]), { created: 0, skipped: 0, overlapping: 0 });
});

test('a slot names the requests that hold it, and its places change to no fewer than those', async (t) => {
  const { manager, addResident } = await startBuilding(t);
  const resident = await addResident();
  const { id, version } = await addSlot(manager, '2027-01-21T07:00:00Z', { capacity: 3 });
  const requests = [];
  while (requests.length < 3) requests.push(await addRequest(resident, { slotId: id }));
  await resident.post(`/requests/${requests[1].id}/status`, { status: 'cancelled' });
  const path = `/slots/${id}`;
  assert.deepEqual(
    (await manager.get(path)).requests.map(({ number, phone }) => [number, phone]),
    [1, 3].map((number) => [number, resident.phone]),
  );

  assert.equal((await manager.refused('409 places_booked', 'PATCH', path, { capacity: 1 })).booked, 2);
  await manager.patch(path, { capacity: 2, version });
  assert.deepEqual((await resident.get('/slots')).items, []);
  await manager.refused('409 moved_on', 'PATCH', path, { capacity: 5, version });
});
