import { DAY_MS, HOUR_MS } from '@ras/rules/durations';
import { newestEventAt } from './events/log.js';
import { readNote, writeNote } from './server-notes.js';

const NOTE = 'clock';
// A stop this long can't be told from a wrong clock, and is treated as one.
const JUMP_MS = 7 * DAY_MS;
const DOUBT_MS = DAY_MS;

/** What the note would say if it were written now, and whether it is worth writing. */
async function lookAtClock(db) {
  const now = Date.now();
  const stored = await readNote(db, NOTE);
  // Data from before the first note still shows when it was last in use.
  const seenAt = stored?.seenAt ?? (await newestEventAt(db)) ?? now;
  const movedMs = Math.abs(now - seenAt);
  const jumpedAt = movedMs > JUMP_MS ? now : (stored?.jumpedAt ?? null);
  const isInDoubt = jumpedAt !== null && Math.abs(now - jumpedAt) < DOUBT_MS;
  return {
    note: { seenAt: now, jumpedAt: isInDoubt ? jumpedAt : null },
    isNews: !stored || movedMs > HOUR_MS,
  };
}

/** `hasJumped()` is true for a day after the clock moved by over a week, either way. Nothing may expire then. */
export function createClockGuard({ config, db, write }) {
  return {
    hasJumped: async () => config.clockGuard && (await lookAtClock(db)).note.jumpedAt !== null,

    job: {
      name: 'note the time',
      every: '* * * * *',
      async run() {
        if (!config.clockGuard || !(await lookAtClock(db)).isNews) return;
        await write(async (tx) => writeNote(tx, NOTE, (await lookAtClock(tx)).note));
      },
    },
  };
}
