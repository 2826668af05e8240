import { serialKey } from '@ras/rules/meter';
import { sql } from 'kysely';
import { primaryKey, required } from '../columns.js';

export async function up(tx) {
  const { schema } = tx;
  // Null is the usual unit of the meter's kind.
  await schema.alterTable('meters').addColumn('unit', 'text').execute();
  await schema.alterTable('meters').addColumn('serialKey', 'text').execute();
  for (const { id, serial } of await tx.selectFrom('meters').select(['id', 'serial']).execute()) {
    await tx
      .updateTable('meters')
      .set({ serialKey: serialKey(serial) })
      .where('id', '=', id)
      .execute();
  }
  await schema.createIndex('metersBySerial').on('meters').column('serialKey').execute();

  // When the value was typed. Null where that is when it was stored.
  await schema.alterTable('meterEntries').addColumn('enteredAt', 'text').execute();
  await schema.alterTable('meterEntries').addColumn('rejectReason', 'text').execute();
  await tx
    .updateTable('meterEntries')
    .set({ rejectReason: 'window_closed' })
    .where('state', '=', sql.lit('rejected'))
    .execute();
  for (const index of ['rejectedReadings', 'meterReplacements']) await schema.dropIndex(index).execute();

  await schema
    .createTable('readingExports')
    .addColumn('id', 'text', primaryKey)
    .addColumn('period', 'text', required)
    .addColumn('exportedAt', 'text', required)
    .addColumn('isSaved', 'integer', required)
    // JSON: each meter's value and use as the file had them.
    .addColumn('figures', 'text', required)
    .execute();
}
