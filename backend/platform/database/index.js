import { statSync } from 'node:fs';
import path from 'node:path';
import { howToRestore } from '../backup/lost-data.js';
import { SettingError } from '../config.js';
import { prepareFolder } from '../folders.js';
import { DATA_GONE, isDamage } from './faults.js';

export const sqliteFile = (dataDir) => path.join(dataDir, 'ras.sqlite');

async function connect(config, log) {
  try {
    if (config.databaseUrl)
      return await (await import('./postgres.js')).openPostgres(config.databaseUrl, log);
    return (await import('./sqlite.js')).openSqlite(sqliteFile(config.dataDir));
  } catch (error) {
    const setting = config.databaseUrl ? 'DATABASE_URL' : 'RAS_DATA_DIR';
    const advice = isDamage(error) ? `. ${await howToRestore(config)}` : '';
    throw new SettingError(
      setting,
      `leads to a database that can't be used: ${error.message || error.code}${advice}`,
    );
  }
}

// SQLite goes on committing to a file that was deleted or replaced, and all of that is lost at the next start.
function watchPlace(place) {
  const { ino } = statSync(place);
  return () => {
    if (statSync(place, { throwIfNoEntry: false })?.ino === ino) return;
    throw Object.assign(new Error(`${place} was deleted or replaced.`), { code: DATA_GONE });
  };
}

/**
 * Gives one shape for both databases: `reader` (Kysely, committed data only), `transaction(work)`
 * (exclusive), `version()` (differs whenever data may have changed), `onCommitElsewhere`, `assertInPlace`
 * and `close`. Backups also use `tableNames(db)` (oldest first), `snapshot(work)`, `isDamaged()`,
 * `checkingReferencesAfter(tx, work)` and `unlessBusyElsewhere(work)`.
 */
export async function openDatabase(config, log) {
  await prepareFolder('RAS_DATA_DIR', config.dataDir);
  const database = await connect(config, log);
  const assertInPlace = watchPlace(config.databaseUrl ? config.dataDir : sqliteFile(config.dataDir));
  return {
    ...database,
    assertInPlace,
    transaction: (work) =>
      database.transaction(async (tx) => {
        await work(tx);
        assertInPlace();
      }),
  };
}
