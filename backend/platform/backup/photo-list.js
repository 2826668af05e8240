import { setImmediate as nextTurn } from 'node:timers/promises';
import { mediaFileNames } from '../media/store.js';

const PAGE_ROWS = 1000;

/** The file names of each stored photo or document. */
export async function listPhotos(db) {
  const photos = [];
  for (let after = ''; ;) {
    const rows = await db
      .selectFrom('media')
      .selectAll()
      .where('id', '>', after)
      .orderBy('id')
      .limit(PAGE_ROWS)
      .execute();
    photos.push(...rows.map(mediaFileNames));
    if (rows.length < PAGE_ROWS) return photos;
    after = rows.at(-1).id;
    await nextTurn();
  }
}
