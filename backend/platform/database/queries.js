import { randomUUID } from 'node:crypto';

// SQLite binds at most 32,766 values in a statement, and PostgreSQL 65,535.
const MOST_VALUES = 20_000;

export async function insertMany(tx, table, rows) {
  if (rows.length === 0) return;
  const size = Math.floor(MOST_VALUES / Object.keys(rows[0]).length);
  for (let start = 0; start < rows.length; start += size) {
    await tx
      .insertInto(table)
      .values(rows.slice(start, start + size))
      .execute();
  }
}

/** A version 7 UUID. In a busy table, ids that grow with time share the index pages that a commit writes. */
export function timeOrderedId() {
  const time = Date.now().toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}

class Slot {
  constructor(name) {
    this.name = name;
  }
}
const slots = new Proxy({}, { get: (_target, name) => new Slot(name) });

const directRuns = new WeakMap();

/** Has `prepared` queries on `db` call `run(sql, parameters)`, where Kysely's queue would cost more than the query. */
export const runDirectly = (db, run) => directRuns.set(db, run);

/**
 * For hot paths: builds a query's SQL once. `build(db, values)` gets stand-ins for the values, and
 * the result is called as `(db, values)` and gives the rows.
 */
export function prepared(build) {
  const byConnectionKind = new WeakMap();
  return async (db, values) => {
    const { adapter } = db.getExecutor();
    if (!byConnectionKind.has(adapter)) byConnectionKind.set(adapter, build(db, slots).compile(db));
    const { sql, query, queryId, parameters: given } = byConnectionKind.get(adapter);
    const parameters = given.map((value) => (value instanceof Slot ? values[value.name] : value));
    if (directRuns.has(db)) return directRuns.get(db)(sql, parameters);
    return (await db.executeQuery({ sql, query, queryId, parameters })).rows;
  };
}

const selectsById = new Map();

export async function findRow(db, table, id) {
  if (!selectsById.has(table)) {
    selectsById.set(
      table,
      prepared((on, values) => on.selectFrom(table).selectAll().where('id', '=', values.id)),
    );
  }
  return (await selectsById.get(table)(db, { id }))[0];
}
