import assert from 'node:assert/strict';
import { test } from 'node:test';
import { uploadPhoto } from '../testing/photos.js';
import { addRequest, finishRequest } from '../testing/requests.js';
import { openSocket } from '../testing/socket.js';
import {
  ANYONE,
  APARTMENT,
  HOUSEHOLD,
  MANAGER,
  MEMBERS,
  SIGNED_IN,
  STAFF,
  WITNESSES,
} from './access/callers.js';
import { startScene } from './access/scene.js';
import { ENDS_THE_SESSION, eventTable, routeTable } from './access/tables/index.js';
import { callRoute, publishedRoutes } from './support/routes.js';

const sorted = (names) => [...new Set(names)].sort();

/** Tries `arrange`'s action as each caller. A refused one must not have stored an event, either. */
async function assertOnly({ people, building, assertNoLeak }, allowed, label, arrange, callers = ANYONE) {
  const { feed } = building.context();
  const refused = callers.filter((name) => !allowed.includes(name));
  for (const name of [...refused, ...allowed]) {
    const act = await arrange(people[name], name);
    const head = feed.head();
    const { status, body } = await act();
    const outcome = `${label} as ${name} gave ${status} ${JSON.stringify(body.error)}`;
    assertNoLeak(name, body, label);
    if (allowed.includes(name)) assert.equal(status, 200, outcome);
    else {
      const needsToken = name === 'signedOut' && allowed.length > 0;
      assert.ok((needsToken ? [401] : [403, 404]).includes(status), outcome);
      assert.equal(feed.head(), head, `${outcome}, but changed something`);
    }
  }
}

const assertRoute = (scene, route, [allowed, call]) =>
  assertOnly(scene, allowed, route, async (person, name) => {
    const input = await call?.(person, name);
    return () => callRoute(person, route, input);
  });

test('every published route lets in those whom the table names, and nobody else', async (t) => {
  const scene = await startScene(t);
  const { building, people } = scene;
  const table = routeTable(scene);
  const published = await publishedRoutes(building.anonymous);
  assert.deepEqual(sorted(published.keys()), sorted(Object.keys(table)), 'every route needs a row');
  for (const [route, { 'x-access': rule }] of published) {
    assert.ok(rule?.role && rule.scope, `${route} declares no access rule`);
  }

  const usual = Object.keys(table).filter((route) => !ENDS_THE_SESSION.includes(route));
  const reads = usual.filter((route) => route.startsWith('GET'));
  // The reads come again at the end, when every list has something in it to give away.
  for (const route of [...usual, ...reads]) await assertRoute(scene, route, table[route]);

  for (const route of ENDS_THE_SESSION) {
    await assertRoute(scene, route, table[route]);
    for (const name of SIGNED_IN) {
      await people[name].refused('401 unauthorized', 'GET', '/me');
      people[name] = await building.signIn(people[name].phone);
    }
  }

  const { db, presenters } = building.context();
  const stored = (await db.selectFrom('events').select('type').distinct().execute()).map(({ type }) => type);
  const expected = eventTable(scene).map(([type]) => type);
  const unexpected = [...stored, ...presenters.keys()].filter((type) => !expected.includes(type));
  assert.deepEqual(unexpected, [], 'every event type needs a row');
});

test('rights that depend on what is asked for', async (t) => {
  const scene = await startScene(t);
  const { people, make, earlier, withId } = scene;
  const { resident, dispatcher } = people;
  const request = await addRequest(resident);
  await finishRequest(dispatcher, request);
  const reading = await earlier.meter.send('126.000');
  const residentsPhoto = await uploadPhoto(resident);
  const photoOf = (person) => (person.token ? uploadPhoto(person) : residentsPhoto);
  const confirming = async () => ({ id: (await addRequest(resident)).id, body: { status: 'scheduled' } });
  const rows = [
    ['GET /news/:id', MEMBERS, () => ({ id: earlier.post.id })],
    ['GET /news/:id', MANAGER, () => ({ id: earlier.scheduledPost.id })],
    ['POST /requests/:id/status', STAFF, confirming],
    ['POST /ratings', ['resident'], () => ({ body: { stars: 5, requestId: request.id } })],
    ['POST /payments', HOUSEHOLD, async () => ({ body: { orderId: (await make.order()).id } })],
    ['POST /messages/:id/read', ['unlinked', ...STAFF], () => ({ id: earlier.personal.id })],
    ['POST /messages/:id/read', STAFF, () => ({ id: earlier.message.id, body: { asStaff: true } })],
    [
      'PUT /readings/:id/photo',
      ['resident'],
      async (person) => ({ id: reading.id, body: { photoKey: await photoOf(person) } }),
    ],
    [
      'POST /meters/:id/readings',
      ['resident'],
      () => ({ id: earlier.meter.id, body: withId({ value: '127', photoKey: residentsPhoto }) }),
    ],
  ];
  for (const [route, ...row] of rows) await assertRoute(scene, route, row);
});

