import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startWithMeter } from '../../backend/testing/meter-building.js';
import { plainImage } from '../../backend/testing/photos.js';
import { runHousehold } from './run.js';

const RUNS = Number(process.env.MODEL_RUNS ?? 100);
const FIRST_SEED = Number(process.env.MODEL_SEED ?? 1);
const SIDE_BY_SIDE = 8;

test(`${RUNS} households with two phones, cuts, proxies and restarts lose nothing, and the value typed last stands`, async (t) => {
  const building = await startWithMeter(t);
  const photoBytes = await plainImage(8, 8).jpeg().toBuffer();
  const totals = { readings: 0, faults: 0, superseded: 0 };
  let started = 0;

  async function runMany() {
    while (started < RUNS) {
      const seed = FIRST_SEED + started++;
      const counts = await runHousehold(building, seed, photoBytes).catch((cause) => {
        started = RUNS;
        throw new Error(`Seed ${seed} failed: ${cause.message}`, { cause });
      });
      for (const name of Object.keys(totals)) totals[name] += counts[name];
    }
  }
  await Promise.all(Array.from({ length: SIDE_BY_SIDE }, runMany));

  t.diagnostic(
    `${totals.readings} readings went through ${totals.faults} faults, and ${totals.superseded} were superseded`,
  );
  assert.ok(totals.readings > RUNS && totals.faults > RUNS && totals.superseded > RUNS / 10);
});
