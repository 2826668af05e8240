import { stat } from 'node:fs/promises';
import path from 'node:path';
import { storedPhotos } from '../../platform/backup/photo-list.js';
import { ifMissing, namesIn } from '../../platform/folders.js';
import { photoFolder } from '../../platform/media/store.js';
import { readNote, writeNote } from '../../platform/server-notes.js';

const ACCEPTED = 'photos accepted as lost';

const acceptedAsLost = async (db) => (await readNote(db, ACCEPTED)) ?? [];

/** `missing` has the first file name of each photo that lacks a file, unless its loss was accepted. */
export async function findMissingPhotos(db, config) {
  const folder = photoFolder(config.dataDir);
  const present = await namesIn(folder);
  const accepted = new Set(await acceptedAsLost(db));
  // One that was not in the listing may have been uploaded since.
  const isThere = async (name) =>
    present.has(name) || Boolean(await stat(path.join(folder, name)).catch(ifMissing(null)));
  const found = { stored: 0, missing: [] };
  for await (const names of storedPhotos(db)) {
    found.stored += 1;
    if (!accepted.has(names[0]) && (await Promise.all(names.map(isThere))).includes(false))
      found.missing.push(names[0]);
  }
  return found;
}

/** Ends the warning about the photos that are missing now, so that the next one is noticed. Gives their number. */
export async function acceptMissingPhotos({ db, config, write }) {
  const { missing } = await findMissingPhotos(db, config);
  await write(async (tx) => writeNote(tx, ACCEPTED, [...(await acceptedAsLost(tx)), ...missing]));
  return missing.length;
}
