import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sqliteFile } from '../database/index.js';
import { applyMigrations, createMigrationsTable, splitMigrations } from '../database/migrate.js';
import { insertMany } from '../database/queries.js';
import { restartEvents } from '../events/log.js';
import { flushFolder, ifMissing } from '../folders.js';
import { photoFolder } from '../media/store.js';
import { OperatorError } from '../operator-error.js';
import { readArchive } from './archive.js';
import { FORMAT, MANIFEST, photoOfEntry, photoEntry, tableOfEntry } from './format.js';
import { readSharedPhoto } from './shared-photos.js';

/** Reads the whole file, so that a damaged one is refused before anything is changed. */
export async function checkBackup(file) {
  let manifest;
  let stray;
  try {
    for await (const { name, content } of readArchive(file)) {
      if (name === MANIFEST) manifest = JSON.parse(content);
      else if (!tableOfEntry(name) && !photoOfEntry(name)) stray = name;
    }
  } catch (error) {
    const problem = error.syscall ? "can't be read" : 'is damaged, cut short or not a backup';
    throw new OperatorError(`${file} ${problem}: ${error.message}`);
  }
  if (manifest?.format > FORMAT) {
    throw new OperatorError(`${file} comes from a newer release. Install that release or a later one.`);
  }
  const shared = Object.entries(manifest?.sharedPhotos ?? {});
  stray ??= shared.find(([name]) => !photoOfEntry(photoEntry(name)));
  if (stray || manifest?.format !== FORMAT) throw new OperatorError(`${file} was not made by ras backup.`);
  const usable = [];
  for (const [name, checksum] of shared) {
    if (await readSharedPhoto(path.dirname(file), name, checksum)) usable.push([name, checksum]);
  }
  return {
    file,
    shared: usable,
    unusableFiles: shared.length - usable.length,
    neverHeldFiles: manifest.missingFiles?.length ?? 0,
    createdAt: manifest.createdAt,
    ...splitMigrations(manifest.migrations),
  };
}

async function refuseUnlessEmpty({ config, database }, tx) {
  const hasTables = (await database.tableNames(tx)).length > 0;
  if (hasTables && config.databaseUrl) {
    throw new OperatorError('The database in DATABASE_URL already holds data. Restore into an empty one.');
  }
  if (hasTables || (config.databaseUrl && existsSync(sqliteFile(config.dataDir)))) {
    throw new OperatorError(
      `${config.dataDir} already holds data. Move it aside, or set RAS_DATA_DIR to an empty folder.`,
    );
  }
}

/**
 * Builds the tables as they were when the backup was made, fills them, and migrates them to today's.
 * One transaction holds it all, and the photos are on disk before it commits.
 */
export async function restoreBackup({ config, database }, { file, shared, had, missing }) {
  const folder = photoFolder(config.dataDir);
  const addedPhotos = [];

  // A photo that is in place already is left alone, so a restore beside the old photos needs no room.
  async function putPhoto(name, content) {
    const photo = path.join(folder, name);
    const present = await readFile(photo).catch(ifMissing(null));
    if (!present) addedPhotos.push(photo);
    if (!present?.equals(content)) await writeFile(photo, content, { flush: true });
  }

  async function load(tx) {
    // Migrations add rows of their own, such as the default settings.
    for (const table of (await database.tableNames(tx)).reverse()) await tx.deleteFrom(table).execute();
    await mkdir(folder, { recursive: true });
    for await (const { name, content } of readArchive(file)) {
      if (tableOfEntry(name)) await insertMany(tx, tableOfEntry(name), JSON.parse(content));
      if (photoOfEntry(name)) await putPhoto(photoOfEntry(name), content);
    }
    for (const [name, checksum] of shared) {
      await putPhoto(name, await readSharedPhoto(path.dirname(file), name, checksum));
    }
    await flushFolder(folder);
  }

  try {
    await database.transaction(async (tx) => {
      await refuseUnlessEmpty({ config, database }, tx);
      await createMigrationsTable(tx);
      await applyMigrations(tx, had);
      await database.checkingReferencesAfter(tx, () => load(tx));
      await applyMigrations(tx, missing);
      await restartEvents(tx);
    });
  } catch (error) {
    for (const photo of addedPhotos) await rm(photo, { force: true });
    throw error;
  }
}
