import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import fc from 'fast-check';
import { startBuilding } from '../testing/building.js';
import { fileForm } from '../testing/client.js';
import { onPostgres } from '../testing/data.js';
import { STAND_IN, issueBill } from '../testing/money.js';
import { plainImage } from '../testing/photos.js';
import { startBuildingProcess } from '../testing/server-process.js';
import { audit } from './support/audit.js';
import { startLoad } from './support/load.js';
import { startOwnPostgres, withoutPostgres } from './support/own-postgres.js';
import { eventually } from './support/patience.js';
import { SEED, TRIAL, isFull } from './support/sizes.js';
import { mountSmallDisk } from './support/small-disk.js';

const KILLS = isFull ? 100 : 3;
const DATABASE_STOPS = isFull ? 10 : 2;
const DISK_FILLS = isFull ? 10 : 1;

async function startUnderLoad(t, env, afterwards) {
  const building = await startBuildingProcess({ env: { ...STAND_IN, ...env } }).catch(async (error) => {
    await afterwards?.();
    throw error;
  });
  t.after(() => building.close().finally(afterwards));
  return { building, load: await startLoad(t, building) };
}

async function refusalsBegin({ troubles: { unavailable } }) {
  const before = unavailable.length;
  await eventually('refusals', () => unavailable.length >= before + 20);
}

function assertClear(errors) {
  for (const { code, message } of errors) {
    assert.match(code, /^(provider_)?unavailable$/);
    assert.match(message, /Try again shortly/);
  }
}

test(`${KILLS} kills under load lose and double nothing that was acknowledged`, TRIAL, async (t) => {
  const { building, load } = await startUnderLoad(t);
  for (const delayMs of fc.sample(fc.noBias(fc.nat(300)), { seed: SEED, numRuns: KILLS })) {
    await load.progress();
    await pause(delayMs);
    await building.restart({ signal: 'SIGKILL' });
  }
  await load.progress();
  await audit(t, building, load);
});

test(
  'while PostgreSQL is down the server answers 503, and then it goes on by itself',
  { ...TRIAL, skip: withoutPostgres || (!onPostgres && 'runs with the PostgreSQL tests') },
  async (t) => {
    const postgres = await startOwnPostgres();
    const { building, load } = await startUnderLoad(t, { DATABASE_URL: postgres.url }, postgres.remove);
    for (let stops = 0; stops < DATABASE_STOPS; stops++) {
      await load.progress();
      // An immediate stop is a crash: no checkpoint, and recovery from the log at the next start.
      await postgres.stop(stops % 2 ? 'immediate' : 'fast');
      await refusalsBegin(load);
      await building.anonymous.refused('503 unavailable', 'GET', '/health');
      await postgres.start();
    }
    await load.progress();
    assertClear(load.troubles.unavailable);
    await audit(t, building, load);
  },
);

test(
  'while PostgreSQL is frozen the server answers 503 within seconds, and then it goes on by itself',
  { ...TRIAL, skip: withoutPostgres || (!onPostgres && 'runs with the PostgreSQL tests') },
  async (t) => {
    const postgres = await startOwnPostgres();
    const { building, load } = await startUnderLoad(t, { DATABASE_URL: postgres.url }, postgres.remove);
    const refusalMs = async (person, path) => {
      const startedAt = performance.now();
      await person.refused('503 unavailable', 'GET', path);
      return Math.round(performance.now() - startedAt);
    };
    await load.progress();
    postgres.freeze();
    try {
      const first = await Promise.all([
        refusalMs(building.anonymous, '/health'),
        refusalMs(building.manager, '/me'),
      ]);
      t.diagnostic(
        `First refusals after ${first} ms, and the next after ${await refusalMs(building.anonymous, '/health')}`,
      );
      await refusalsBegin(load);
    } finally {
      postgres.thaw();
    }
    await load.progress();
    assertClear(load.troubles.unavailable);
    await audit(t, building, load);
  },
);

test(
  'on a full disk the server reads, refuses writes with 503, restarts, and goes on once there is room',
  { ...TRIAL, skip: onPostgres && 'runs with the SQLite tests' },
  async (t) => {
    const disk = await mountSmallDisk(64);
    if (!disk) return t.skip('needs the right to mount a tmpfs');
    const env = { RAS_DATA_DIR: disk.folder, TMPDIR: disk.folder };
    const { building, load } = await startUnderLoad(t, env, disk.remove);
    const { manager } = building;
    const uploads = {
      '/media': fileForm(await plainImage().jpeg().toBuffer()),
      '/imports/register': fileForm('apartment,area\n800,31.5'),
    };

    for (let fills = 0; fills < DISK_FILLS; fills++) {
      await load.progress();
      await disk.fill();
      await refusalsBegin(load);
      await disk.fill();
      for (const [path, form] of Object.entries(uploads)) {
        await manager.refused('503 unavailable', 'POST', path, form);
      }
      assert.ok((await manager.get('/news')).items.length > 0);
      await disk.free();
    }

    await load.progress();
    await disk.fill();
    await building.restart({ signal: 'SIGKILL' });
    assert.ok((await manager.get('/news')).items.length > 0);
    await disk.free();
    await load.progress();
    assertClear(load.troubles.unavailable);
    await audit(t, building, load);
  },
);

test('a payment that a crash left without a page gives way to its payer, and to nobody else', async (t) => {
  const building = await startBuilding(t, { env: STAND_IN });
  const payer = await building.addResident();
  const housemate = await building.addResident(payer.apartment);
  const subject = { billId: (await issueBill(building, payer.apartment)).id };
  const stranded = await payer.post('/payments', subject);
  await building.context().write((tx) => tx.updateTable('payments').set({ url: null }).execute());

  await housemate.refused('409 payment_pending', 'POST', '/payments', subject);
  const presses = await Promise.all([1, 2, 3].map(() => payer.request('POST', '/payments', subject)));
  assert.deepEqual(presses.map(({ status }) => status).sort(), [200, 409, 409]);
  assert.equal((await payer.get(`/payments/${stranded.id}`)).status, 'cancelled');
});
