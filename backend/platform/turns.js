import { setImmediate as nextTurn } from 'node:timers/promises';

/** Gives a long list or stream in parts, and other requests their turn in between, since SQLite never yields. */
export async function* inTurns(items, size = 25) {
  let part = [];
  for await (const item of items) {
    if (part.length === size) {
      yield part;
      part = [];
      await nextTurn();
    }
    part.push(item);
  }
  if (part.length > 0) yield part;
}
