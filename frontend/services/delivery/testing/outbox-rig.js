import { randomUUID } from 'node:crypto';
import { createMutex } from '@ras/rules/support/mutex';
import { createOutbox } from '../outbox/outbox.js';

/** What outlives a restart: storage, photo files and the lock that tabs share. */
export function createDevice() {
  const rows = new Map();
  const storage = {
    entriesUnder: async (prefix) => [...rows].filter(([key]) => key.startsWith(prefix)),
    setItem: async (key, text) => void rows.set(key, text),
    removeItem: async (key) => void rows.delete(key),
  };
  return { rows, storage, photos: new Set(), lock: createMutex() };
}

/** Timers fire only when the test says so. */
function createManualClock() {
  const timers = new Set();
  return {
    now: Date.now,
    setTimeout(action, ms) {
      const timer = { action, ms };
      timers.add(timer);
      return timer;
    },
    clearTimeout: (timer) => timers.delete(timer),
    delays: () => [...timers].map(({ ms }) => ms),
    fire: () => [...timers].forEach((timer) => timers.delete(timer) && timer.action()),
  };
}

/** The real outbox on a device in memory. Its `stop()` stands for a kill: nothing is written after it. */
export function startOutbox(device, { userId = 'user', kinds, transport, onChange }) {
  const clock = createManualClock();
  const { storage, lock, photos } = device;
  const files = { exists: async (name) => photos.has(name) };
  const tools = { storage, lock, transport, files, clock, newId: randomUUID, onChange };
  return { ...createOutbox({ userId, kinds, ...tools }), clock };
}
