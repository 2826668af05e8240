import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@ras/rules/durations';
import { startBuilding } from '../testing/building.js';
import { advanceClock } from '../testing/clock.js';
import { createJobs } from './jobs.js';

async function guardedBuilding(t) {
  const building = await startBuilding(t, { env: { RAS_CLOCK_GUARD: 'on', RAS_BACKUPS: 'off' } });
  async function purgesAfter(ms) {
    await building.restart(() => advanceClock(ms));
    let ran = false;
    await createJobs([{ purges: true, run: () => (ran = true) }], building.context()).runAll();
    return ran;
  }
  return { ...building, purgesAfter };
}

test('a purge waits for a day after a jump either way, over restarts, and not after a short stop', async (t) => {
  const { purgesAfter } = await guardedBuilding(t);
  assert.equal(await purgesAfter(6 * DAY_MS), true);
  for (const jumpMs of [200 * DAY_MS, -200 * DAY_MS]) {
    assert.equal(await purgesAfter(jumpMs), false);
    assert.equal(await purgesAfter(23 * HOUR_MS), false);
    assert.equal(await purgesAfter(2 * HOUR_MS), true);
  }
});

test('a jump is seen at the first start after an upgrade, and at once while running', async (t) => {
  const { context, purgesAfter } = await guardedBuilding(t);
  await context().write((tx) => tx.deleteFrom('serverNotes').execute());
  assert.equal(await purgesAfter(200 * DAY_MS), false);
  assert.equal(await purgesAfter(2 * DAY_MS), true);
  advanceClock(30 * DAY_MS);
  assert.equal(await context().clock.hasJumped(), true);
});

test('jobs keep to their pattern when the clock is put back under them', { timeout: 20_000 }, async (t) => {
  const { context } = await guardedBuilding(t);
  const runs = new EventEmitter();
  const jobs = createJobs([{ every: '* * * * * *', run: () => runs.emit('run') }], context());
  t.after(jobs.stop);
  jobs.schedule();
  await once(runs, 'run');
  advanceClock(-200 * DAY_MS);
  await once(runs, 'run');
});
