import { SECOND_MS } from '@ras/rules/durations';
import { backoffMs } from '../backoff.js';

/** Backoff by key. `onDue` is called when a wait runs out. */
export function createWaits(clock, onDue) {
  const failures = new Map();
  const timers = new Map();

  function cut(key) {
    clock.clearTimeout(timers.get(key));
    timers.delete(key);
  }

  return {
    has: (key) => timers.has(key),
    cut,
    cutAll: () => [...timers.keys()].forEach(cut),
    forget(key) {
      cut(key);
      failures.delete(key);
    },
    start(key, error) {
      if (timers.has(key)) return;
      failures.set(key, (failures.get(key) ?? 0) + 1);
      const askedMs = (error.details?.retryAfterSeconds ?? 0) * SECOND_MS;
      const finish = () => {
        timers.delete(key);
        onDue();
      };
      timers.set(key, clock.setTimeout(finish, Math.max(askedMs, backoffMs(failures.get(key)))));
    },
  };
}
