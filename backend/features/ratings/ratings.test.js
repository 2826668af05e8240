import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@ras/rules/durations';
import { startBuilding } from '../../testing/building.js';
import { advanceClock, setClock } from '../../testing/clock.js';
import { addRequest, finishRequest } from '../../testing/requests.js';

test('only its author rates a request, once it is done, and once', async (t) => {
  const { manager, addResident } = await startBuilding(t);
  const author = await addResident();
  const spouse = await addResident(author.apartment);
  const request = await addRequest(author);
  const rating = { stars: 4, requestId: request.id };
  const onHome = async (person) =>
    (await person.get(`/apartments/${author.apartment.id}/requests?current=true`)).items;

  await author.refused('422 request_not_done', 'POST', '/ratings', rating);
  await finishRequest(manager, request);
  assert.deepEqual([(await onHome(author))[0].canRate, await onHome(spouse)], [true, []]);
  await spouse.refused('403 forbidden', 'POST', '/ratings', rating);
  await author.post('/ratings', rating);
  await author.refused('409 already_rated', 'POST', '/ratings', { ...rating, stars: 1 });
  assert.deepEqual(await onHome(author), []);
  await author.post('/ratings', { stars: 5 });
});

test('a general rating is taken once in 30 days, and the manager sees the summary', async (t) => {
  const { manager, addResident } = await startBuilding(t);
  const resident = await addResident();
  await resident.refused('400 malformed', 'POST', '/ratings', { stars: 6 });
  await resident.post('/ratings', { stars: 2, comment: 'Долго чинили лифт' });
  advanceClock(29 * DAY_MS);
  const { nextAt } = await resident.refused('409 rated_recently', 'POST', '/ratings', { stars: 5 });
  assert.equal(nextAt.slice(0, 10), '2027-02-19');
  advanceClock(DAY_MS);
  await resident.post('/ratings', { stars: 5 });

  const summary = await manager.get('/ratings/summary');
  assert.deepEqual(summary.all, { count: 2, average: 3.5, byStars: [0, 1, 0, 0, 1] });
  assert.deepEqual([summary.last30Days.average, summary.requests.average], [5, null]);
  assert.equal((await manager.get('/ratings')).items[1].comment, 'Долго чинили лифт');
});

test('nothing that a manager is given names who rated the association', async (t) => {
  const { manager, addResident } = await startBuilding(t);
  const resident = await addResident();
  const socket = await manager.socket();
  await resident.post('/ratings', { stars: 1, comment: 'Плохо' });
  const told = [
    await socket.next('ratings.changed'),
    await manager.get(`/events?after=${socket.ready.seq}`),
    await manager.get('/ratings'),
  ];
  assert.equal(told[2].items[0].comment, 'Плохо');
  assert.equal(JSON.stringify(told).includes(resident.id), false);
});

test('a rating stamped in the future neither blocks the next nor heads the list', async (t) => {
  const { manager, addResident } = await startBuilding(t);
  const resident = await addResident();
  setClock('2027-02-10T09:00:00Z');
  await resident.post('/ratings', { stars: 1 });
  setClock('2027-01-21T09:00:00Z');
  await resident.post('/ratings', { stars: 5 });
  assert.deepEqual(
    (await manager.get('/ratings')).items.map(({ stars }) => stars),
    [5, 1],
  );
});
