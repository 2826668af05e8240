import { sql } from 'kysely';
import { belongsTo, primaryKey, required } from '../columns.js';

const startingAt = (value) => (column) => column.notNull().defaultTo(value);

/** Adds a column that counts a table's rows from 1, oldest first. Unlike a stamp, no clock can disorder it. */
async function numberRows(tx, table, column) {
  await tx.schema.alterTable(table).addColumn(column, 'integer').execute();
  const [rows, counter] = [sql.table(table), sql.ref(column)];
  await sql`update ${rows} set ${counter} = counted.place
    from (select id, row_number() over (order by "createdAt", id) as place from ${rows}) as counted
    where counted.id = ${rows}.id`.execute(tx);
  await tx.schema.createIndex(`${table}Counted`).unique().on(table).column(column).execute();
}

async function changeRequests(tx) {
  const { schema } = tx;
  await numberRows(tx, 'requests', 'number');
  // 0 for an emergency, so that one ascending order puts those first.
  await schema.alterTable('requests').addColumn('routine', 'integer', startingAt(1)).execute();
  // Staff opened it on the apartment's behalf, so `userId` is not a resident of it.
  await schema.alterTable('requests').addColumn('byStaff', 'integer', startingAt(0)).execute();
  await sql`update requests set "byStaff" = 1 where not exists (
    select 1 from residencies
    where residencies."userId" = requests."userId" and residencies."apartmentId" = requests."apartmentId"
  )`.execute(tx);
  await schema.dropIndex('requestsByStatus').execute();
  await schema.createIndex('requestsQueue').on('requests').columns(['status', 'routine', 'number']).execute();
  await schema.createIndex('requestsByStatus').on('requests').columns(['status', 'number']).execute();
  await schema.dropIndex('requestsByApartment').execute();
  await schema.createIndex('requestsByApartment').on('requests').columns(['apartmentId', 'number']).execute();
}

async function createAllowances({ schema }) {
  await schema
    .createTable('allowances')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('kind', 'text', required)
    .addColumn('day', 'text', required)
    .addColumn('used', 'integer', required)
    .addPrimaryKeyConstraint('allowancesKey', ['userId', 'kind'])
    .execute();
  await schema
    .createTable('blockedUsers')
    .addColumn('id', 'text', (column) => belongsTo('users')(column).primaryKey())
    .execute();
  await schema
    .createTable('carriedLimits')
    .addColumn('mark', 'integer', primaryKey)
    .addColumn('limits', 'text', required)
    .addColumn('keptUntil', 'text', required)
    .execute();
}

export async function up(tx) {
  await changeRequests(tx);
  await numberRows(tx, 'ratings', 'ordinal');
  await tx.schema.dropIndex('ratingsInOrder').execute();
  // Finds the slots that a new one would overlap without reading every past one.
  await tx.schema.createIndex('slotsByEnd').on('slots').columns(['category', 'end']).execute();
  await createAllowances(tx);
}
