import { belongsTo, primaryKey, required } from '../columns.js';

export async function up({ schema }) {
  await schema
    .createTable('posts')
    .addColumn('id', 'text', primaryKey)
    .addColumn('authorId', 'text', belongsTo('users'))
    .addColumn('state', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('imageKey', 'text')
    .addColumn('urgent', 'integer', required)
    .addColumn('entrances', 'text')
    .addColumn('pinned', 'integer', required)
    .addColumn('pinnedUntil', 'text')
    .addColumn('pinHistory', 'text', required)
    .addColumn('service', 'text')
    .addColumn('startsAt', 'text')
    .addColumn('endsAt', 'text')
    .addColumn('restoredAt', 'text')
    .addColumn('updates', 'text', required)
    .addColumn('publishAt', 'text')
    .addColumn('publishedAt', 'text')
    .addColumn('editedAt', 'text')
    .addColumn('textUnread', 'integer', required)
    .addColumn('textsDueAt', 'text')
    // The stamp of the last change, and that of the last time residents were notified.
    .addColumn('stamp', 'bigint', required)
    .addColumn('edition', 'bigint')
    .execute();
  await schema.createIndex('postsByStamp').on('posts').column('stamp').unique().execute();
  await schema.createIndex('postsByTextsDue').on('posts').column('textsDueAt').execute();

  await schema
    .createTable('readMarks')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('edition', 'bigint', required)
    .addPrimaryKeyConstraint('readMarksKey', ['userId', 'edition'])
    .execute();
  await schema.createIndex('readMarksByEdition').on('readMarks').column('edition').execute();

  await schema
    .createTable('readAllMarks')
    .addColumn('userId', 'text', (column) => belongsTo('users')(column).primaryKey())
    .addColumn('upTo', 'bigint', required)
    .execute();

  await schema
    .createTable('urgentTexts')
    .addColumn('postId', 'text', belongsTo('posts'))
    .addColumn('userId', 'text', belongsTo('users'))
    // sent, unsent (surely not, so it may be tried again) or unknown.
    .addColumn('outcome', 'text', required)
    .addPrimaryKeyConstraint('urgentTextsKey', ['postId', 'userId'])
    .execute();
}
