import { existsSync } from 'node:fs';
import { OperatorError } from '../operator-error.js';
import { openDatabase, sqliteFile } from './index.js';

/** For a command that takes the database as it is, with no migration. */
export async function withDatabase(config, log, work) {
  const database = await openDatabase(config, log);
  return work({ config, database }).finally(database.close);
}

/** The same, for one that must not make a database where there is none. */
export async function withExistingDatabase(config, log, work) {
  const place = config.databaseUrl ? 'the database in DATABASE_URL' : `${config.dataDir}. Check RAS_DATA_DIR`;
  const noData = new OperatorError(`There is no data in ${place}.`);
  if (!config.databaseUrl && !existsSync(sqliteFile(config.dataDir))) throw noData;

  return withDatabase(config, log, async ({ database }) => {
    if (!(await database.tableNames(database.reader)).includes('migrations')) throw noData;
    return work({ config, database });
  });
}
