import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { readConfig } from '../platform/config.js';
import { openContext } from '../platform/context.js';
import { openDatabase } from '../platform/database/index.js';
import { createLog } from '../platform/log.js';
import { photoFolder } from '../platform/media/store.js';
import { digest } from '../platform/secrets.js';
import { emptyData } from './empty-data.js';

export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

/** As `emptyData`, but gives only the settings, and removes the data after the test. */
export async function scratchData(t, options) {
  const { env, remove } = await emptyData(options);
  t.after(remove);
  return env;
}

export const scratchFolder = async (t) => (await scratchData(t, { postgres: false })).RAS_DATA_DIR;

export async function withContext(env, work) {
  const context = await openContext(readConfig(env), createLog('error'));
  return work(context).finally(context.close);
}

/** Opens the database as it is, with no migration. */
export async function withDatabase(env, work) {
  const database = await openDatabase(readConfig(env), createLog('error'));
  return work(database).finally(database.close);
}

/** Every table's rows and every photo's hash, in an order that is the same on both databases. */
export async function contentsOf(env) {
  const tables = {};
  await withDatabase(env, async ({ reader, tableNames }) => {
    for (const table of await tableNames(reader)) {
      const rows = await reader.selectFrom(table).selectAll().execute();
      tables[table] = rows.map((row) => JSON.stringify(row)).sort();
    }
  });
  const folder = photoFolder(env.RAS_DATA_DIR);
  const photos = {};
  for (const name of await readdir(folder).catch(() => [])) {
    photos[name] = digest(await readFile(path.join(folder, name)));
  }
  return { tables, photos };
}

export const rowCounts = ({ tables }) =>
  Object.fromEntries(Object.entries(tables).map(([table, rows]) => [table, rows.length]));
