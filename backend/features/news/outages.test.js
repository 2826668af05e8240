import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@ras/rules/durations';
import { outageState, standingUpdates } from '@ras/rules/news';
import { startBuilding } from '../../testing/building.js';
import { advanceClock } from '../../testing/clock.js';
import { OUTAGE, URGENT, feedTitles, newsEvents, postAs, updateAs, urgentTexts } from '../../testing/news.js';

const moscow = (time, day = 20) => new Date(`2027-01-${day}T${time}:00+03:00`).toISOString();
const stateOf = (post) => outageState(post, Date.now());

test('an outage takes updates: a new end, then restored', async (t) => {
  const { manager, addResident } = await startBuilding(t);
  const resident = await addResident();
  const outage = await postAs(manager, 'Вода', OUTAGE);
  await resident.post(`/news/${outage.id}/read`);
  const extension = { clientId: randomUUID(), endsAt: '2027-01-20T20:00:00+03:00', notify: true };
  await updateAs(manager, outage, extension);
  await updateAs(manager, outage, extension);
  await updateAs(manager, outage, { restored: true, text: 'Задвижку заменили' });

  const [post] = (await resident.get('/news?q=задвижка')).items;
  assert.deepEqual(
    [post.endsAt, post.read, post.updates.length, stateOf(post)],
    [moscow('20:00'), false, 2, 'restored'],
  );

  const path = `/news/${outage.id}/updates`;
  await manager.refused('422 empty_update', 'POST', path, { restored: true });
  await manager.refused('422 invalid_post', 'POST', path, { endsAt: '2027-01-20T08:00:00Z' });
  const notice = await postAs(manager, 'notice');
  await manager.refused('409 not_an_outage', 'POST', `/news/${notice.id}/updates`, { text: 'a' });
});

test('a comment or a typo fix leaves an outage restored; "off again" or a move to tomorrow does not', async (t) => {
  const { manager } = await startBuilding(t);
  const post = await postAs(manager, 'Вода', OUTAGE);
  const edit = (fields) => manager.patch(`/news/${post.id}`, fields);
  const { restoredAt } = await updateAs(manager, post, { restored: true });
  const commented = await updateAs(manager, post, {
    text: 'Слейте воду',
    endsAt: OUTAGE.endsAt,
    restored: false,
  });
  assert.equal(commented.restoredAt, restoredAt);
  assert.equal((await edit({ title: 'Воды нет', startsAt: moscow('11:00') })).restoredAt, restoredAt);

  assert.equal(stateOf(await updateAs(manager, post, { offAgain: true })), 'running');
  await updateAs(manager, post, { restored: true });
  const moved = await edit({ startsAt: moscow('09:00', 21), endsAt: moscow('18:00', 21) });
  assert.equal(stateOf(moved), 'near');
  assert.deepEqual(standingUpdates(moved), [{ ...commented.updates[1], endsAt: null }]);
});

test('extended to 18:00, then edited to 21:00: the event, the post, the pin and the text all say 21:00', async (t) => {
  const { manager, addResident, inbox, runJobs } = await startBuilding(t);
  const resident = await addResident();
  const post = await postAs(manager, 'Вода', { ...OUTAGE, ...URGENT, pinned: true, endsAt: moscow('15:00') });
  await updateAs(manager, post, { endsAt: moscow('18:00'), notify: true });
  await manager.patch(`/news/${post.id}`, { endsAt: moscow('21:00'), notify: true });
  advanceClock(15 * MINUTE_MS);
  await runJobs();

  const { data } = (await newsEvents(resident)).at(-1);
  assert.deepEqual(
    [data.endsAt, data.pinnedUntil, standingUpdates(data)],
    [moscow('21:00'), moscow('21:00'), []],
  );
  assert.match(urgentTexts(inbox)[0].text, /до 21:00/);
});

test('an outage that would be over when it goes out is refused, but an old one can still be corrected', async (t) => {
  const { manager } = await startBuilding(t);
  const { id } = await postAs(manager, 'Вода', OUTAGE);
  const lastYear = { startsAt: '2026-01-20T09:00:00Z', endsAt: '2026-01-20T15:00:00Z' };
  const fields = { clientId: randomUUID(), title: 'a', body: 'b', ...OUTAGE };
  for (const call of [
    ['POST', '/news', { ...fields, ...lastYear }],
    ['POST', '/news', { ...fields, publishAt: moscow('19:00') }],
    ['PATCH', `/news/${id}`, lastYear],
  ]) {
    assert.equal((await manager.refused('422 invalid_post', ...call)).problem, 'over');
  }
  advanceClock(24 * HOUR_MS);
  await manager.patch(`/news/${id}`, { title: 'Воду отключали', endsAt: OUTAGE.endsAt });
  await updateAs(manager, { id }, { text: 'Перерасчёт будет в феврале' });
});

test('the pin of a meeting or an outage ends with it, unless told otherwise', async (t) => {
  const { manager } = await startBuilding(t);
  const meeting = { kind: 'meeting', startsAt: moscow('19:00', 30), pinned: true };
  assert.equal((await postAs(manager, 'meeting', meeting)).pinnedUntil, moscow('22:00', 30));
  const forever = await postAs(manager, 'forever', { ...OUTAGE, pinned: true, pinnedUntil: null });
  const outage = await postAs(manager, 'outage', { ...OUTAGE, pinned: true });
  assert.equal(outage.pinnedUntil, OUTAGE.endsAt);
  for (const post of [forever, outage]) await updateAs(manager, post, { restored: true });
  assert.deepEqual(await feedTitles(manager), ['forever', 'meeting', 'outage']);
});

test('an edit or an update from an older version is refused, and a repeat gets its first answer', async (t) => {
  const { manager, runJobs } = await startBuilding(t);
  const { id, version } = await postAs(manager, 'Вода', OUTAGE);
  const edit = { clientId: randomUUID(), version, endsAt: moscow('20:00'), notify: true };
  const first = await manager.patch(`/news/${id}`, edit);
  assert.deepEqual(await manager.patch(`/news/${id}`, edit), first);
  await manager.refused('409 moved_on', 'PATCH', `/news/${id}`, { version, endsAt: moscow('19:00') });
  await manager.refused('409 moved_on', 'POST', `/news/${id}/updates`, { version, restored: true });

  const planned = await postAs(manager, 'Позже', { publishAt: moscow('13:00') });
  advanceClock(HOUR_MS);
  await runJobs();
  await manager.refused('409 moved_on', 'PATCH', `/news/${planned.id}`, {
    version: planned.version,
    publishAt: moscow('16:00'),
  });
});
