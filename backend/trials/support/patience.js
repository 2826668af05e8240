import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';

const PATIENCE_MS = 90_000;
const PAUSE_MS = 150;

/** Asks until `attempt` gives something truthy, and gives that. */
export async function eventually(what, attempt) {
  const deadline = performance.now() + PATIENCE_MS;
  for (;;) {
    const result = await attempt();
    if (result) return result;
    assert.ok(performance.now() < deadline, `Gave up waiting for ${what}.`);
    await pause(PAUSE_MS);
  }
}
