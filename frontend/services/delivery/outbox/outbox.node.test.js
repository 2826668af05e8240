import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { noAnswer, refusal } from '../request-error.js';
import { createDevice, startOutbox } from '../testing/outbox-rig.js';
import { hasPhoto, uploadStep } from './upload-step.js';

const kinds = {
  value: {
    steps: [
      { name: 'value', run: ({ id, payload }, { transport }) => transport.request('value', payload, id) },
      uploadStep({ trailing: true }),
      {
        name: 'attach',
        trailing: true,
        when: hasPhoto,
        run: ({ id, progress }, { transport }) => transport.request('attach', progress.photoKey, id),
      },
    ],
    supersedes: () => true,
  },
};

/** `server.faults[value]` runs when that value arrives, after it has been noted. */
function setUp() {
  const device = createDevice();
  const server = { online: true, calls: [], ids: [], faults: {} };
  async function request(step, value, id) {
    server.calls.push(`${step} ${value}`);
    server.ids.push(id);
    await server.faults[value]?.();
  }
  const transport = {
    reach: async () => server.online || Promise.reject(noAnswer()),
    request,
    upload: (name) => request('upload', name).then(() => `key-of-${name}`),
  };
  const start = (options) => startOutbox(device, { kinds, transport, ...options });
  return { device, server, start, outbox: start() };
}

async function add(outbox, lane, payload, photo) {
  const item = await outbox.add({ kind: 'value', lane, payload, photo });
  await settle();
  return item;
}

const failWith = (error) => () => Promise.reject(error);
const never = () => new Promise(() => {});
const states = (outbox) => outbox.list().map(({ payload, state }) => `${payload} ${state}`);

test('sends the value, then the photo, then attaches it, and leaves nothing behind', async () => {
  const { device, server, outbox } = setUp();
  device.photos.add('dial');
  await add(outbox, 'cold', 125, 'dial');
  assert.deepEqual(server.calls, ['value 125', 'upload dial', 'attach key-of-dial']);
  assert.equal(device.rows.size, 0);
});

test('of five queued, the refused one shows its reason and the other four arrive', async () => {
  const { server, outbox } = setUp();
  server.online = false;
  for (const value of [1, 2, 3, 4, 5]) await add(outbox, `meter ${value}`, value);
  server.online = true;
  server.faults[2] = failWith(refusal(422, { code: 'below_last', previous: '7.000' }));
  await outbox.drain();
  await outbox.drain();
  assert.equal(server.calls.length, 5);
  assert.deepEqual(states(outbox), ['2 refused']);
  assert.deepEqual(outbox.list()[0].error, {
    status: 422,
    code: 'below_last',
    details: { previous: '7.000' },
  });
});

test('edits made offline collapse into the last', async () => {
  const { server, outbox } = setUp();
  server.online = false;
  for (const value of [1250, 152, 125]) await add(outbox, 'cold', value);
  assert.deepEqual(states(outbox), ['125 queued']);
  server.online = true;
  await outbox.drain();
  assert.deepEqual(server.calls, ['value 125']);
});

test('an item whose answer was lost keeps its clientId and its turn across a restart', async () => {
  const { server, outbox, start } = setUp();
  server.faults[1250] = failWith(noAnswer());
  const first = await add(outbox, 'cold', 1250);
  const second = await add(outbox, 'cold', 125);
  outbox.stop();
  server.faults = {};
  await start().drain();
  assert.deepEqual(server.calls, ['value 1250', 'value 1250', 'value 125']);
  assert.deepEqual(server.ids, [first.id, first.id, second.id]);
});

test('a restart goes on from the step that was running', async () => {
  const { device, server, outbox, start } = setUp();
  device.photos.add('dial');
  server.faults['key-of-dial'] = never;
  await add(outbox, 'cold', 125, 'dial');
  outbox.stop();
  server.faults = {};
  await start().drain();
  assert.deepEqual(server.calls, ['value 125', 'upload dial', 'attach key-of-dial', 'attach key-of-dial']);
});

test('a slow photo and a missing one hold up no value, even of the same meter', async () => {
  const { device, server, outbox } = setUp();
  device.photos.add('slow');
  server.faults.slow = never;
  await add(outbox, 'hot', 1, 'gone');
  await add(outbox, 'cold', 2, 'slow');
  await add(outbox, 'cold', 3);
  await add(outbox, 'hot', 4);
  assert.deepEqual(server.calls, ['value 1', 'value 2', 'upload slow', 'value 3', 'value 4']);
  assert.deepEqual(states(outbox), ['1 refused', '2 sending']);
  assert.equal(outbox.list()[0].error.code, 'photo_missing');
});

