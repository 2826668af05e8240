import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR_MS } from '@ras/rules/durations';
import fc from 'fast-check';
import { startBuilding } from '../../testing/building.js';
import { advanceClock, setClock } from '../../testing/clock.js';
import { feedTitles, newsEvents, postAs, titlesOf, unreadOf } from '../../testing/news.js';
import { uploadPhoto } from '../../testing/photos.js';

test('pinned posts come first, and each group is newest first', async (t) => {
  const { manager, addResident } = await startBuilding(t);
  const resident = await addResident();
  for (const [title, pinned] of [
    ['a', true],
    ['b', false],
    ['c', true],
    ['d', false],
  ]) {
    await postAs(manager, title, { pinned });
  }
  const feed = await resident.get('/news');
  assert.deepEqual(titlesOf(feed), ['c', 'a', 'd', 'b']);
  assert.deepEqual(feed.items[0], await resident.get(`/news/${feed.items[0].id}`));
  assert.equal(feed.next, null);
});

test('a pin ends at its instant, before any job has run, and the job then tells the apps once', async (t) => {
  const { manager, addResident, runJobs } = await startBuilding(t);
  const resident = await addResident();
  const { id } = await postAs(manager, 'pin', { pinned: true, pinnedUntil: '2027-01-20T18:00:00+03:00' });
  await postAs(manager, 'newer');
  setClock('2027-01-20T14:59:00Z');
  assert.deepEqual(await feedTitles(resident), ['pin', 'newer']);

  setClock('2027-01-20T15:00:00Z');
  const { items } = await resident.get('/news');
  assert.deepEqual(
    items.map(({ title, pinned }) => [title, pinned]),
    [
      ['newer', false],
      ['pin', false],
    ],
  );
  await runJobs();
  await runJobs();
  assert.equal((await newsEvents(resident)).filter(({ type }) => type === 'news.changed').length, 1);

  await manager.patch(`/news/${id}`, { pinned: true });
  assert.deepEqual(await feedTitles(resident), ['pin', 'newer']);
});

test('paging neither repeats nor skips, whatever is published, pinned or unpinned between pages', async (t) => {
  const { manager, addResident } = await startBuilding(t);
  const resident = await addResident();
  const ids = [];
  for (let n = 0; n < 9; n++) ids.push((await postAs(manager, `old ${n}`, { pinned: n % 2 === 0 })).id);

  const change = fc.record({
    index: fc.nat(8),
    action: fc.constantFrom('pin', 'unpin', 'brief pin', 'wait', 'publish'),
  });
  async function apply({ index, action }) {
    if (action === 'wait') return advanceClock(2 * HOUR_MS);
    if (action === 'publish') return ids.push((await postAs(manager, 'new', { pinned: index < 2 })).id);
    const pinnedUntil = action === 'brief pin' ? new Date(Date.now() + HOUR_MS).toISOString() : null;
    return manager.patch(`/news/${ids[index]}`, { pinned: action !== 'unpin', pinnedUntil });
  }

  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 4 }),
      fc.array(change, { minLength: 6 }),
      async (limit, changes) => {
        const existing = [...ids];
        const pending = [...changes];
        const seen = [];
        let cursor = '';
        do {
          const page = await resident.get(`/news?limit=${limit}&cursor=${cursor}`);
          seen.push(...page.items.map(({ id }) => id));
          for (const next of pending.splice(0, 2)) await apply(next);
          cursor = page.next;
        } while (cursor);
        assert.equal(new Set(seen).size, seen.length);
        assert.deepEqual(
          existing.filter((id) => !seen.includes(id)),
          [],
        );
      },
    ),
    { seed: 3, numRuns: 15 },
  );
  await resident.refused('400 malformed', 'GET', '/news?cursor=nonsense');
});

test('search ignores case and ё, and takes markup and wildcards as text', async (t) => {
  const { manager, addResident } = await startBuilding(t);
  const resident = await addResident();
  await postAs(manager, 'Новогодняя ЁЛКА', { body: 'Ждём всех\nво дворе' });
  const markup = await postAs(manager, 'Скидка 5%', { body: '<b>Только</b> "сегодня" \\', kind: 'meeting' });
  const search = (q) => feedTitles(resident, `?q=${encodeURIComponent(q)}`);

  assert.deepEqual(await search('елка'), ['Новогодняя ЁЛКА']);
  assert.deepEqual(await search(' ДВОРЕ  ждем '), ['Новогодняя ЁЛКА']);
  for (const q of ['%', '<b>', '\\']) assert.deepEqual(await search(q), ['Скидка 5%']);
  for (const q of ['_', '.*']) assert.deepEqual(await search(q), []);
  assert.deepEqual(await feedTitles(resident, '?kind=meeting'), ['Скидка 5%']);
  assert.equal((await resident.get('/news')).items[0].body, markup.body);
});

