import { mkdir } from 'node:fs/promises';

/**
 * Gives one shape for both databases: `reader` (Kysely, committed data only), `transaction(work)`
 * (exclusive), `version()` (differs whenever data may have changed), `onCommitElsewhere` and `close`.
 */
export async function openDatabase(config, log) {
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  if (config.databaseUrl) return (await import('./postgres.js')).openPostgres(config.databaseUrl, log);
  return (await import('./sqlite.js')).openSqlite(config.dataDir);
}
