import { launch, pass, signIn } from '@/testing/app';
import { phone, runBackgroundTasks, setAppState } from '@/testing/phone';
import { cachedPosts, features, serveSample } from '@/testing/sample-feature';
import { server } from '@/testing/server';

const ANNA = '+79120000001';
const BORIS = '+79120000002';
const statusOf = (app) => app.useSession.getState().status;

let app;
let sample;

beforeEach(async () => {
  jest.useFakeTimers();
  sample = serveSample();
  app = await launch({ features });
  await signIn(app, ANNA);
});

function holdRoute(route) {
  const held = {};
  server.routes[route] = () => new Promise((resolve, reject) => Object.assign(held, { resolve, reject }));
  return held;
}

test('the token is in the keychain only, and a reinstall forgets it', async () => {
  const { token } = app.useSession.getState();
  expect(JSON.stringify([...phone.storage])).not.toContain(token);
  expect(statusOf(await launch({ features }))).toBe('signedIn');
  phone.storage.clear();
  expect(statusOf(await launch({ features }))).toBe('signedOut');
  expect(phone.keychain.size).toBe(0);
});

test('a key that storage lists without a value costs no saved data', async () => {
  sample.publish('water');
  await pass(5000);
  const checkpoint = [...phone.storage.keys()].find((key) => key.endsWith('checkpoint'));
  phone.storage.set(checkpoint.replace('checkpoint', 'half-removed'), '');
  server.online = false;
  await launch({ features });
  expect(cachedPosts(await launch({ features }))).toEqual(['water']);
});

test('the background task works on a locked phone, and an unreadable keychain signs nobody out', async () => {
  sample.publish('water');
  phone.locked = 'since-boot';
  app = await launch({ features, state: 'background' });
  await app.startApp();
  expect(await runBackgroundTasks()).toEqual([2]);
  expect(statusOf(app)).toBe('loading');

  phone.locked = true;
  expect(await runBackgroundTasks()).toEqual([1]);
  expect(cachedPosts(app)).toEqual(['water']);
  expect([...phone.backgroundTasks.values()]).toEqual([{ minimumInterval: 15 }]);
});

test.each([
  ['answer', (held) => held.resolve(['private'])],
  ['401', (held) => held.reject({ status: 401, code: 'unauthorized' })],
])('a late %s for the last user changes nothing for the next', async (_, finish) => {
  const held = holdRoute('GET /posts');
  sample.publish('private');
  await pass();
  const request = app.getJson('/posts').catch((error) => error.code);
  await pass(0);
  await app.signOut();
  serveSample();
  await signIn(app, BORIS);
  finish(held);
  await pass();

  expect(await request).toBe('session_ended');
  expect(statusOf(app)).toBe('signedIn');
  expect(cachedPosts(app)).toEqual([]);
  expect([...phone.storage.keys()].filter((key) => key.startsWith('cache:') && key.includes(ANNA))).toEqual(
    [],
  );
});

test('a 401 signs out, and the queue waits for the same user', async () => {
  server.tokens.clear();
  await app.enqueue({ kind: 'note', payload: { text: 'leak' } });
  await pass();
  expect(statusOf(app)).toBe('signedOut');

  await signIn(app, BORIS);
  expect([sample.notes, app.outboxItems()]).toEqual([[], []]);
  await app.signOut();
  await signIn(app, ANNA);
  expect(sample.notes).toEqual([expect.objectContaining({ from: ANNA, text: 'leak' })]);
});

test('a token that the socket refuses signs out', async () => {
  setAppState('background');
  server.tokens.clear();
  setAppState('active');
  await pass();
  expect(statusOf(app)).toBe('signedOut');
});

test('the page of a Wi-Fi sign-in counts as no answer', async () => {
  const adapter = async (config) => ({ config, status: 200, headers: {}, data: '<html>Sign in</html>' });
  await expect(app.http.post('/notes', {}, { adapter })).rejects.toMatchObject({ offline: true });
});

test('a wrong phone clock stays corrected after a restart offline', async () => {
  server.clockAhead = 5 * 24 * 3_600_000;
  await app.getJson('/me');
  server.online = false;
  app = await launch({ features });
  expect(app.serverNow() - Date.now()).toBe(server.clockAhead);
});
