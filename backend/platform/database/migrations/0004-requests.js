import { belongsTo, primaryKey, references, required } from '../columns.js';

async function createSlots({ schema }) {
  await schema
    .createTable('slots')
    .addColumn('id', 'text', primaryKey)
    .addColumn('start', 'text', required)
    .addColumn('end', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('capacity', 'integer', required)
    .addColumn('booked', 'integer', required)
    .execute();
  await schema.createIndex('slotsInOrder').on('slots').columns(['start', 'id']).execute();
}

async function createRequests({ schema }) {
  await schema
    .createTable('requests')
    .addColumn('id', 'text', primaryKey)
    .addColumn('apartmentId', 'text', belongsTo('apartments'))
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('category', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('photoKeys', 'text', required)
    .addColumn('slotId', 'text', references('slots'))
    .addColumn('status', 'text', required)
    .addColumn('orderId', 'text', (column) => column.unique())
    .addColumn('createdAt', 'text', required)
    .addColumn('changedAt', 'text', required)
    .execute();
  await schema
    .createIndex('requestsByApartment')
    .on('requests')
    .columns(['apartmentId', 'createdAt', 'id'])
    .execute();
  await schema
    .createIndex('requestsByStatus')
    .on('requests')
    .columns(['status', 'createdAt', 'id'])
    .execute();
  await schema.createIndex('requestsBySlot').on('requests').column('slotId').execute();
  await schema
    .createTable('requestSteps')
    .addColumn('requestId', 'text', belongsTo('requests'))
    .addColumn('position', 'integer', required)
    .addColumn('kind', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('slotStart', 'text')
    .addColumn('slotEnd', 'text')
    // Null when the server itself made the move.
    .addColumn('userId', 'text', references('users'))
    .addColumn('actor', 'text', required)
    .addColumn('at', 'text', required)
    .addPrimaryKeyConstraint('requestStepsKey', ['requestId', 'position'])
    .execute();
}

async function createRatings({ schema }) {
  await schema
    .createTable('ratings')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('requestId', 'text', (column) => column.unique().references('requests.id'))
    .addColumn('stars', 'integer', required)
    .addColumn('comment', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await schema.createIndex('ratingsByUser').on('ratings').columns(['userId', 'createdAt']).execute();
  await schema.createIndex('ratingsInOrder').on('ratings').columns(['createdAt', 'id']).execute();
}

export async function up(tx) {
  for (const create of [createSlots, createRequests, createRatings]) await create(tx);
}
