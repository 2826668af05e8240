import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '@ras/rules/durations';
import fc from 'fast-check';
import { fileForm } from '../testing/client.js';
import { advanceClock } from '../testing/clock.js';
import { plainImage } from '../testing/photos.js';
import { openSocket } from '../testing/socket.js';
import { ENDS_THE_SESSION, routeTable } from './access/tables/index.js';
import { startScene } from './access/scene.js';
import { changed, changesTo, fieldsOf, junk } from './support/random-input.js';
import { callRoute, publishedRoutes } from './support/routes.js';
import { SEED, TRIAL, isFull } from './support/sizes.js';

const ROUNDS = isFull ? 150 : 20;

const sample = (arbitrary, numRuns, salt = 0) => fc.sample(arbitrary, { seed: SEED + salt, numRuns });
const brief = (input) => JSON.stringify(input)?.replace(/(.{1,2})\1{20,}/gu, '$1…');

/** A scene whose `check` notes any answer but success or a refusal in the usual shape, and any error logged. */
async function startWatched(t) {
  const scene = await startScene(t);
  const faults = new Map();
  const counts = { accepted: 0, refused: 0 };
  const logged = t.mock.method(scene.building.context().log, 'error', () => {}).mock;
  const { earlier, home, people } = scene;
  const things = [home, people.unlinked, ...Object.values(earlier)];

  return {
    ...scene,
    ids: [...things.flatMap(({ id }) => id ?? []), ...Object.values(earlier.photos)],

    check(label, input, { status, body }) {
      const isRefusal = status >= 400 && status < 500 && body.error?.code && body.error.message;
      if (status === 200) counts.accepted += 1;
      else if (isRefusal) counts.refused += 1;
      else faults.set(label, `${status} for ${brief(input)}`);
    },

    assertSound() {
      const errors = new Set(
        logged.calls
          // The multipart plugin logs the broken uploads that it refuses.
          .filter(({ arguments: [, message] }) => message !== 'save request file')
          .map(({ arguments: [{ err, route, job }] }) => `${route ?? job}: ${err?.stack}`),
      );
      assert.deepEqual([...faults, ...errors], [], `with TRIALS_SEED=${SEED}`);
      t.diagnostic(`${counts.accepted} accepted and ${counts.refused} refused.`);
    },
  };
}

const inputsOf = ({ parameters = [], requestBody }) => [
  ...parameters.map((parameter) => [parameter.in, parameter.name, parameter.schema]),
  ...fieldsOf('body', requestBody?.content['application/json']?.schema),
];

// A route that reads or writes a table starts a thread for each call, which would be most of the run.
function roundsFor({ requestBody, responses }) {
  const handlesFile =
    requestBody?.content['multipart/form-data'] || !responses[200]?.content?.['application/json'];
  return handlesFile && !isFull ? 3 : ROUNDS;
}

test("random changes to every route's valid call give an answer or a refusal", TRIAL, async (t) => {
  const scene = await startWatched(t);
  const { building, people, ids, check } = scene;
  const published = await publishedRoutes(building.anonymous);
  const calls = [];
  for (const [route, [allowed, call]] of Object.entries(routeTable(scene))) {
    if (ENDS_THE_SESSION.includes(route)) continue;
    const fields = inputsOf(published.get(route));
    calls.push({
      route,
      callers: [people.manager, allowed.includes('resident') ? people.resident : people.manager],
      valid: await call?.(people.resident, 'resident'),
      changes:
        fields.length > 0
          ? sample(changesTo(fields, ids), roundsFor(published.get(route)), calls.length)
          : [],
    });
  }
  // What was let in is also delivered, read back, and met by the jobs.
  const sockets = [await people.manager.socket(), await people.resident.socket()];

  for (let round = 0; round < ROUNDS; round++) {
    for (const { route, callers, valid, changes } of calls.filter(({ changes }) => round < changes.length)) {
      check(
        route,
        changes[round],
        await callRoute(callers[round % 2], route, changed(valid, changes[round])),
      );
    }
  }
  for (const daysLater of [0, 40]) {
    advanceClock(daysLater * DAY_MS);
    await building.runJobs();
    for (const { route, callers, valid } of calls.filter(({ route }) => route.startsWith('GET'))) {
      for (const caller of callers)
        check(`${route} afterwards`, valid, await callRoute(caller, route, valid));
    }
  }
  scene.assertSound();
  assert.ok(sockets.every(({ raw }) => raw.readyState === raw.OPEN));
});