test('a photo is seen by those who may see what it is attached to', async (t) => {
  const scene = await startScene(t);
  const readers = {
    post: MEMBERS,
    entrancePost: APARTMENT,
    scheduledPost: MANAGER,
    reading: WITNESSES,
    request: WITNESSES,
    message: WITNESSES,
    personal: ['unlinked', ...STAFF],
    unattached: ['former'],
  };
  const kinds = [...scene.building.context().photoRules.keys()];
  assert.deepEqual(sorted([...kinds, ...Object.keys(readers)]), sorted(Object.keys(readers)));
  for (const [kind, allowed] of Object.entries(readers)) {
    for (const size of ['full', 'thumb']) {
      const path = `/media/${scene.earlier.photos[kind]}?size=${size}`;
      await assertOnly(scene, allowed, `The ${kind} photo`, (person) => () => person.request('GET', path));
    }
  }
});

test('a chat frame is taken only from those in its thread', async (t) => {
  const scene = await startScene(t);
  const { building, home, people, withId } = scene;
  const threads = [
    [APARTMENT, { apartmentId: home.id }],
    [STAFF, { apartmentId: home.id, asStaff: true }],
    [['unlinked', ...STAFF], { threadUserId: people.unlinked.id }],
    [['resident'], { apartmentId: home.id, photoKey: await uploadPhoto(people.resident) }],
  ];
  for (const [allowed, thread] of threads) {
    const frame = () => withId({ type: 'message', text: 'Добрый день', ...thread });
    const sendAs = (person) => async () => {
      const socket = await person.socket();
      socket.send(frame());
      socket.send({ type: 'ping' });
      await socket.next('pong').finally(socket.close);
      const answer = socket.frames.find(({ type }) => type === 'ack' || type === 'error');
      return { status: answer.status ?? 200, body: answer };
    };
    await assertOnly(scene, allowed, JSON.stringify(thread), sendAs, SIGNED_IN);

    const signedOut = await openSocket(building.url);
    signedOut.send(frame());
    assert.deepEqual([await signedOut.closed, signedOut.frames], [4401, []]);
  }
});

test('each type of event reaches those whom the table names, by socket and by cursor', async (t) => {
  const scene = await startScene(t);
  const { building, people, assertNoLeak } = scene;
  const sockets = {};
  for (const name of SIGNED_IN) sockets[name] = await people[name].socket({ after: 0 });

  for (const [type, expected, cause] of eventTable(scene)) {
    const after = building.context().feed.head();
    await cause();
    const upTo = building.context().feed.head();
    // Everyone is told of a change of settings, so it shows that all before it has arrived.
    await building.manager.patch('/settings', { contactText: `After ${upTo}` });
    const matches = (event) => event.type === type && event.seq > after && event.seq <= upTo;

    const told = [];
    for (const name of SIGNED_IN) {
      await sockets[name].next('settings.changed', ({ seq }) => seq > upTo);
      const { items } = await people[name].get(`/events?after=${after}`);
      assertNoLeak(name, items, type);
      const bySocket = sockets[name].frames.some(matches);
      assert.equal(items.some(matches), bySocket, `${type} for ${name}`);
      if (bySocket) told.push(name);
    }
    assert.deepEqual(sorted(told), sorted(expected), `who was told of ${type}`);
  }
  for (const name of SIGNED_IN) assertNoLeak(name, sockets[name].frames, 'The socket');
});
