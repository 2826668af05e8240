import { listPhotos } from '../../platform/backup/photo-list.js';
import { namesIn } from '../../platform/folders.js';
import { photoFolder } from '../../platform/media/store.js';
import { readNote, writeNote } from '../../platform/server-notes.js';

const ACCEPTED = 'photos accepted as lost';

const acceptedAsLost = async (db) => (await readNote(db, ACCEPTED)) ?? [];

/** `missing` has the first file name of each photo that lacks a file, unless its loss was accepted. */
export async function findMissingPhotos(db, config) {
  // Rows first: a photo's files are on disk before its row is.
  const photos = await listPhotos(db);
  const present = new Set(await namesIn(photoFolder(config.dataDir)));
  const accepted = new Set(await acceptedAsLost(db));
  const missing = photos
    .filter((names) => !names.every((name) => present.has(name)) && !accepted.has(names[0]))
    .map(([name]) => name);
  return { stored: photos.length, missing };
}

/** Ends the warning about the photos that are missing now, so that the next one is noticed. Gives their number. */
export async function acceptMissingPhotos({ db, config, write }) {
  const { missing } = await findMissingPhotos(db, config);
  await write(async (tx) => writeNote(tx, ACCEPTED, [...(await acceptedAsLost(tx)), ...missing]));
  return missing.length;
}
