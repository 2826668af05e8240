import { existsSync, statSync } from 'node:fs';
import { openDatabase, sqliteFile } from '../database/index.js';
import { OperatorError } from '../operator-error.js';
import { writeBackup } from './backup.js';
import { checkBackup, restoreBackup } from './restore.js';

// Neither command migrates first: a backup changes nothing, and a restore needs an empty database.
async function withDatabase(config, log, work) {
  const database = await openDatabase(config, log);
  return work({ config, database }).finally(database.close);
}

const explaining = (outcome) => (error) => {
  throw error instanceof OperatorError ? error : new OperatorError(`${outcome}: ${error.message}`);
};

export async function backUpTo(file, config, log) {
  const existing = statSync(file, { throwIfNoEntry: false });
  if (existing && !(existing.isFile() && existing.size === 0)) {
    throw new OperatorError(`${file} already exists. Give the backup a new name.`);
  }
  const place = config.databaseUrl ? 'the database in DATABASE_URL' : `${config.dataDir}. Check RAS_DATA_DIR`;
  const noData = new OperatorError(`There is no data in ${place}.`);
  if (!config.databaseUrl && !existsSync(sqliteFile(config.dataDir))) throw noData;

  return withDatabase(config, log, async ({ database }) => {
    if (!(await database.tableNames(database.reader)).includes('migrations')) throw noData;
    return writeBackup({ config, database }, file);
  }).catch(explaining('No backup was made'));
}

export async function restoreFrom(file, config, log) {
  const backup = await checkBackup(file);
  await withDatabase(config, log, (data) => restoreBackup(data, backup)).catch(
    explaining('Nothing was restored'),
  );
  return backup;
}
