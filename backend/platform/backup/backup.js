import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { appliedMigrations } from '../database/migrate.js';
import { photoFileName, photoFolder } from '../media/store.js';
import { instant } from '../time.js';
import { writeArchive } from './archive.js';
import { FORMAT, MANIFEST, pageEntry, photoEntry } from './format.js';

// Small, so that a server that backs itself up still answers between pages.
const PAGE_ROWS = 500;

async function* pagesOf(rows) {
  let page = [];
  for await (const row of rows) {
    if (page.push(row) < PAGE_ROWS) continue;
    yield page;
    page = [];
  }
  if (page.length > 0) yield page;
}

const nothingIfMissing = (error) => (error.code === 'ENOENT' ? null : Promise.reject(error));

/** Writes every table as of one moment, and the photos that they name. Gives the counts. */
export async function writeBackup({ config, database }, file, signal) {
  const counts = { rows: 0, photos: 0, missingPhotos: 0 };
  const photoKeys = [];

  async function addTables(add, db, rowsOf) {
    const manifest = { format: FORMAT, createdAt: instant(), migrations: await appliedMigrations(db) };
    await add(MANIFEST, JSON.stringify(manifest));
    for (const table of await database.tableNames(db)) {
      let number = 0;
      for await (const page of pagesOf(rowsOf(table))) {
        await add(pageEntry(table, ++number), JSON.stringify(page));
        counts.rows += page.length;
        if (table === 'media') photoKeys.push(...page.map(({ id }) => id));
      }
    }
  }

  async function addPhoto(add, key) {
    let isWhole = true;
    for (const name of [photoFileName(key), photoFileName(key, 'thumb')]) {
      const bytes = await readFile(path.join(photoFolder(config.dataDir), name)).catch(nothingIfMissing);
      if (bytes) await add(photoEntry(name), bytes);
      else isWhole = false;
    }
    counts[isWhole ? 'photos' : 'missingPhotos'] += 1;
  }

  async function addAll(add) {
    await database.snapshot((db, rowsOf) => addTables(add, db, rowsOf));
    // A photo never changes once its row exists, so the snapshot need not last for these.
    for (const key of photoKeys) await addPhoto(add, key);
  }

  await writeArchive(file, addAll, signal);
  return counts;
}
