// Column and table options for migrations.
import { SqliteAdapter, sql } from 'kysely';

export const primaryKey = (column) => column.primaryKey().notNull();
export const required = (column) => column.notNull();
export const references = (table) => (column) => column.references(`${table}.id`);
export const belongsTo = (table) => (column) => column.notNull().references(`${table}.id`);

/** Has SQLite keep rows with neighbouring primary keys on one page, so that a range of them is one read. */
export const storedInKeyOrder = (tx) => (table) =>
  tx.getExecutor().adapter instanceof SqliteAdapter ? table.modifyEnd(sql`without rowid`) : table;
