import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@ras/rules/durations';
import { readConfig } from '../../platform/config.js';
import { createLog } from '../../platform/log.js';
import { startServer } from '../../server.js';
import { startBuilding } from '../../testing/building.js';
import { clientFor } from '../../testing/client.js';
import { advanceClock } from '../../testing/clock.js';
import { URGENT, feedTitles, newsEvents, postAs, unreadOf, urgentTexts } from '../../testing/news.js';
import { uploadPhoto } from '../../testing/photos.js';

async function withSecondInstance({ env }, work) {
  const second = await startServer(readConfig({ ...env, PORT: '0' }), createLog('error'));
  await work(second).finally(() => second.stop());
}

test('a scheduled post is hidden until its time, then goes out once across restarts and instances', async (t) => {
  const building = await startBuilding(t);
  const { manager, addResident, restart, runJobs } = building;
  const resident = await addResident();
  const imageKey = await uploadPhoto(manager);
  const { id } = await postAs(manager, 'later', { publishAt: '2027-01-20T10:00:00Z', imageKey });
  const cancelled = await postAs(manager, 'never', { publishAt: '2027-01-20T10:00:00Z' });
  await manager.delete(`/news/${cancelled.id}`);
  await postAs(manager, 'now');

  await restart();
  assert.deepEqual(await feedTitles(resident), ['now']);
  assert.deepEqual(await feedTitles(manager, '/managed'), ['later', 'now']);
  await resident.refused('404 not_found', 'GET', `/news/${id}`);
  await resident.refused('404 not_found', 'GET', `/media/${imageKey}`);

  await withSecondInstance(building, async (second) => {
    advanceClock(HOUR_MS);
    await Promise.all([runJobs(), second.runJobs()]);
  });
  await restart();
  assert.deepEqual(await feedTitles(resident), ['later', 'now']);
  assert.deepEqual(
    (await newsEvents(resident)).map(({ data }) => data.title),
    ['now', 'later'],
  );
  await manager.refused('409 already_published', 'PATCH', `/news/${id}`, {
    publishAt: '2027-02-01T00:00:00Z',
  });
});

test('an edit, a read, a withdrawal and a revoked link show at once on another instance', async (t) => {
  const building = await startBuilding(t);
  const { manager, addResident, unlink } = building;
  const resident = await addResident();
  const { id } = await postAs(manager, 'a');

  await withSecondInstance(building, async (second) => {
    const there = clientFor(second.url, resident.token);
    assert.equal(await unreadOf(there), 1);
    await manager.patch(`/news/${id}`, { title: 'b' });
    assert.deepEqual(await feedTitles(there, '?q=b'), ['b']);
    await resident.post(`/news/${id}/read`);
    assert.equal(await unreadOf(there), 0);
    await manager.delete(`/news/${id}`);
    assert.deepEqual(await feedTitles(there), []);
    await unlink(resident.apartment, resident);
    await there.refused('403 not_linked', 'GET', '/news');
  });
});

test('after 15 minutes those who have not read get one line, once, whatever happens next', async (t) => {
  const building = await startBuilding(t);
  const { manager, addResident, addApartment, link, inbox, runJobs, restart } = building;
  const reader = await addResident(await addApartment({ entrance: 1 }));
  const silent = await addResident(await addApartment({ entrance: 1 }));
  await link(await addApartment({ entrance: 1 }), silent.phone);
  await addResident(await addApartment({ entrance: 2 }));
  const { id } = await postAs(manager, 'Прорыв\nтрубы', { ...URGENT, entrances: [1] });
  await reader.post(`/news/${id}/read`);

  advanceClock(14 * MINUTE_MS);
  await runJobs();
  assert.deepEqual(urgentTexts(inbox), []);

  await withSecondInstance(building, async (second) => {
    advanceClock(MINUTE_MS);
    await Promise.all([runJobs(), second.runJobs()]);
  });
  await restart();
  assert.deepEqual(urgentTexts(inbox), [{ phone: silent.phone, text: 'ТСЖ, срочно: Прорыв трубы' }]);

  await manager.patch(`/news/${id}`, { notify: true });
  await restart(() => advanceClock(HOUR_MS));
  assert.equal(urgentTexts(inbox).length, 1);
  assert.equal((await manager.get(`/news/${id}/reach`)).texts.sent, 1);
});
