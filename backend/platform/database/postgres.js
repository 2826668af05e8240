import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

const CHANNEL = 'ras_commits';
const WRITER_LOCK = 7_270_001;
const RELISTEN_MS = 1000;

const NUMERIC_TYPES = [pg.types.builtins.INT8, pg.types.builtins.NUMERIC];
const types = {
  getTypeParser: (oid, format) =>
    NUMERIC_TYPES.includes(oid) ? Number : pg.types.getTypeParser(oid, format),
};

export function openPostgres(connectionString, log) {
  const connection = { connectionString, types, connectionTimeoutMillis: 10_000, keepAlive: true };
  const noteLoss = (err) => log.warn({ err }, 'lost a database connection');

  function kyselyOverPool(max) {
    const pool = new pg.Pool({ ...connection, max });
    pool.on('error', noteLoss);
    // The query in flight reports the same error; unheard here, it would end the process.
    pool.on('connect', (client) => client.on('error', () => {}));
    return new Kysely({ dialect: new PostgresDialect({ pool }) });
  }

  const reader = kyselyOverPool(8);
  const writer = kyselyOverPool(1);
  let asked = 0;
  let listener;
  let relisten;
  let closed = false;

  function listen(onCommit) {
    listener = new pg.Client(connection);
    listener.on('notification', onCommit).on('error', noteLoss);
    listener.once('end', () => {
      if (!closed) relisten = setTimeout(listen, RELISTEN_MS, onCommit);
    });
    listener
      .connect()
      .then((client) => client.query(`listen ${CHANNEL}`))
      .then(onCommit, noteLoss);
  }

  return {
    kind: 'postgres',
    reader,
    // Another instance may have committed at any moment, so no two calls are equal.
    version: () => ++asked,
    onCommitElsewhere: listen,

    transaction: (work) =>
      writer.transaction().execute(async (tx) => {
        // One writer at a time across instances, as in SQLite: no races, and events number in commit order.
        await sql`select pg_advisory_xact_lock(${WRITER_LOCK}), pg_notify(${CHANNEL}, '')`.execute(tx);
        await work(tx);
      }),

    async close() {
      closed = true;
      clearTimeout(relisten);
      await Promise.all([listener?.end(), reader.destroy(), writer.destroy()]);
    },
  };
}
