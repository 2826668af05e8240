import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { watchForFreeze } from './postgres-watch.js';

const CHANNEL = 'ras_commits';
const WRITER_LOCK = 7_270_001;
const BACKUP_LOCK = 7_270_002;
const RELISTEN_MS = 1000;

const NUMERIC_TYPES = [pg.types.builtins.INT8, pg.types.builtins.NUMERIC];
const types = {
  getTypeParser: (oid, format) =>
    NUMERIC_TYPES.includes(oid) ? Number : pg.types.getTypeParser(oid, format),
};

async function checkEncoding(db) {
  const [{ server_encoding: encoding }] = (await sql`show server_encoding`.execute(db)).rows;
  if (encoding !== 'UTF8') throw new Error(`its encoding is ${encoding}, and it must be UTF8.`);
}

async function tableNames(db) {
  const { rows } = await sql`
    select relname from pg_class
    where relkind = 'r' and relnamespace = current_schema()::regnamespace order by oid
  `.execute(db);
  return rows.map(({ relname }) => relname);
}

async function* rowsOf(tx, table) {
  await sql`declare backup cursor for select * from ${sql.id(table)}`.execute(tx);
  for (;;) {
    const { rows } = await sql`fetch 500 from backup`.execute(tx);
    if (rows.length === 0) break;
    yield* rows;
  }
  await sql`close backup`.execute(tx);
}

// Only a superuser may switch the checks off, but the tables' owner may drop them and add them back.
async function checkingReferencesAfter(tx, work) {
  const { rows: references } = await sql`
    select relname, conname, pg_get_constraintdef(pg_constraint.oid) as definition
    from pg_constraint join pg_class on pg_class.oid = conrelid
    where contype = 'f' and connamespace = current_schema()::regnamespace
  `.execute(tx);
  for (const { relname, conname } of references) {
    await tx.schema.alterTable(relname).dropConstraint(conname).execute();
  }
  await work();
  for (const { relname, conname, definition } of references) {
    await sql`alter table ${sql.id(relname)} add constraint ${sql.id(conname)} ${sql.raw(definition)}`.execute(
      tx,
    );
  }
}

// Options in the address would replace those given beside it, so this one joins them there.
function readOnly(connectionString) {
  const url = new URL(connectionString);
  const own = url.searchParams.get('options') ?? process.env.PGOPTIONS ?? '';
  url.searchParams.set('options', `${own} -c default_transaction_read_only=on`.trim());
  return url.href;
}

export async function openPostgres(connectionString, log) {
  const watch = watchForFreeze(connectionString);
  const connection = {
    connectionString,
    types,
    stream: watch.newSocket,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  };
  let closed = false;
  // Closing may cut off a connection that is still signing in, which is no loss.
  const noteLoss = (err) => closed || log.warn({ err }, 'lost a database connection');

  function kyselyOverPool(options) {
    const pool = new pg.Pool({ ...connection, ...options });
    pool.on('error', noteLoss);
    // The query in flight reports the same error; unheard here, it would end the process.
    pool.on('connect', (client) => client.on('error', () => {}));
    return new Kysely({ dialect: new PostgresDialect({ pool }) });
  }

  const reader = kyselyOverPool({ max: 8, connectionString: readOnly(connectionString) });
  const writer = kyselyOverPool({ max: 1 });
  await checkEncoding(reader).catch((error) =>
    reader
      .destroy()
      .then(watch.stop)
      .then(() => Promise.reject(error)),
  );
  let asked = 0;
  let listener;
  let relisten;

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

    tableNames,
    // PostgreSQL has no check of its own. Damage shows when a backup reads every row.
    isDamaged: async () => false,
    checkingReferencesAfter,

    snapshot: (work) =>
      reader
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute((tx) => work(tx, (table) => rowsOf(tx, table))),

    // The lock ends with its connection, so an instance that dies leaves nothing to clear.
    unlessBusyElsewhere: (work) =>
      reader.transaction().execute(async (tx) => {
        const { rows } = await sql`select pg_try_advisory_xact_lock(${BACKUP_LOCK}) as taken`.execute(tx);
        if (rows[0].taken) await work();
      }),

    async close() {
      closed = true;
      clearTimeout(relisten);
      await Promise.all([listener?.end(), reader.destroy(), writer.destroy()]).finally(watch.stop);
    },
  };
}
