import { launch, pass, signIn } from '@/testing/app';
import { changeNetwork, runBackgroundTasks } from '@/testing/phone';
import { cachedPosts, features, serveSample } from '@/testing/sample-feature';
import { server } from '@/testing/server';

let app;
let sample;

beforeEach(async () => {
  jest.useFakeTimers();
  sample = serveSample();
  app = await launch({ features });
  await signIn(app);
});

const dropSockets = () => [...server.sockets].forEach((socket) => socket.drop(1006));
const outboxStates = () => app.outboxItems().map(({ state }) => state);

test('a socket that has gone silent is noticed and replaced, and nothing is missed', async () => {
  const [first] = server.sockets;
  await pass(120_000);
  expect([...server.sockets]).toEqual([first]);

  first.push = () => {};
  sample.publish('water');
  await pass(40_000);
  expect(server.sockets.has(first)).toBe(false);
  expect(cachedPosts(app)).toEqual(['water']);
});

test('where sockets are blocked, events and the outbox go by requests', async () => {
  server.socketsBlocked = true;
  dropSockets();
  sample.publish('water');
  await app.enqueue({ kind: 'note', payload: {} });
  await pass(5000);
  expect([cachedPosts(app), sample.notes.length, app.useConnection.getState().online]).toEqual([
    ['water'],
    1,
    true,
  ]);
});

test('an item is queued while offline, and goes once as soon as the network changes', async () => {
  server.online = false;
  dropSockets();
  await app.enqueue({ kind: 'note', payload: {} });
  await pass(300_000);
  expect([outboxStates(), app.useConnection.getState().online]).toEqual([['queued'], false]);

  server.online = true;
  changeNetwork({ type: 'cellular', isInternetReachable: null });
  await pass(50);
  expect([outboxStates(), sample.notes.length]).toEqual([[], 1]);
});

test('the background task fetches events, sends the outbox, and leaves no socket open', async () => {
  server.online = false;
  dropSockets();
  await app.enqueue({ kind: 'note', payload: {} });
  app = await launch({ features, state: 'background' });
  server.online = true;
  sample.publish('water');
  const results = runBackgroundTasks();
  await pass(100);
  expect(await results).toEqual([1]);
  expect([cachedPosts(app), sample.notes.length, outboxStates(), server.sockets.size]).toEqual([
    ['water'],
    1,
    [],
    0,
  ]);
});

test('a value corrected before the app has noticed that the signal is gone is sent only as corrected', async () => {
  server.online = false;
  for (const value of [1250, 125]) {
    await app.enqueue({ kind: 'value', lane: 'meter', payload: { value } });
    await pass(10);
  }
  server.online = true;
  await pass(5000);
  expect(sample.notes).toMatchObject([{ value: 125 }]);
});
