import { setImmediate as nextTurn } from 'node:timers/promises';
import { mediaFileNames } from '../media/store.js';

const PAGE_ROWS = 1000;

/** Yields the file names of each stored photo or document. */
export async function* storedPhotos(db) {
  for (let after = ''; ;) {
    const rows = await db
      .selectFrom('media')
      .selectAll()
      .where('id', '>', after)
      .orderBy('id')
      .limit(PAGE_ROWS)
      .execute();
    yield* rows.map(mediaFileNames);
    if (rows.length < PAGE_ROWS) return;
    after = rows.at(-1).id;
    await nextTurn();
  }
}

export async function listPhotos(db) {
  const photos = [];
  for await (const names of storedPhotos(db)) photos.push(names);
  return photos;
}
