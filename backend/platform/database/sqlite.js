import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { HOUR_MS } from '@ras/rules/durations';
import { inThread } from '../threads.js';
import { isDamage } from './faults.js';
import { runDirectly } from './queries.js';

// A checkpoint holds up every request, for up to 20 ms a thousand pages. Fewer pages would mean more flushes.
const PAGES_BETWEEN_CHECKPOINTS = 2000;

/** On Node 20 the library takes twice as long to give rows as objects as it takes to give lists, named here. */
function namingRows(statement) {
  if (!statement.reader) return statement;
  let names = [];
  statement.raw();

  function named(values) {
    // A migration may have added a column since the statement was last run.
    if (values.length !== names.length) names = statement.columns().map(({ name }) => name);
    const row = {};
    for (let at = 0; at < names.length; at++) row[names[at]] = values[at];
    return row;
  }

  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(named),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield named(values);
    },
  };
}

function kyselyOver(connection) {
  const statements = new LRUCache({ max: 400, memoMethod: (text) => namingRows(connection.prepare(text)) });
  const database = { prepare: (text) => statements.memo(text), close: () => connection.close() };
  const db = new Kysely({ dialect: new SqliteDialect({ database }) });
  runDirectly(db, (text, parameters) => {
    const statement = database.prepare(text);
    if (statement.reader) return statement.all(parameters);
    statement.run(parameters);
    return [];
  });
  return db;
}

async function tableNames(db) {
  const { rows } = await sql`
    select name from sqlite_schema where type = 'table' and name not glob 'sqlite_*' order by rowid
  `.execute(db);
  return rows.map(({ name }) => name);
}

function tryLock(connection) {
  try {
    connection.exec('begin immediate');
    return true;
  } catch (error) {
    if (error.code === 'SQLITE_BUSY') return false;
    throw error;
  }
}

/** Reads every page, so it runs in a thread. */
export function failsCheck(file) {
  const connection = new Sqlite(file, { readonly: true });
  try {
    return connection.pragma('quick_check(1)', { simple: true }) !== 'ok';
  } catch (error) {
    if (isDamage(error)) return true;
    throw error;
  } finally {
    connection.close();
  }
}

export function openSqlite(file) {
  const writing = new Sqlite(file);
  writing.pragma('journal_mode = WAL');
  // A reopened WAL file falls back to NORMAL, which can lose a commit in a power cut.
  writing.pragma('synchronous = FULL');
  writing.pragma('foreign_keys = ON');
  // A deleted account's phone would otherwise stay in the file's free space.
  writing.pragma('secure_delete = ON');
  // Each write's savepoint would otherwise be journalled to a temporary file.
  writing.pragma('temp_store = MEMORY');
  writing.pragma(`wal_autocheckpoint = ${PAGES_BETWEEN_CHECKPOINTS}`);
  // A second connection, so that readers never see a transaction that has not committed.
  const reading = new Sqlite(file, { readonly: true });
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

    tableNames,
    isDamaged: () => inThread(import.meta.url, 'failsCheck', file, { timeoutMs: HOUR_MS }),

    // The lock is an empty database's, which the system frees if its holder dies.
    async unlessBusyElsewhere(work) {
      const lock = new Sqlite(`${file}-lock`, { timeout: 0 });
      try {
        if (tryLock(lock)) await work();
      } finally {
        lock.close();
      }
    },

    /** Gives `work` the data as of one moment, and `rowsOf(table)`, which streams. Writers are not held up. */
    async snapshot(work) {
      const db = kyselyOver(new Sqlite(file, { readonly: true }));
      try {
        await sql`begin`.execute(db);
        await work(db, (table) => db.selectFrom(table).selectAll().stream());
      } finally {
        await db.destroy();
      }
    },

    async checkingReferencesAfter(tx, work) {
      await sql`pragma defer_foreign_keys = on`.execute(tx);
      await work();
    },

    async close() {
      reading.close();
      writing.close();
    },
  };
}
