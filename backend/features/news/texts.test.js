import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ras/rules/durations';
import { startBuilding } from '../../testing/building.js';
import { advanceClock } from '../../testing/clock.js';
import { OUTAGE, URGENT, newsEvents, postAs, unreadOf, updateAs, urgentTexts } from '../../testing/news.js';

async function start(t, options) {
  const building = await startBuilding(t, options);
  return {
    ...building,
    inEntrance: async (entrance) => building.addResident(await building.addApartment({ entrance })),
    reachOf: ({ id }) => building.manager.get(`/news/${id}/reach`),
    texted: () => urgentTexts(building.inbox).map(({ phone }) => phone),
    async wait(minutes) {
      advanceClock(minutes * MINUTE_MS);
      await building.runJobs();
    },
  };
}

test('an update every 12 minutes delays no text, and whoever has seen the post is never forgotten', async (t) => {
  const { manager, inEntrance, reachOf, texted, wait } = await start(t);
  const [reader, skimmer, offline, silent] = [
    await inEntrance(1),
    await inEntrance(1),
    await inEntrance(1),
    await inEntrance(1),
  ];
  const post = await postAs(manager, 'Авария', { ...URGENT, ...OUTAGE });
  await reader.post(`/news/${post.id}/read`);
  await skimmer.post('/news/read-all');

  await wait(12);
  await updateAs(manager, post, { text: 'Копаем', notify: true });
  await offline.post(`/news/${post.id}/read`, { edition: post.edition });
  await wait(3);
  assert.deepEqual(texted(), [silent.phone]);

  for (let round = 0; round < 4; round++) {
    await updateAs(manager, post, { text: 'Копаем', notify: true });
    await wait(12);
  }
  const { readIn, latestReadIn, unread, texts } = await reachOf(post);
  assert.deepEqual([readIn, latestReadIn, unread.length, texts.dueAt], [3, 0, 1, null]);
  assert.deepEqual(texted(), [silent.phone]);
  assert.equal(await unreadOf(reader), 1);
});

test('an entrance added after the texts went is notified and texted, and nobody else hears again', async (t) => {
  const { manager, inEntrance, reachOf, texted, wait } = await start(t);
  const [reader, silent, added] = [await inEntrance(1), await inEntrance(1), await inEntrance(2)];
  const post = await postAs(manager, 'Авария', { ...URGENT, entrances: [1] });
  await reader.post('/news/read-all');
  await added.post('/news/read-all');
  await wait(15);
  const promised = await manager.get(`/news/audience?entrances=1&entrances=2&postId=${post.id}`);
  assert.deepEqual([promised.people, promised.peopleToText], [3, 1]);

  assert.equal(await unreadOf(reader), 0);
  await manager.patch(`/news/${post.id}`, { entrances: [1, 2] });
  assert.equal((await newsEvents(added)).at(-1).type, 'news.published');
  assert.equal((await newsEvents(silent)).at(-1).type, 'news.changed');
  assert.deepEqual(await Promise.all([reader, silent, added].map(unreadOf)), [0, 1, 1]);
  await wait(14);
  assert.deepEqual(texted(), [silent.phone]);
  await wait(1);
  assert.deepEqual(texted(), [silent.phone, added.phone]);
  assert.equal((await reachOf(post)).readIn, 1);
});

const failure = (fields) => Object.assign(new Error('gateway'), fields);

for (const [name, error, tries] of [
  ['surely did not go out is tried for an hour', { notSent: true }, 13],
  ['seemed to be refused is tried once more', { code: 'refused' }, 2],
  ['timed out is never tried again', { code: 'timeout' }, 1],
]) {
  test(`a failure shows after the first round, with the phone; a text that ${name}`, async (t) => {
    const { manager, inEntrance, reachOf, wait, context, inbox } = await start(t);
    const { phone } = await inEntrance(1);
    const post = await postAs(manager, 'Авария', URGENT);
    const sends = t.mock.method(context().sms, 'send');
    inbox.failure = failure(error);
    await wait(15);
    const { sent, failed, failedPhones, retryAt } = (await reachOf(post)).texts;
    assert.deepEqual([sent, failed, failedPhones, retryAt !== null], [0, 1, [phone], tries > 1]);

    for (let round = 0; round < 16; round++) {
      await manager.patch(`/news/${post.id}`, { notify: true });
      await wait(5);
    }
    assert.equal(sends.mock.callCount(), tries);
    assert.equal((await reachOf(post)).texts.retryAt, null);
  });
}

