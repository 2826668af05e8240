import { DAY_MS } from '@ras/rules/durations';
import { launch, pass, signIn } from '@/testing/app';
import { storedBytes } from '@/testing/doubles/async-storage';
import { phone, runBackgroundTasks, setAppState } from '@/testing/phone';
import { cachedPosts, features, serveSample } from '@/testing/sample-feature';
import { emitEvent, server } from '@/testing/server';

let app;
let me;
let sample;

beforeEach(async () => {
  jest.useFakeTimers();
  sample = serveSample();
  sample.publish('first');
  app = await launch({ features });
  me = await signIn(app);
  server.requests.length = 0;
});

const cyrillic = (bytes) => 'ж'.repeat(bytes / 2);
const keep = (name, priority, data) =>
  app.putCached({ queryKey: [name], ...app.keptOffline(priority) }, data);
const keptNames = () => app.queryClient.getQueriesData({}).map(([[name]]) => name);

async function restart() {
  app = await launch({ features });
  await pass();
}

test('a refetch fails, the app restarts twice and a month passes: the data is there before any request', async () => {
  server.routes['GET /posts'] = () => Promise.reject({ status: 500 });
  sample.publish('second');
  await pass(10_000);
  server.online = false;
  await restart();
  jest.setSystemTime(Date.now() + 31 * DAY_MS);
  app = await launch({ features });
  expect(cachedPosts(app)).toEqual(['first']);
  await pass();
  expect(app.useConnection.getState()).toEqual({
    online: false,
    isOutdated: false,
    updatedAt: expect.any(Number),
  });
});

test('a resume or a restart with nothing new makes no request', async () => {
  setAppState('background');
  await pass();
  expect(server.sockets.size).toBe(0);
  setAppState('active');
  await pass();
  await restart();
  expect([server.requests, server.sockets.size]).toEqual([[], 1]);
});

test('a burst of events costs one refetch', async () => {
  for (let post = 0; post < 50; post += 1) sample.publish(`post ${post}`);
  await pass();
  expect(server.requests).toEqual(['GET /posts']);
  expect(cachedPosts(app)).toHaveLength(51);
});

test.each([0, 1, 100, 200, 400, 1000])('a kill %i ms after an event leaves nothing stale', async (ms) => {
  const answer = server.routes['GET /posts'];
  server.routes['GET /posts'] = () => new Promise(() => {});
  sample.publish('second');
  await pass(ms);
  server.routes['GET /posts'] = answer;
  await restart();
  expect(cachedPosts(app)).toEqual(['first', 'second']);
});

test('an event handled in the background is made good even if its refetch failed there', async () => {
  const answer = server.routes['GET /posts'];
  app = await launch({ features, state: 'background' });
  server.routes['GET /posts'] = () => Promise.reject({ status: 429 });
  sample.publish('second');
  await runBackgroundTasks();
  server.routes['GET /posts'] = answer;
  await restart();
  expect(cachedPosts(app)).toEqual(['first', 'second']);
});

test('an answer that was on its way when the next event came is not taken as fresh', async () => {
  server.routes['GET /posts'] = () => new Promise((resolve) => setTimeout(resolve, 500, [...sample.posts]));
  sample.publish('second');
  await pass(400);
  sample.publish('third');
  await pass();
  expect(cachedPosts(app)).toEqual(['first', 'second', 'third']);
});

test('a local edit does not hide that a query is outdated', async () => {
  sample.publish('second');
  await pass(10);
  app.updateCached(['posts'], (posts) => [...posts]);
  await pass();
  expect(cachedPosts(app)).toEqual(['first', 'second']);
});

test('a failed refetch is repeated at the next heartbeat', async () => {
  const answer = server.routes['GET /posts'];
  server.routes['GET /posts'] = () => Promise.reject({ status: 503 });
  sample.publish('second');
  await pass(10_000);
  server.routes['GET /posts'] = answer;
  await pass(30_000);
  expect(cachedPosts(app)).toEqual(['first', 'second']);
});

test('what the server no longer gives to this user leaves storage', async () => {
  server.routes['GET /posts'] = () => Promise.reject({ status: 404 });
  sample.publish('second');
  await pass();
  expect(cachedPosts(await launch({ features }))).toBeUndefined();
});

test('a reset refetches everything', async () => {
  setAppState('background');
  sample.publish('second');
  server.oldestSeq = server.events.length;
  setAppState('active');
  await pass();
  expect(cachedPosts(app)).toEqual(['first', 'second']);
});

test('the cache stays under 3 MB in bytes, drops low priorities first and cuts a long list', async () => {
  const pages = [1, 2, 3].map((id) => ({ items: [{ id, text: cyrillic(700_000) }], next: id }));
  keep('low', app.PRIORITY.low, cyrillic(900_000));
  keep('list', app.PRIORITY.high, { pages, pageParams: [null, 1, 2] });
  keep('normal', app.PRIORITY.normal, cyrillic(900_000));
  keep('huge', app.PRIORITY.high, cyrillic(2_200_000));
  await pass();
  expect(storedBytes('cache:')).toBeLessThan(3_000_000);
  await restart();
  expect(keptNames().sort()).toEqual(['list', 'me', 'normal', 'posts']);
  expect(app.listItems(app.queryClient.getQueryData(['list'])).map(({ id }) => id)).toEqual([1, 2]);
});

test('when storage is full, the cache gives way to the outbox, and past that the save fails', async () => {
  keep('low', app.PRIORITY.low, cyrillic(1_000_000));
  await pass();
  server.online = false;
  phone.storage.set('filler', 'x'.repeat(6 * 1024 * 1024 - storedBytes() - 50));
  await app.enqueue({ kind: 'note', payload: { text: 'kept' } });
  await pass();
  await restart();
  expect(keptNames().sort()).toEqual(['me', 'posts']);

  const tooMuch = app.enqueue({ kind: 'note', payload: { text: cyrillic(1_500_000) } });
  await expect(tooMuch).rejects.toMatchObject({ code: 'storage_full' });
  expect(app.outboxItems().map(({ payload }) => payload.text)).toEqual(['kept']);
});

test.each([
  ['is of another version', (key, text) => [key.replace(/^cache:\d+/, 'cache:0'), text]],
  ['is damaged', (key, text) => [key, text.slice(0, 10)]],
])('a cache that %s is fetched anew, and the outbox survives', async (_, change) => {
  server.online = false;
  await app.enqueue({ kind: 'note', payload: { text: 'kept' } });
  await pass();
  phone.storage = new Map(
    [...phone.storage].map((row) => (row[0].startsWith('cache:') ? change(...row) : row)),
  );
  server.online = true;
  await restart();
  expect([cachedPosts(app), sample.notes.length, storedBytes('cache:0')]).toEqual([['first'], 1, 0]);
});

test('unlinking clears the apartment, the tray and the images, and fetches back what is still allowed', async () => {
  keep('apartment', app.PRIORITY.high, 'a private bill');
  await require('@/services/photos').prefetchPhotos(['photo']);
  phone.tray.set('post:first', { identifier: 'post:first', content: {} });
  expect(phone.images.size).toBe(2);

  me.apartments = [];
  emitEvent('access.changed');
  await pass();
  expect(JSON.stringify([...phone.storage])).not.toContain('private');
  expect([phone.images.size, phone.tray.size, cachedPosts(app)]).toEqual([0, 0, ['first']]);
});
