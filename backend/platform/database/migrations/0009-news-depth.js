import { sql } from 'kysely';
import { belongsTo, required } from '../columns.js';

async function generaliseTexts(tx) {
  await tx.schema
    .createTable('texts')
    .addColumn('kind', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('userId', 'text', belongsTo('users'))
    // waiting, sent, logged (no gateway was set up), unsent (surely not) or unknown.
    .addColumn('outcome', 'text', required)
    .addColumn('dueAt', 'text')
    .addColumn('retryUntil', 'text')
    // How many failed tries may have been delivered all the same.
    .addColumn('doubts', 'integer', (column) => required(column).defaultTo(0))
    .addPrimaryKeyConstraint('textsKey', ['kind', 'subject', 'userId'])
    .execute();
  await tx.schema.createIndex('textsByDue').on('texts').columns(['kind', 'dueAt']).execute();
  await tx
    .insertInto('texts')
    .columns(['kind', 'subject', 'userId', 'outcome'])
    .expression(
      tx.selectFrom('urgentTexts').select([sql.lit('post').as('kind'), 'postId', 'userId', 'outcome']),
    )
    .execute();
  await tx.schema.dropTable('urgentTexts').execute();
}

const addColumn = (tx, table, ...column) =>
  tx.schema
    .alterTable(table)
    .addColumn(...column)
    .execute();

export async function up(tx) {
  await generaliseTexts(tx);

  // Only a document has these.
  await addColumn(tx, 'media', 'name', 'text');
  await addColumn(tx, 'media', 'bytes', 'integer');

  await addColumn(tx, 'posts', 'files', 'text', (column) => required(column).defaultTo('[]'));
  await addColumn(tx, 'posts', 'apartmentIds', 'text');
  // Set when `publishedAt` would put a post before one that went out while the clock was ahead.
  await addColumn(tx, 'posts', 'orderedAt', 'text');

  // Who had read a post before its present edition.
  await tx.schema
    .createTable('earlierReaders')
    .addColumn('postId', 'text', belongsTo('posts'))
    .addColumn('userId', 'text', belongsTo('users'))
    .addPrimaryKeyConstraint('earlierReadersKey', ['postId', 'userId'])
    .execute();
}
