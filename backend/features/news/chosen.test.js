import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE_MS } from '@ras/rules/durations';
import { startBuilding } from '../../testing/building.js';
import { advanceClock } from '../../testing/clock.js';
import {
  URGENT,
  feedTitles,
  newsEvents,
  postAs,
  unreadOf,
  uploadPdf,
  urgentTexts,
} from '../../testing/news.js';

test('a post for chosen apartments does not exist for the others, and its readers are not told who else gets it', async (t) => {
  const { manager, addResident, inbox, runJobs } = await startBuilding(t);
  const [first, outsider, third] = [await addResident(), await addResident(), await addResident()];
  const key = await uploadPdf(manager);
  const apartmentIds = [first.apartment.id, third.apartment.id];
  const post = await postAs(manager, 'Стояк', { ...URGENT, apartmentIds, fileKeys: [key] });
  assert.deepEqual([post.apartmentIds, post.apartmentList], [apartmentIds, '1, 3']);

  const seen = [await first.get('/news'), await first.get(`/news/${post.id}`), await newsEvents(first)];
  assert.deepEqual([seen[1].isForChosen, seen[2].length], [true, 1]);
  assert.ok(!JSON.stringify(seen).includes(third.apartment.id));
  await first.get(`/media/${key}`);

  assert.deepEqual(
    [await feedTitles(outsider, '?q=стояк'), await unreadOf(outsider), await newsEvents(outsider)],
    [[], 0, []],
  );
  for (const path of [`/news/${post.id}`, `/media/${key}`])
    await outsider.refused('404 not_found', 'GET', path);
  advanceClock(15 * MINUTE_MS);
  await runJobs();
  assert.deepEqual(
    urgentTexts(inbox)
      .map(({ phone }) => phone)
      .sort(),
    [first.phone, third.phone],
  );

  await manager.patch(`/news/${post.id}`, { apartmentList: '1-2' });
  const lastEvents = await Promise.all(
    [first, outsider, third].map(async (one) => (await newsEvents(one)).at(-1).type),
  );
  assert.deepEqual(lastEvents, ['news.changed', 'news.published', 'news.withdrawn']);
  await third.refused('404 not_found', 'GET', `/media/${key}`);
  assert.equal((await manager.patch(`/news/${post.id}`, { apartmentIds: null })).isForChosen, false);
});

test('typed apartments are counted, and a slip or an empty choice never becomes a post', async (t) => {
  const { manager, addResident, addApartment, link, newPhone } = await startBuilding(t);
  await addResident();
  await link(await addApartment(), newPhone());
  await addApartment();
  const audience = await manager.get(`/news/audience?apartmentList=${encodeURIComponent('1–3, 40')}`);
  const { apartments, linkedApartments, apartmentsWithApp, unknown } = audience;
  assert.deepEqual([apartments, linkedApartments, apartmentsWithApp, unknown], [3, 2, 1, ['40']]);
  assert.equal((await manager.get('/news/audience?apartmentList=40')).apartments, 0);

  const refused = (expected, fields) =>
    manager.refused(expected, 'POST', '/news', { clientId: randomUUID(), title: 'a', body: 'b', ...fields });
  assert.equal((await refused('422 unknown_apartments', { apartmentList: '1, 40' })).list, '40');
  await refused('422 unknown_apartments', { apartmentIds: [randomUUID()] });
  await refused('422 no_apartments', { apartmentIds: [] });
  await refused('422 no_apartments', { apartmentList: ' , ' });
});
