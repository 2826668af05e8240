import { sql } from 'kysely';
import { belongsTo, primaryKey, required, storedInKeyOrder } from '../columns.js';

// A row is a place where use is counted, so it outlives the replacement of the device.
async function createMeters({ schema }) {
  await schema
    .createTable('meters')
    .addColumn('id', 'text', primaryKey)
    .addColumn('apartmentId', 'text', belongsTo('apartments'))
    .addColumn('type', 'text', required)
    .addColumn('serial', 'text', required)
    // A JSON list, by which an old register still knows the meter.
    .addColumn('formerSerials', 'text', required)
    .addColumn('location', 'text', required)
    .addColumn('wholeDigits', 'integer', required)
    .addColumn('decimalDigits', 'integer', required)
    .addColumn('verifyBy', 'text')
    .addColumn('generation', 'integer', required)
    .addColumn('startValue', 'bigint', required)
    .addColumn('startDate', 'text', required)
    .addColumn('firstPeriod', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('retiredAt', 'text')
    .execute();
  await schema.createIndex('metersByApartment').on('meters').column('apartmentId').execute();
}

async function createEntries(tx) {
  const { schema } = tx;
  await schema
    .createTable('meterEntries')
    .addColumn('id', 'text', (column) => column.notNull().unique())
    .addColumn('meterId', 'text', belongsTo('meters'))
    .addColumn('period', 'text', required)
    .addColumn('position', 'integer', required)
    // reading, correction or replacement
    .addColumn('kind', 'text', required)
    // standing, replaced or rejected
    .addColumn('state', 'text', required)
    .addColumn('source', 'text', required)
    .addColumn('value', 'bigint', required)
    .addColumn('date', 'text', required)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('createdAt', 'text', required)
    .addColumn('photoKey', 'text')
    .addColumn('warnings', 'text')
    .addColumn('review', 'text')
    .addColumn('reason', 'text')
    .addColumn('finalValue', 'bigint')
    .addColumn('oldSerial', 'text')
    .addColumn('serial', 'text')
    .addPrimaryKeyConstraint('meterEntriesInOrder', ['meterId', 'period', 'position', 'id'])
    .$call(storedInKeyOrder(tx))
    .execute();
  const index = (name, columns) => schema.createIndex(name).on('meterEntries').columns(columns);
  await index('rejectedReadings', ['period']).where(sql.ref('state'), '=', 'rejected').execute();
  await index('meterReplacements', ['period']).where(sql.ref('kind'), '=', 'replacement').execute();
}

async function createReminders({ schema }) {
  await schema
    .createTable('readingReminders')
    .addColumn('period', 'text', primaryKey)
    .addColumn('sentAt', 'text', required)
    .execute();
}

export async function up(tx) {
  for (const create of [createMeters, createEntries, createReminders]) await create(tx);
}
