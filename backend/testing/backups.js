import { randomBytes, randomUUID } from 'node:crypto';
import { open, readdir, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS } from '@ras/rules/durations';
import { sql } from 'kysely';
import { restoreFrom } from '../platform/backup/commands.js';
import { readConfig } from '../platform/config.js';
import { sqliteFile } from '../platform/database/index.js';
import { insertMany } from '../platform/database/queries.js';
import { createLog } from '../platform/log.js';
import { mediaFileNames, photoFolder } from '../platform/media/store.js';
import { instant } from '../platform/time.js';
import { advanceClock } from './clock.js';
import { contentsOf, scratchData, withDatabase } from './data.js';

/** Stores photos of random bytes, which no archive can shrink, attached so that they stay. Gives their keys. */
export async function addBulkyPhotos({ config, db, write }, count, [fullBytes, thumbBytes]) {
  const { id: ownerId } = await db.selectFrom('users').select('id').limit(1).executeTakeFirst();
  const rows = Array.from({ length: count }, () => ({ id: randomUUID(), ownerId, createdAt: instant() }));
  for (const row of rows) {
    const [full, thumb] = mediaFileNames(row).map((name) => path.join(photoFolder(config.dataDir), name));
    await writeFile(full, randomBytes(fullBytes));
    await writeFile(thumb, randomBytes(thumbBytes));
  }
  await write(async (tx) => {
    await insertMany(tx, 'media', rows);
    await insertMany(
      tx,
      'attachments',
      rows.map(({ id }) => ({ mediaId: id, kind: 'reading', subjectId: id })),
    );
  });
  return rows.map(({ id }) => id);
}

export async function passNights(building, nights = 1) {
  for (let night = 0; night < nights; night++) {
    advanceClock(DAY_MS);
    await building.runJobs();
  }
}

export const archivesIn = async (folder) =>
  (await readdir(folder)).filter((name) => name.includes('.tar.gz')).sort();

export async function bytesIn(folder) {
  let bytes = 0;
  for (const name of await readdir(folder, { recursive: true })) {
    const entry = await stat(path.join(folder, name));
    if (entry.isFile()) bytes += entry.size;
  }
  return bytes;
}

/** The tables and photos that a backup gives on empty data. */
export async function restoredContents(t, file, options) {
  const target = await scratchData(t);
  await restoreFrom(file, readConfig(target), createLog('error'), options);
  return contentsOf(target);
}

/** Overwrites a table's first page in a stopped server's SQLite file. */
export async function damageTable(env, table) {
  const { rows } = await withDatabase(env, ({ reader }) =>
    sql`select rootpage, page_size as size from sqlite_schema, pragma_page_size where name = ${table}`.execute(
      reader,
    ),
  );
  const [{ rootpage, size }] = rows;
  const file = await open(sqliteFile(env.RAS_DATA_DIR), 'r+');
  await file.write(Buffer.alloc(size, 0xff), 0, size, (rootpage - 1) * size).finally(() => file.close());
}