test('bodies of the wrong shape or type give a refusal on every route that takes one', TRIAL, async (t) => {
  const scene = await startWatched(t);
  const { building, people, home, check } = scene;
  const types = [
    'application/json',
    'text/plain',
    'application/x-www-form-urlencoded',
    'multipart/form-data',
    'multipart/form-data; boundary=x',
    ';',
  ];
  const part = '--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n';
  const oddBodies = [
    '',
    '{',
    '['.repeat(100_000),
    `${'['.repeat(50_000)}${']'.repeat(50_000)}`,
    '{"__proto__":{}}',
    part,
    `${part}\r\n--x--`,
  ];
  const anyBody = fc.record({
    type: fc.oneof(fc.constant(types[0]), fc.constantFrom(...types)),
    body: fc.oneof(junk.map(JSON.stringify), fc.constantFrom(...oddBodies), fc.uint8Array()),
  });
  const routes = [...(await publishedRoutes(building.anonymous)).keys()].filter(
    (route) => !route.startsWith('GET') && !ENDS_THE_SESSION.includes(route),
  );
  const table = routeTable(scene);

  for (const [index, route] of routes.entries()) {
    const valid = { id: home.id, ...(await table[route][1]?.(people.manager, 'manager')) };
    for (const { type, body } of sample(anyBody, ROUNDS / 2, index)) {
      const headers = { authorization: `Bearer ${people.manager.token}`, 'content-type': type };
      async function request(method, path) {
        const response = await fetch(new URL(path, building.url), { method, headers, body });
        return { status: response.status, body: await response.json() };
      }
      check(route, { type, body }, await callRoute({ request }, route, valid));
    }
  }
  scene.assertSound();
});

test('damaged photos are taken or refused', TRIAL, async (t) => {
  const { people, check, assertSound } = await startWatched(t);
  const damages = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 });
  for (const format of ['jpeg', 'png', 'webp']) {
    const whole = await plainImage().withMetadata({ orientation: 6 }).toFormat(format).toBuffer();
    for (const changes of sample(damages, ROUNDS)) {
      const bytes = Buffer.from(whole);
      for (const [at, byte] of changes) bytes[at % bytes.length] = byte;
      check(format, changes, await people.resident.request('POST', '/media', fileForm(bytes)));
    }
  }
  assertSound();
});

test('random socket frames are each answered, or close the socket with a reason', TRIAL, async (t) => {
  const { building, people, home, ids, check, assertSound } = await startWatched(t);
  const text = { type: 'string', maxLength: 4000 };
  const fields = ['type', 'clientId', 'apartmentId', 'threadUserId', 'text', 'photoKey'].map((name) => [
    'body',
    name,
    text,
  ]);
  const valid = { body: { type: 'message', clientId: randomUUID(), apartmentId: home.id, text: 'Да' } };
  const anyFrame = fc.oneof(
    {
      weight: 4,
      arbitrary: changesTo([...fields, ['body', 'asStaff', { type: 'boolean' }]], ids).map((changes) =>
        JSON.stringify(changed(valid, changes).body),
      ),
    },
    junk.map(JSON.stringify),
    fc.uint8Array(),
  );
  for (const [salt, name] of ['resident', 'unlinked', 'dispatcher'].entries()) {
    const socket = await people[name].socket();
    const frames = sample(anyFrame, ROUNDS * 5, salt);
    for (const frame of frames) socket.raw.send(frame);
    socket.send({ type: 'ping' });
    await socket.next('pong');
    const answers = socket.frames.filter(({ type }) => type === 'ack' || type === 'error');
    assert.equal(answers.length, frames.length);
    answers.forEach((body, at) => check(name, frames[at], { status: body.status ?? 200, body }));
  }

  const hello = { body: { type: 'hello', token: people.resident.token } };
  const after = ['body', 'after', { type: 'integer', minimum: 0, maximum: Number.MAX_SAFE_INTEGER }];
  for (const changes of sample(changesTo([after, after, ['body', 'token', text]], ids), ROUNDS)) {
    const socket = await openSocket(building.url);
    socket.send(changed(hello, changes).body);
    socket.raw.on('message', () => socket.frames.at(-1).type === 'ready' && socket.raw.close(1000));
    assert.ok([1000, 4400, 4401].includes(await socket.closed), brief(changes));
  }
  assertSound();
});

test("a cursor with a number too large for its list's column is no failure", async (t) => {
  const { people } = await startScene(t);
  const cursor = Buffer.from(JSON.stringify([2 ** 40, 0])).toString('base64url');
  assert.equal((await people.manager.get(`/inbox?cursor=${cursor}`)).items.length, 2);
});
