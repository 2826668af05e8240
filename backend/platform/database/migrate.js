import { importFolder } from '../modules.js';
import { instant } from '../time.js';

const MIGRATIONS = new URL('./migrations/', import.meta.url);

/** Applies every missing migration in one transaction, so that a failure leaves the data as it was. */
export async function migrate(database) {
  const known = await importFolder(MIGRATIONS);
  await database.transaction(async (tx) => {
    await tx.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', 'text', (column) => column.primaryKey())
      .addColumn('appliedAt', 'text', (column) => column.notNull())
      .execute();
    const applied = (await tx.selectFrom('migrations').select('name').execute()).map((row) => row.name);
    for (const { name, module } of known.filter((migration) => !applied.includes(migration.name))) {
      await module.up(tx);
      await tx.insertInto('migrations').values({ name, appliedAt: instant() }).execute();
    }
  });
}
