import { DAY_MS } from '@ras/rules/durations';
import { Platform } from 'react-native';
import { launch, pass, signIn } from '@/testing/app';
import { badgeFor, phone, runBackgroundTasks, setAppState } from '@/testing/phone';
import { features, serveSample } from '@/testing/sample-feature';
import { emitEvent, server } from '@/testing/server';

let app;
let me;
let sample;
let raised;

const setHour = (hour, minute = 0) => jest.setSystemTime(new Date(2027, 0, 20, hour, minute));
const presentedIds = () => phone.presented.map(({ identifier }) => identifier);
const mute = (...mutedCategories) => require('@/services/preferences').changePreferences({ mutedCategories });

async function start(state) {
  app = await launch({ features, state });
  app.PushService.onMessage(({ id }) => raised.push(id));
}

async function publishWhileClosed(...posts) {
  setAppState('background');
  posts.forEach((post) => sample.publish(...[post].flat()));
  await runBackgroundTasks();
}

beforeEach(async () => {
  jest.useFakeTimers();
  setHour(12);
  raised = [];
  sample = serveSample();
  sample.publish('before sign-in');
  await start();
  me = await signIn(app);
  await app.PushService.register();
});

test('a first sign-in raises nothing, and the prompt appears since the channels came first', () => {
  expect(raised).toEqual([]);
  expect(phone.notificationPermission.status).toBe('granted');
  expect(phone.channels.size).toBe(Platform.OS === 'android' ? 3 : 0);
});

test('an open app hears of a post at once, and the tray stays empty', async () => {
  sample.publish('water');
  await pass(10);
  expect([raised, presentedIds()]).toEqual([['post:water'], []]);
});

test('one notification a post, whatever repeats it', async () => {
  setAppState('background');
  await pass();
  const cacheBefore = [...phone.storage].filter(([key]) => key.startsWith('cache:'));
  sample.publish('water');
  await Promise.all([runBackgroundTasks(), runBackgroundTasks()]);
  setAppState('active');
  emitEvent('posted', { id: 'water' });
  await pass();
  // As if the app had been killed before it stored its cursor.
  cacheBefore.forEach((row) => phone.storage.set(...row));
  await start();
  await pass();
  expect([raised, presentedIds()]).toEqual([['post:water'], ['post:water']]);
  expect(phone.presented[0].content.data).toEqual({ url: '/news/water', userId: me.user.id });
});

test('a backlog is one summary that quotes the urgent post, and goes when all is read', async () => {
  await publishWhileClosed('lift', ['No water', { urgent: true }], 'meeting');
  expect(presentedIds()).toEqual(['summary']);
  expect(phone.presented[0]).toMatchObject({
    content: {
      title: expect.stringMatching(/^3 /),
      body: expect.stringMatching(/^No water/),
      data: { url: '/news' },
    },
    trigger: { channelId: 'urgent' },
  });
  await app.PushService.dismiss('post:lift');
  expect(phone.tray.size).toBe(1);
  await app.PushService.dismiss('post');
  expect(phone.tray.size).toBe(0);
});

test('a second backlog adds to the summary in the tray', async () => {
  await publishWhileClosed(['No water', { urgent: true }], 'lift');
  await publishWhileClosed('meeting', 'parking');
  expect([...phone.tray.values()]).toMatchObject([
    { content: { title: expect.stringMatching(/^4 /), body: expect.stringMatching(/^No water/) } },
  ]);
});

test('a withdrawn post leaves the tray, or never reaches it', async () => {
  await publishWhileClosed('shown');
  sample.publish('unseen');
  emitEvent('withdrawn', { id: 'unseen' });
  emitEvent('withdrawn', { id: 'shown' });
  await runBackgroundTasks();
  expect([presentedIds(), phone.tray.size]).toEqual([['post:shown'], 0]);
});

test.each([
  [21, 59, false, 'usual'],
  [22, 0, false, 'quiet'],
  [7, 59, false, 'quiet'],
  [8, 0, false, 'usual'],
  [3, 0, true, 'urgent'],
])('at %i:%i with urgent %s the channel is %s', async (hour, minute, urgent, channelId) => {
  setHour(hour, minute);
  await publishWhileClosed(['water', { urgent }]);
  expect(phone.presented).toMatchObject([
    { trigger: { channelId }, content: { sound: channelId !== 'quiet' } },
  ]);
});

test('a category that is switched off stays off after a restart', async () => {
  await mute('news');
  await start('background');
  await publishWhileClosed('water');
  expect(raised).toEqual([]);
});

test('with permission denied, the open app still hears of a post', async () => {
  phone.notificationPermission.status = 'denied';
  sample.publish('water');
  await pass();
  expect(raised).toEqual(['post:water']);
});

test('a notification stays in the tray while nothing is unread', async () => {
  await publishWhileClosed('bill');
  await start('background');
  await runBackgroundTasks();
  expect([...phone.tray.keys()]).toEqual(['post:bill']);
});

test('notifications switched off in the system’s settings count as denied', async () => {
  phone.notificationPermission.switchedOff = true;
  setAppState('background');
  setAppState('active');
  await pass();
  expect(require('@/stores/push').usePush.getState().permission).toBe('denied');
});

describe('reminders', () => {
  const reminder = (id, days) => ({ id, at: app.serverNow() + days * DAY_MS, title: id, url: '/meters' });
  const scheduled = () =>
    [...phone.scheduled.values()].map(({ content, trigger }) => [content.title, trigger.date]);

  test('are replaced by identifier, and past ones never fire', async () => {
    await app.PushService.replaceReminders('meters', [reminder('opens', 1), reminder('closes', 9)]);
    await start();
    await pass(0);
    await app.PushService.replaceReminders('meters', [reminder('past', -1), reminder('opens', 2)]);
    expect([scheduled(), presentedIds()]).toEqual([[['opens', Date.now() + 2 * DAY_MS]], []]);
  });

  test('follow the server’s clock and the toggle', async () => {
    await app.PushService.replaceReminders('meters', [reminder('opens', 5)]);
    server.clockAhead = 2 * DAY_MS;
    await app.getJson('/me');
    await pass(0);
    expect(scheduled()).toEqual([['opens', Date.now() + 3 * DAY_MS]]);
    await mute('meters');
    await pass(0);
    expect(scheduled()).toEqual([]);
    await mute();
    await pass(0);
    expect(scheduled()).toHaveLength(1);
  });

  test('go at sign-out, with the tray, the badge and the background task', async () => {
    Object.assign(me, { unreadNews: 2, unreadMessages: 1 });
    emitEvent('access.changed');
    await app.PushService.replaceReminders('meters', [reminder('opens', 5)]);
    await publishWhileClosed('water');
    const traces = () => [phone.badge, phone.tray.size, phone.scheduled.size, phone.backgroundTasks.size];
    expect(traces()).toEqual([badgeFor(3), 1, 1, 1]);
    await app.signOut();
    await pass();
    expect(traces()).toEqual([0, 0, 0, 0]);
  });
});
