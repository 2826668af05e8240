import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@ras/rules/durations';
import { startBuilding } from '../../testing/building.js';
import { advanceClock } from '../../testing/clock.js';
import { feedTitles, newsEvents, postAs, unreadOf } from '../../testing/news.js';

test('read marks are per user: receive 3, read them, receive 1, and the count is 1', async (t) => {
  const { manager, addResident } = await startBuilding(t);
  const reader = await addResident();
  const flatmate = await addResident(reader.apartment);
  for (const title of ['a', 'b', 'c']) {
    const { id } = await postAs(manager, title);
    assert.equal((await reader.post(`/news/${id}/read`)).read, true);
    await reader.post(`/news/${id}/read`);
  }
  const { id, edition } = await postAs(manager, 'd');

  assert.equal(await unreadOf(reader), 1);
  assert.deepEqual(await reader.get('/news/unread'), { editions: { [id]: edition } });
  assert.deepEqual(await feedTitles(reader, '?unread=true'), ['d']);
  assert.deepEqual(
    (await reader.get('/news')).items.map(({ read }) => read),
    [false, true, true, true],
  );
  assert.equal((await newsEvents(reader)).filter(({ type }) => type === 'news.read').length, 3);
  assert.equal(await unreadOf(flatmate), 4);
  assert.equal(await unreadOf(manager), 0);
});

test('posts from before the first link count as read unless pinned', async (t) => {
  const { manager, addResident, addApartment, link } = await startBuilding(t);
  await postAs(manager, 'old');
  await postAs(manager, 'old and pinned', { pinned: true });
  advanceClock(HOUR_MS);
  const resident = await addResident();
  await postAs(manager, 'new');
  advanceClock(HOUR_MS);
  await link(await addApartment(), resident.phone);

  assert.deepEqual(await feedTitles(resident, '?unread=true'), ['old and pinned', 'new']);
});

test('an edit, a pin and an unpin keep read marks and notify nobody', async (t) => {
  const { manager, addResident } = await startBuilding(t);
  const resident = await addResident();
  const { id, publishedAt } = await postAs(manager, 'a');
  await resident.post(`/news/${id}/read`);

  assert.equal((await manager.patch(`/news/${id}`, { pinned: true })).editedAt, null);
  await manager.patch(`/news/${id}`, { pinned: false });
  await manager.patch(`/news/${id}`, { title: 'b' });

  const post = await resident.get(`/news/${id}`);
  assert.deepEqual([post.read, post.publishedAt, post.editedAt !== null], [true, publishedAt, true]);
  const types = (await newsEvents(resident)).map(({ type }) => type);
  assert.deepEqual(types, ['news.published', 'news.read', 'news.changed', 'news.changed', 'news.changed']);
});

test('notifying again makes a post unread, and a late mark for the old text leaves it so', async (t) => {
  const { manager, addResident } = await startBuilding(t);
  const resident = await addResident();
  const { id, edition } = await postAs(manager, 'a');
  await resident.post('/news/read-all');
  const renewed = await manager.patch(`/news/${id}`, { body: 'Новый срок', notify: true });

  assert.equal((await newsEvents(resident)).at(-1).type, 'news.renewed');
  assert.equal((await resident.post(`/news/${id}/read`, { edition })).read, false);
  assert.equal((await resident.post(`/news/${id}/read`, { edition: renewed.edition })).read, true);
});

test('"mark all read" that arrives late, twice or from the future covers only what was there', async (t) => {
  const { manager, addResident } = await startBuilding(t);
  const resident = await addResident();
  const first = await postAs(manager, 'a');
  const seen = await postAs(manager, 'b');
  await postAs(manager, 'c');

  await resident.post('/news/read-all', { upTo: seen.edition });
  await resident.post('/news/read-all', { upTo: first.edition });
  assert.deepEqual(await feedTitles(resident, '?unread=true'), ['c']);

  await resident.post('/news/read-all', { upTo: Number.MAX_SAFE_INTEGER });
  await postAs(manager, 'd');
  assert.deepEqual(await feedTitles(resident, '?unread=true'), ['d']);
});

test('reach counts apartments, and lists those where nobody has read', async (t) => {
  const { manager, addResident, addApartment, link } = await startBuilding(t);
  const reader = await addResident(await addApartment({ entrance: 1 }));
  await addResident(reader.apartment);
  const silent = await addResident(await addApartment({ entrance: 1 }));
  const empty = await addApartment({ entrance: 1 });
  await link(await addApartment({ entrance: 2 }), reader.phone);

  const counts = ({ apartments, linkedApartments, people }) => [apartments, linkedApartments, people];
  assert.deepEqual(counts(await manager.get('/news/audience?entrances=1')), [3, 2, 3]);
  assert.deepEqual(counts(await manager.get('/news/audience')), [4, 3, 3]);

  const { id } = await postAs(manager, 'a', { entrances: [1] });
  await reader.post(`/news/${id}/read`);
  const reach = await manager.get(`/news/${id}/reach`);
  assert.deepEqual([reach.readIn, reach.apartments], [1, 3]);
  assert.deepEqual(
    reach.unread.map(({ number, phones, hasApp }) => [number, phones, hasApp]),
    [
      [silent.apartment.number, [silent.phone], true],
      [empty.number, [], false],
    ],
  );

  await silent.post('/news/read-all');
  assert.deepEqual((await manager.get('/news/managed')).items[0].reach, { apartments: 3, readIn: 2 });
});
