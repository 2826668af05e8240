import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, sql } from 'kysely';
import { LRUCache } from 'lru-cache';

export const sqliteFile = (dataDir) => path.join(dataDir, 'ras.sqlite');

function kyselyOver(connection) {
  const statements = new LRUCache({ max: 400, memoMethod: (text) => connection.prepare(text) });
  const database = { prepare: (text) => statements.memo(text), close: () => connection.close() };
  return new Kysely({ dialect: new SqliteDialect({ database }) });
}

export function openSqlite(dataDir) {
  const writing = new Sqlite(sqliteFile(dataDir));
  writing.pragma('journal_mode = WAL');
  // A reopened WAL file falls back to NORMAL, which can lose a commit in a power cut.
  writing.pragma('synchronous = FULL');
  writing.pragma('foreign_keys = ON');
  // A second connection, so that readers never see a transaction that has not committed.
  const reading = new Sqlite(sqliteFile(dataDir), { readonly: true });
  const writer = kyselyOver(writing);
  const reader = kyselyOver(reading);
  const dataVersion = reading.prepare('pragma data_version').pluck();

  return {
    kind: 'sqlite',
    reader,
    version: () => dataVersion.get(),
    onCommitElsewhere() {},

    async transaction(work) {
      await sql`begin immediate`.execute(writer);
      try {
        await work(writer);
        await sql`commit`.execute(writer);
      } finally {
        if (writing.inTransaction) writing.exec('rollback');
      }
    },

    async close() {
      reading.close();
      writing.close();
    },
  };
}
