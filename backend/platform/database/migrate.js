import { importFolder } from '../modules.js';
import { OperatorError } from '../operator-error.js';
import { instant } from '../time.js';

export const knownMigrations = () => importFolder(new URL('./migrations/', import.meta.url));

export async function appliedMigrations(db) {
  return (await db.selectFrom('migrations').select('name').execute()).map((row) => row.name);
}

/** Parts the known migrations into those that some data has had and those that it lacks. */
export function splitMigrations(known, applied) {
  const unknown = applied.filter((name) => !known.some((migration) => migration.name === name));
  if (unknown.length > 0) {
    throw new OperatorError(
      `This data comes from a newer release (it has ${unknown.join(', ')}). Install that release or a later one.`,
    );
  }
  return {
    had: known.filter(({ name }) => applied.includes(name)),
    missing: known.filter(({ name }) => !applied.includes(name)),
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
  for (const { name, module } of migrations) {
    await module.up(tx);
    await tx.insertInto('migrations').values({ name, appliedAt: instant() }).execute();
  }
}

/**
 * Applies every missing migration in one transaction, so that a failure leaves the data as it was.
 * `beforeUpgrade` runs first if there is data to change, while nobody else can write.
 */
export async function migrate(database, beforeUpgrade) {
  const known = await knownMigrations();
  await database.transaction(async (tx) => {
    await createMigrationsTable(tx);
    const { had, missing } = splitMigrations(known, await appliedMigrations(tx));
    if (had.length > 0 && missing.length > 0) await beforeUpgrade();
    await applyMigrations(tx, missing);
  });
}