test('a retry goes out once the gateway is back, but not to someone who has read meanwhile', async (t) => {
  const { manager, inEntrance, reachOf, texted, wait, inbox } = await start(t);
  const [late, silent] = [await inEntrance(1), await inEntrance(1)];
  const post = await postAs(manager, 'Авария', URGENT);
  inbox.failure = failure({ notSent: true });
  await wait(15);
  inbox.failure = null;
  await late.post(`/news/${post.id}/read`);
  await wait(5);
  const { sent, failed } = (await reachOf(post)).texts;
  assert.deepEqual([texted(), sent, failed], [[silent.phone], 1, 0]);
});

test('the phones to call leave out whoever has read the post or moved out since their text failed', async (t) => {
  const { manager, inEntrance, unlink, reachOf, wait, inbox } = await start(t);
  const [reader, leaver, silent] = [await inEntrance(1), await inEntrance(1), await inEntrance(1)];
  const post = await postAs(manager, 'Авария', URGENT);
  inbox.failure = failure({ code: 'refused' });
  await wait(15);
  const toCall = async () => {
    const { failed, failedPhones, retryAt } = (await reachOf(post)).texts;
    return [failed, failedPhones, retryAt !== null];
  };

  await reader.post(`/news/${post.id}/read`);
  await unlink(leaver.apartment, leaver);
  assert.deepEqual(await toCall(), [1, [silent.phone], true]);
  await silent.post(`/news/${post.id}/read`);
  assert.deepEqual(await toCall(), [0, [], false]);
});

test('with the log sender, staff are told that texts are not set up, and none counts as sent', async (t) => {
  const { manager, inEntrance, reachOf, wait, restart, env } = await start(t);
  await inEntrance(1);
  await restart(() => (env.RAS_SMS = 'log'));
  const post = await postAs(manager, 'Авария', URGENT);
  await wait(15);
  assert.equal((await manager.get('/news/audience')).areTextsSetUp, false);
  const { isSetUp, sent, failed } = (await reachOf(post)).texts;
  assert.deepEqual([isSetUp, sent, failed], [false, 0, 0]);
});

test('to a newly linked resident a fresh urgent post is unread; once opened, it is read and not texted', async (t) => {
  const { manager, inEntrance, reachOf, texted, wait } = await start(t);
  const post = await postAs(manager, 'Авария', URGENT);
  await wait(5);
  const newcomer = await inEntrance(1);
  assert.equal((await newcomer.get(`/news/${post.id}`)).read, false);
  await newcomer.post(`/news/${post.id}/read`);
  await wait(10);
  assert.deepEqual([texted(), (await reachOf(post)).readIn], [[], 1]);
});

test('nobody is texted unasked, or about a post that is withdrawn, no longer urgent or over', async (t) => {
  const { manager, inEntrance, texted, wait } = await start(t);
  await inEntrance(1);
  await postAs(manager, 'unasked', { urgent: true });
  await manager.delete(`/news/${(await postAs(manager, 'withdrawn', URGENT)).id}`);
  await manager.patch(`/news/${(await postAs(manager, 'calm', URGENT)).id}`, { urgent: false });
  await updateAs(manager, await postAs(manager, 'over', { ...URGENT, ...OUTAGE }), { restored: true });
  await wait(60);
  assert.deepEqual(texted(), []);
});

test('after the clock ran months ahead, a new post is on top with its true time, unread, and texted', async (t) => {
  const { manager, addApartment, link, signIn, texted, wait } = await start(t);
  const resident = await signIn();
  const apartment = await addApartment();
  advanceClock(60 * DAY_MS);
  await link(apartment, resident.phone);
  await postAs(manager, 'ahead');
  await resident.post('/news/read-all');
  advanceClock(-60 * DAY_MS + HOUR_MS);
  await postAs(manager, 'now', URGENT);

  const first = await resident.get('/news?limit=1');
  const [{ title, read, publishedAt }] = first.items;
  assert.deepEqual([title, read, publishedAt.slice(0, 13)], ['now', false, '2027-01-20T10']);
  assert.equal((await resident.get(`/news?cursor=${first.next}`)).items[0].title, 'ahead');
  await wait(15);
  assert.deepEqual(texted(), [resident.phone]);
});
