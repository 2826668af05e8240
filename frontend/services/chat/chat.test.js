import { launch, pass, signIn } from '@/testing/app';
import { phone, runBackgroundTasks, setAppState } from '@/testing/phone';
import { addAccount, emitEvent, server } from '@/testing/server';

const PHONE = '+79120000001';
const THREAD = { apartmentId: 'flat-1' };
const ROUTE = 'GET /apartments/flat-1/messages';

let app;
let me;
let stored;
let acknowledge;

const cachedMessages = () => app.listItems(app.queryClient.getQueryData(app.chatKeys.messages(THREAD)));
const bubbles = () =>
  app
    .bubblesOf(cachedMessages(), app.outboxItems(), me.user.id)
    .map(({ text, state }) => `${text}: ${state}`);
function store(fields) {
  const ordinal = stored.length + 1;
  stored.unshift({ id: `m${ordinal}`, ordinal, senderId: me.user.id, readAt: null, ...THREAD, ...fields });
  return stored[0];
}

async function start(state) {
  app = {
    ...(await launch({ state })),
    ...require('./bubbles'),
    ...require('./keys'),
    ...require('./notifications'),
    ...require('./sending'),
    ...require('./threads'),
  };
}

/** Sends a message that the server stores, and answers nothing yet. */
async function sendUnanswered() {
  server.routes['POST /messages'] = ({ body }) =>
    store(body) && new Promise((resolve) => (acknowledge = resolve));
  await app.sendMessage(THREAD, { text: 'Течёт', asStaff: false });
  await pass(10);
  return stored[0];
}

beforeEach(async () => {
  jest.useFakeTimers();
  stored = [];
  me = addAccount(PHONE, { chats: [{ ...THREAD, unread: 0 }] });
  server.routes[ROUTE] = () => ({ items: stored, next: null });
  await start();
  await signIn(app, PHONE);
});

const ARRIVALS = {
  ack: (message) => acknowledge(message),
  event: (message) => emitEvent('message', message),
  refetch: () => app.refresh(app.chatKeys.messages(THREAD)),
};

test.each([
  ['ack', 'event', 'refetch'],
  ['ack', 'refetch', 'event'],
  ['event', 'ack', 'refetch'],
  ['event', 'refetch', 'ack'],
  ['refetch', 'ack', 'event'],
  ['refetch', 'event', 'ack'],
])('%s, %s and %s of one message leave one sent bubble after each', async (...order) => {
  const message = await sendUnanswered();
  expect(bubbles()).toEqual(['Течёт: sending']);
  for (const name of order) {
    ARRIVALS[name](message);
    await pass(500);
    expect(bubbles()).toEqual(['Течёт: sent']);
  }
  expect(app.outboxItems()).toEqual([]);
});

test('a refetch that began before the message does not take its bubble away', async () => {
  let answer;
  server.routes[ROUTE] = () => new Promise((resolve) => (answer = resolve));
  ARRIVALS.refetch();
  await pass(500);
  ARRIVALS.ack(await sendUnanswered());
  await pass(10);
  answer({ items: [], next: null });
  await pass(10);
  expect(bubbles()).toEqual(['Течёт: sent']);
});

test('a late acknowledgement does not make a read message unread', async () => {
  const message = await sendUnanswered();
  stored = [{ ...message, readAt: '2027-01-20T09:00:00.000Z' }];
  emitEvent('chat.read', THREAD);
  await pass(500);
  acknowledge(message);
  await pass(10);
  expect(bubbles()).toEqual(['Течёт: read']);
});

test('a message queued before the app was closed goes out from the background task', async () => {
  server.online = false;
  await app.sendMessage(THREAD, { text: 'Течёт', asStaff: false });
  await pass();
  await start('background');
  server.online = true;
  server.routes['POST /messages'] = ({ body }) => store(body);
  await Promise.all([runBackgroundTasks(), pass()]);
  expect(stored.map(({ text }) => text)).toEqual(['Течёт']);
});

test("a closed app shows the dispatcher's answer and not the user's own message, until the thread is opened", async () => {
  await app.PushService.register();
  setAppState('background');
  emitEvent('message', store({ text: 'Течёт' }));
  emitEvent('message', store({ text: 'Уже идём', senderId: 'dispatcher', fromStaff: true }));
  await runBackgroundTasks();
  expect(phone.presented.map(({ content }) => [content.body, content.data.url])).toEqual([
    ['Уже идём', '/chat?thread=flat-1'],
  ]);

  app.silenceThread('flat-1');
  await pass(10);
  expect(phone.tray.size).toBe(0);
});

test('where sockets are blocked, a message is still sent', async () => {
  server.socketsBlocked = true;
  await start();
  server.routes['POST /messages'] = ({ body }) => store(body);
  await app.sendMessage(THREAD, { text: 'Течёт', asStaff: false });
  await pass(10);
  expect([server.sockets.size, stored.length, app.outboxItems()]).toEqual([0, 1, []]);
});

test('a spent allowance refuses the message with its reason, while any other 429 only delays it', async () => {
  for (const code of ['daily_allowance', 'too_many_requests']) {
    server.routes['POST /messages'] = () =>
      Promise.reject({ status: 429, code, kind: 'messages', limit: 20 });
    await app.sendMessage(THREAD, { text: code, asStaff: false });
    await pass(10);
  }
  expect(bubbles()).toEqual(['too_many_requests: queued', 'daily_allowance: refused']);
  expect(app.outboxItems()[0].error).toMatchObject({ code: 'daily_messages', details: { limit: 20 } });
});