test('a 401 keeps the items for that user, and another user never sends them', async () => {
  const { server, outbox, start } = setUp();
  server.faults[125] = failWith(refusal(401, { code: 'unauthorized' }));
  await add(outbox, 'cold', 125);
  server.faults = {};
  await outbox.drain();
  const neighbour = start({ userId: 'neighbour' });
  await neighbour.drain();
  assert.deepEqual([server.calls, neighbour.list()], [['value 125'], []]);
  await start().drain();
  assert.deepEqual(server.calls, ['value 125', 'value 125']);
});

test('a failing server is tried less and less often, and the item is never dropped', async () => {
  const { server, outbox } = setUp();
  server.faults[125] = failWith(refusal(503, { code: 'internal' }));
  await add(outbox, 'cold', 125);
  const delays = [];
  for (let round = 0; round < 50; round += 1) {
    delays.push(...outbox.clock.delays());
    outbox.clock.fire();
    await settle();
  }
  assert.ok(delays[0] <= 1000 && delays[6] >= 15_000 && Math.max(...delays) <= 30_000);
  assert.equal(server.calls.length, 51);
  assert.deepEqual(states(outbox), ['125 queued']);
});

test('a waiting item says whether it is the server that fails, or the connection', async () => {
  const { server, outbox } = setUp();
  server.faults[125] = failWith(refusal(503, { code: 'internal' }));
  await add(outbox, 'cold', 125);
  assert.equal(outbox.list()[0].serverFailed, true);
  server.online = false;
  await outbox.drain();
  assert.equal(outbox.list()[0].serverFailed, false);
});

for (const [when, during, calls] of [
  ['its value is on its way', 125, ['value 125']],
  ['it is being uploaded', 'dial', ['value 125', 'upload dial']],
]) {
  test(`a photo that is removed while ${when} is never attached`, async () => {
    const { device, server, outbox } = setUp();
    device.photos.add('dial');
    server.faults[during] = () => outbox.dropPhoto(outbox.list()[0].id);
    await add(outbox, 'cold', 125, 'dial');
    assert.deepEqual([server.calls, device.rows.size], [calls, 0]);
  });
}

test('waits as long as a 429 asks', async () => {
  const { server, outbox } = setUp();
  server.faults[125] = failWith(refusal(429, { code: 'too_often', retryAfterSeconds: 45 }));
  await add(outbox, 'cold', 125);
  assert.deepEqual(outbox.clock.delays(), [45_000]);
});

test('a refused item can be retried, discarded or replaced', async () => {
  const { server, outbox } = setUp();
  const items = [];
  for (const value of [1, 2, 3]) {
    server.faults[value] = failWith(refusal(422, { code: 'below_last' }));
    items.push(await add(outbox, `meter ${value}`, value));
  }
  server.faults = {};
  await outbox.retry(items[0].id);
  await outbox.discard(items[1].id);
  await add(outbox, 'meter 3', 30);
  assert.deepEqual([server.calls.slice(3), outbox.list()], [['value 1', 'value 30'], []]);
});

test('an item discarded while it is being sent does not come back', async () => {
  const { device, server, outbox } = setUp();
  server.faults[125] = () => outbox.discard(outbox.list()[0].id);
  await add(outbox, 'cold', 125, 'dial');
  assert.deepEqual([server.calls, device.rows.size], [['value 125'], 0]);
});

test('two tabs keep each other’s items', async () => {
  const { server, outbox, start } = setUp();
  const otherTab = start();
  server.online = false;
  await Promise.all([add(outbox, 'cold', 1), add(otherTab, 'hot', 2), add(outbox, 'day', 3)]);
  await otherTab.reload();
  assert.deepEqual(states(otherTab), ['1 queued', '2 queued', '3 queued']);
  server.online = true;
  await Promise.all([outbox.drain(), otherTab.drain()]);
  assert.equal(new Set(server.ids).size, 3);
  assert.deepEqual(outbox.list(), []);
});

test('a failed write is reported, sends nothing and keeps the earlier value', async () => {
  const { device, server, outbox } = setUp();
  server.online = false;
  await add(outbox, 'cold', 1);
  device.storage.setItem = failWith(new Error('disk is full'));
  await assert.rejects(add(outbox, 'cold', 2), /disk is full/);
  assert.deepEqual([server.calls, states(outbox)], [[], ['1 queued']]);
});

test('records of a later release, and damaged ones, are left alone', async () => {
  const { device, server, outbox } = setUp();
  device.rows.set('outbox:user:a', JSON.stringify({ version: 2, id: 'a', kind: 'value', step: 'value' }));
  device.rows.set('outbox:user:b', JSON.stringify({ version: 1, id: 'b', kind: 'vote', step: 'cast' }));
  device.rows.set('outbox:user:c', '{"vers');
  await add(outbox, 'cold', 125);
  assert.deepEqual([server.calls, device.rows.size], [['value 125'], 3]);
});
