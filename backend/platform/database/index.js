import path from 'node:path';
import { SettingError } from '../config.js';
import { prepareFolder } from '../folders.js';

export const sqliteFile = (dataDir) => path.join(dataDir, 'ras.sqlite');

/**
 * Gives one shape for both databases: `reader` (Kysely, committed data only), `transaction(work)`
 * (exclusive), `version()` (differs whenever data may have changed), `onCommitElsewhere` and `close`.
 * Backups also use `tableNames(db)` (oldest first), `snapshot(work)`, `checkingReferencesAfter(tx, work)`
 * and `unlessBusyElsewhere(work)`.
 */
export async function openDatabase(config, log) {
  await prepareFolder('RAS_DATA_DIR', config.dataDir);
  try {
    if (config.databaseUrl)
      return await (await import('./postgres.js')).openPostgres(config.databaseUrl, log);
    return (await import('./sqlite.js')).openSqlite(sqliteFile(config.dataDir));
  } catch (error) {
    const setting = config.databaseUrl ? 'DATABASE_URL' : 'RAS_DATA_DIR';
    throw new SettingError(setting, `leads to a database that can't be used: ${error.message || error.code}`);
  }
}
