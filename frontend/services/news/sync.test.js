import { launch, pass, signIn } from '@/testing/app';
import { badgeFor, phone, runBackgroundTasks, setAppState } from '@/testing/phone';
import { emitEvent, server } from '@/testing/server';

let posts;
let unread;

const inTray = () => [...phone.tray.values()].map(({ content }) => content.title);

function publish(title, fields) {
  const edition = posts.length + 1;
  const publishedAt = new Date(edition).toISOString();
  const post = {
    id: `post-${edition}`,
    kind: 'notice',
    title,
    body: 'Text',
    updates: [],
    publishedAt,
    edition,
    ...fields,
  };
  posts.unshift(post);
  if (!post.read) unread[post.id] = edition;
  emitEvent('news.published', post);
  return post;
}

async function whileClosed(happen) {
  setAppState('background');
  await pass();
  const result = happen();
  await launch({ state: 'background' });
  await Promise.all([runBackgroundTasks(), pass()]);
  return result;
}

beforeEach(async () => {
  jest.useFakeTimers();
  posts = [];
  unread = {};
  server.routes['GET /news'] = ({ params: { cursor = 0, limit } }) => ({
    items: posts.slice(cursor, cursor + limit),
    next: cursor + limit < posts.length ? cursor + limit : null,
  });
  server.routes['GET /news/unread'] = () => ({ editions: unread });
  const app = await launch();
  await signIn(app);
  await app.PushService.register();
  await pass();
});

test('a closed app notifies once, badges its icon, and has the post for an offline start', async () => {
  await whileClosed(() => publish('Water'));
  await whileClosed(() => {});
  expect([phone.presented.length, inTray(), phone.badge]).toEqual([1, ['Water'], badgeFor(1)]);

  server.online = false;
  await launch();
  await pass();
  const { listedPosts } = require('@/services/news');
  const [post] = listedPosts();
  await require('@/services/news/unread').markRead(post);
  await pass();
  expect([post.title, inTray(), phone.badge]).toEqual(['Water', [], 0]);
});

test('a post read on another device, withdrawn or written by the user leaves no notification or count', async () => {
  await whileClosed(() => {
    const { id, edition } = publish('Read elsewhere');
    emitEvent('news.read', { id, edition });
    emitEvent('news.withdrawn', { id: publish('Withdrawn').id });
    publish('My own', { read: true });
  });
  expect([phone.presented, phone.badge]).toEqual([[], 0]);
});

test('"mark all read" from another device leaves only what came after it', async () => {
  await whileClosed(() => {
    const seen = publish('Seen');
    publish('Newer');
    emitEvent('news.read', { upTo: seen.edition });
  });
  expect([inTray(), phone.badge]).toEqual([['Newer'], badgeFor(1)]);
});

test('an outage changed without notifying has its present state in the tray, silently and only once', async () => {
  const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();
  const outage = { kind: 'outage', service: 'hot_water', startsAt: inHours(-1), endsAt: inHours(2) };
  const post = await whileClosed(() => publish('Water', outage));
  const change = (fields) => whileClosed(() => emitEvent('news.changed', Object.assign(post, fields)));
  const shown = () => [...phone.tray.values()].map(({ content }) => content);
  const [first] = shown();

  for (const fields of [{ endsAt: inHours(5) }, { restoredAt: inHours(0) }]) {
    await change(fields);
    const body = require('./words').summaryOf(post, Date.now());
    expect(body).not.toBe(first.body);
    expect(shown()).toEqual([{ ...first, body, sound: false }]);
  }
  await change({ pinned: true });
  expect(phone.presented).toHaveLength(3);

  phone.tray.clear();
  await change({ title: 'No water' });
  expect(shown()).toEqual([]);
});

test('a summary quotes an edited post by its new title, silently, and so does the next summary', async () => {
  const [quoted, other] = await whileClosed(() => [publish('No water', { urgent: true }), publish('Lift')]);
  const retitle = (post, title) =>
    whileClosed(() => emitEvent('news.changed', Object.assign(post, { title })));
  const summary = () => phone.tray.get('summary').content;

  await retitle(quoted, 'No gas');
  expect(summary()).toMatchObject({ body: expect.stringMatching(/^No gas\n.*2$/), sound: false });
  await retitle(other, 'Stairs');
  expect(phone.presented).toHaveLength(2);

  await whileClosed(() => [publish('Meeting'), publish('Parking')]);
  expect(summary().body).toMatch(/^No gas\n.*4$/);
});

test('the longest posts are kept newest first, in rows that Android can read back', async () => {
  await whileClosed(() => {
    for (let count = 0; count < 200; count++) publish('Long', { body: 'я'.repeat(10_000) });
  });
  server.online = false;
  await launch();
  const kept = require('@/services/news').listedPosts();
  expect(kept.length).toBeGreaterThanOrEqual(50);
  expect(kept[0].id).toBe(posts[0].id);
});
