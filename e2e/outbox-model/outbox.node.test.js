import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startWithMeter } from '../../backend/testing/meter-building.js';
import { plainImage } from '../../backend/testing/photos.js';
import { runHousehold } from './run.js';

const RUNS = Number(process.env.MODEL_RUNS ?? 200);
const FIRST_SEED = Number(process.env.MODEL_SEED ?? 1);
const SIDE_BY_SIDE = 8;

test(`${RUNS} households with cuts, lost answers and restarts lose, double and reorder nothing`, async (t) => {
  const building = await startWithMeter(t);
  const photoBytes = await plainImage(8, 8).jpeg().toBuffer();
  const totals = { readings: 0, faults: 0 };
  let started = 0;

  async function runMany() {
    while (started < RUNS) {
      const seed = FIRST_SEED + started++;
      const { readings, faults } = await runHousehold(building, seed, photoBytes).catch((cause) => {
        started = RUNS;
        throw new Error(`Seed ${seed} failed: ${cause.message}`, { cause });
      });
      totals.readings += readings;
      totals.faults += faults;
    }
  }
  await Promise.all(Array.from({ length: SIDE_BY_SIDE }, runMany));

  t.diagnostic(`${totals.readings} readings went through ${totals.faults} faults`);
  assert.ok(totals.readings > RUNS && totals.faults > RUNS);
});
