import { OperatorError } from '../operator-error.js';
import { instant } from '../time.js';
import { MIGRATIONS } from './migrations/index.js';

export async function appliedMigrations(db) {
  return (await db.selectFrom('migrations').select('name').execute()).map((row) => row.name);
}

/** Parts the known migrations into those that some data has had and those that it lacks. */
export function splitMigrations(applied) {
  const unknown = applied.filter((name) => !MIGRATIONS.some((migration) => migration.name === name));
  if (unknown.length > 0) {
    throw new OperatorError(
      `This data comes from a newer release (it has ${unknown.join(', ')}). Install that release or a later one.`,
    );
  }
  return {
    had: MIGRATIONS.filter(({ name }) => applied.includes(name)),
    missing: MIGRATIONS.filter(({ name }) => !applied.includes(name)),
  };
}

export const createMigrationsTable = (tx) =>
  tx.schema
    .createTable('migrations')
    .ifNotExists()
    .addColumn('name', 'text', (column) => column.primaryKey())
    .addColumn('appliedAt', 'text', (column) => column.notNull())
    .execute();

export async function applyMigrations(tx, migrations) {
  for (const { name, up } of migrations) {
    await up(tx);
    await tx.insertInto('migrations').values({ name, appliedAt: instant() }).execute();
  }
}

/**
 * Applies every missing migration in one transaction, so that a failure leaves the data as it was.
 * `check(tx, isNew)` may refuse the data. `beforeUpgrade` runs if there is data to change, while nobody else can write.
 */
export async function migrate(database, { check, beforeUpgrade }) {
  await database.transaction(async (tx) => {
    await createMigrationsTable(tx);
    const { had, missing } = splitMigrations(await appliedMigrations(tx));
    await check(tx, had.length === 0);
    if (had.length > 0 && missing.length > 0) await beforeUpgrade();
    await applyMigrations(tx, missing);
  });
}