test('a post for some entrances does not exist for other residents, and two apartments get it once', async (t) => {
  const { manager, addResident, addApartment, link } = await startBuilding(t);
  const outsider = await addResident(await addApartment({ entrance: 1 }));
  const owner = await addResident(await addApartment({ entrance: 2 }));
  await link(await addApartment({ entrance: 3 }), owner.phone);
  const imageKey = await uploadPhoto(manager);
  const { id } = await postAs(manager, 'Лифт', { entrances: [2, 3], imageKey });

  assert.deepEqual(await feedTitles(owner), ['Лифт']);
  assert.equal(await unreadOf(owner), 1);
  assert.equal((await newsEvents(owner)).length, 1);
  assert.equal((await owner.request('GET', `/media/${imageKey}`)).status, 200);

  assert.deepEqual(await feedTitles(outsider), []);
  assert.deepEqual(await feedTitles(outsider, '?q=лифт'), []);
  assert.equal(await unreadOf(outsider), 0);
  await outsider.refused('404 not_found', 'GET', `/news/${id}`);
  await outsider.refused('404 not_found', 'POST', `/news/${id}/read`);
  await outsider.refused('404 not_found', 'GET', `/media/${imageKey}`);
  await manager.delete(`/news/${id}`);
  assert.deepEqual(await newsEvents(outsider), []);
});

test('taking an entrance off a post withdraws it there alone', async (t) => {
  const { manager, addResident, addApartment } = await startBuilding(t);
  const dropped = await addResident(await addApartment({ entrance: 1 }));
  const kept = await addResident(await addApartment({ entrance: 2 }));
  const { id } = await postAs(manager, 'Лифт');
  await manager.patch(`/news/${id}`, { entrances: [2] });

  assert.deepEqual(
    (await newsEvents(dropped)).map(({ type, data }) => [type, data]),
    [['news.withdrawn', { id }]],
  );
  assert.deepEqual(
    (await newsEvents(kept)).map(({ type }) => type),
    ['news.published', 'news.changed'],
  );
});

test('a catch-up never replays withdrawn or outdated text, nor posts from before a link', async (t) => {
  const { manager, addResident } = await startBuilding(t);
  await postAs(manager, 'before the link');
  advanceClock(HOUR_MS);
  const resident = await addResident();
  const typo = await postAs(manager, 'опечтака');
  const mistake = await postAs(manager, 'ошибка');
  await manager.patch(`/news/${typo.id}`, { title: 'опечатка' });
  await manager.delete(`/news/${mistake.id}`);

  assert.deepEqual(
    (await newsEvents(resident)).map(({ type, data }) => [type, data.title]),
    [
      ['news.published', 'опечатка'],
      ['news.changed', 'опечатка'],
      ['news.withdrawn', undefined],
    ],
  );
});

test('a post reaches an open socket, and a repeated clientId publishes nothing new', async (t) => {
  const { manager, addResident } = await startBuilding(t);
  const resident = await addResident();
  const socket = await resident.socket();
  const clientId = randomUUID();
  const [first, repeat] = await Promise.all([1, 2].map(() => postAs(manager, 'Вода', { clientId })));

  assert.deepEqual(repeat, first);
  assert.equal((await socket.next('news.published')).data.body, first.body);
  assert.deepEqual(await feedTitles(resident), ['Вода']);
});

test('only members read, only managers write, and bad input names its cause', async (t) => {
  const { manager, addResident, addStaff, signIn } = await startBuilding(t);
  const valid = { clientId: randomUUID(), title: 'a', body: 'b' };
  const resident = await addResident();
  const stranger = await signIn();
  const { id } = await postAs(manager, 'a');

  await stranger.refused('403 not_linked', 'GET', '/news');
  assert.equal(await unreadOf(stranger), 0);
  assert.deepEqual(await newsEvents(stranger), []);
  for (const person of [resident, await addStaff()]) {
    await person.refused('403 forbidden', 'POST', '/news', valid);
    await person.refused('403 forbidden', 'PATCH', `/news/${id}`, { title: 'x' });
    await person.refused('403 forbidden', 'DELETE', `/news/${id}`);
    await person.refused('403 forbidden', 'GET', `/news/${id}/reach`);
  }

  const refused = (expected, fields) => manager.refused(expected, 'POST', '/news', { ...valid, ...fields });
  assert.equal((await refused('400 too_long', { title: 'я'.repeat(201) })).limit, 200);
  assert.equal((await refused('400 too_long', { body: 'я'.repeat(10_001) })).limit, 10_000);
  await refused('400 malformed', { title: ' ' });
  await refused('404 unknown_photo', { imageKey: await uploadPhoto(resident) });
  assert.equal((await refused('422 invalid_post', { kind: 'outage' })).field, 'service');
  assert.equal((await refused('422 invalid_post', { textUnread: true })).problem, 'not_urgent');
  assert.deepEqual(await feedTitles(resident), ['a']);
});
