import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { appliedMigrations } from '../database/migrate.js';
import { roomForBackup } from '../disk.js';
import { ifMissing } from '../folders.js';
import { photoFolder } from '../media/store.js';
import { instant } from '../time.js';
import { inTurns } from '../turns.js';
import { writeArchive } from './archive.js';
import { FORMAT, MANIFEST, pageEntry, photoEntry } from './format.js';
import { listPhotos } from './photo-list.js';
import { sharedPhotos } from './shared-photos.js';

// Small, so that a server that backs itself up still answers between pages.
const PAGE_ROWS = 500;

async function addTables(add, { database, db, rowsOf }, moreInManifest) {
  const manifest = { format: FORMAT, createdAt: instant(), migrations: await appliedMigrations(db) };
  await add(MANIFEST, JSON.stringify({ ...manifest, ...moreInManifest }));
  let rows = 0;
  for (const table of await database.tableNames(db)) {
    let number = 0;
    for await (const page of inTurns(rowsOf(table), PAGE_ROWS)) {
      await add(pageEntry(table, ++number), JSON.stringify(page));
      rows += page.length;
    }
  }
  return rows;
}

/** Writes every table as of one moment, and the photos that they name, to one file. Gives the counts. */
export async function writeBackup({ config, database }, file, signal) {
  const counts = { rows: 0, photos: 0, missingPhotos: 0 };

  async function addPhoto(add, names) {
    let isWhole = true;
    for (const name of names) {
      const bytes = await readFile(path.join(photoFolder(config.dataDir), name)).catch(ifMissing(null));
      if (bytes) await add(photoEntry(name), bytes);
      else isWhole = false;
    }
    counts[isWhole ? 'photos' : 'missingPhotos'] += 1;
  }

  async function addAll(add) {
    let photos;
    await database.snapshot(async (db, rowsOf) => {
      photos = await listPhotos(db);
      counts.rows = await addTables(add, { database, db, rowsOf });
    });
    // A photo never changes once its row exists, so the snapshot need not last for these.
    for (const names of photos) await addPhoto(add, names);
  }

  await writeArchive(file, addAll, { signal, room: await roomForBackup(path.dirname(file), config.dataDir) });
  return counts;
}

/**
 * As `writeBackup`, but the photos go to the folder that the `earlier` backups beside `file` share.
 * Gives what it added to the manifest.
 */
export async function writeSharingBackup({ config, database }, file, { earlier, signal }) {
  const room = await roomForBackup(path.dirname(file), config.dataDir);
  const isDamaged = await database.isDamaged();
  const shared = sharedPhotos({
    dataDir: config.dataDir,
    backupDir: path.dirname(file),
    earlier,
    room,
    signal,
  });
  let outcome;
  try {
    await database.snapshot(async (db, rowsOf) => {
      const stored = await shared.store((await listPhotos(db)).flat());
      outcome = { ...stored, isWhole: !isDamaged && stored.missingFiles.length === 0 };
      await writeArchive(file, (add) => addTables(add, { database, db, rowsOf }, outcome), { signal, room });
    });
  } catch (error) {
    if (!existsSync(file)) await shared.undo();
    throw error;
  }
  return outcome;
}
