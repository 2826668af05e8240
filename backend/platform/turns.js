import { setImmediate as nextTurn } from 'node:timers/promises';

/** Gives a long list or a generator's items in parts, and other requests their turn in between: SQLite never yields. */
export async function* inTurns(items, size = 25) {
  let part = [];
  for (const item of items) {
    if (part.length === size) {
      yield part;
      part = [];
      await nextTurn();
    }
    part.push(item);
  }
  if (part.length > 0) yield part;
}
