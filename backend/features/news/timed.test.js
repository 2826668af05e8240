import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@ras/rules/durations';
import { readConfig } from '../../platform/config.js';
import { createLog } from '../../platform/log.js';
import { startServer } from '../../server.js';
import { startBuilding } from '../../testing/building.js';
import { clientFor } from '../../testing/client.js';
import { advanceClock } from '../../testing/clock.js';
import { feedTitles, newsEvents, postAs, unreadOf } from '../../testing/news.js';
import { uploadPhoto } from '../../testing/photos.js';

const URGENT = { urgent: true, textUnread: true };
const OUTAGE = {
  kind: 'outage',
  service: 'hot_water',
  startsAt: '2027-01-20T09:00:00.000Z',
  endsAt: '2027-01-20T15:00:00.000Z',
};

const urgentTexts = (inbox) => inbox.texts.filter(({ text }) => text.includes('срочно'));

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
  assert.deepEqual(
    urgentTexts(inbox).map(({ phone }) => phone),
    [silent.phone, reader.phone],
  );
  const { sent, failed } = (await manager.get(`/news/${id}/reach`)).texts;
  assert.deepEqual({ sent, failed }, { sent: 2, failed: 0 });
});

test('nobody is texted unasked, or about a post that is withdrawn, no longer urgent or over', async (t) => {
  const { manager, addResident, inbox, runJobs } = await startBuilding(t);
  await addResident();
  await postAs(manager, 'unasked', { urgent: true });
  await manager.delete(`/news/${(await postAs(manager, 'withdrawn', URGENT)).id}`);
  await manager.patch(`/news/${(await postAs(manager, 'calm', URGENT)).id}`, { urgent: false });
  const { id } = await postAs(manager, 'over', { ...URGENT, ...OUTAGE });
  await manager.post(`/news/${id}/updates`, { clientId: randomUUID(), restored: true });

  advanceClock(HOUR_MS);
  await runJobs();
  assert.deepEqual(urgentTexts(inbox), []);
});

for (const [name, notSent, expected] of [
  ['surely did not go out is tried again five minutes later', true, { sent: 1, failed: 0 }],
  ['may have gone out is never tried again', false, { sent: 0, failed: 1 }],
]) {
  test(`a text that ${name}`, async (t) => {
    const { manager, addResident, inbox, runJobs } = await startBuilding(t);
    await addResident();
    const { id } = await postAs(manager, 'a', URGENT);
    inbox.failure = Object.assign(new Error('gateway down'), { notSent });
    advanceClock(15 * MINUTE_MS);
    await runJobs();

    inbox.failure = null;
    for (let round = 0; round < 2; round++) {
      advanceClock(5 * MINUTE_MS);
      await runJobs();
    }
    assert.equal(urgentTexts(inbox).length, expected.sent);
    const { sent, failed } = (await manager.get(`/news/${id}/reach`)).texts;
    assert.deepEqual({ sent, failed }, { ...expected });
  });
}

test('an outage takes updates: a new end, then restored', async (t) => {
  const { manager, addResident } = await startBuilding(t);
  const resident = await addResident();
  const { id } = await postAs(manager, 'Вода', OUTAGE);
  await resident.post(`/news/${id}/read`);
  const path = `/news/${id}/updates`;
  const extension = { clientId: randomUUID(), endsAt: '2027-01-20T20:00:00+03:00', notify: true };
  await manager.post(path, extension);
  await manager.post(path, extension);
  await manager.post(path, { clientId: randomUUID(), restored: true, text: 'Задвижку заменили' });

  const [post] = (await resident.get('/news?q=задвижку')).items;
  assert.deepEqual([post.endsAt, post.read, post.updates.length], ['2027-01-20T17:00:00.000Z', false, 2]);
  assert.notEqual(post.restoredAt, null);

  const clientId = randomUUID();
  await manager.refused('422 empty_update', 'POST', path, { clientId });
  await manager.refused('422 invalid_post', 'POST', path, { clientId, endsAt: '2027-01-20T08:00:00Z' });
  const notice = await postAs(manager, 'notice');
  await manager.refused('409 not_an_outage', 'POST', `/news/${notice.id}/updates`, { clientId, text: 'a' });
});
