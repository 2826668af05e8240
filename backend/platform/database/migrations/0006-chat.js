import { belongsTo, primaryKey, references, required } from '../columns.js';

export async function up({ schema }) {
  await schema
    .createTable('chatMessages')
    .addColumn('id', 'text', primaryKey)
    // Counts all messages in the order stored, which `sentAt` can't tell within a millisecond.
    .addColumn('ordinal', 'bigint', (column) => column.notNull().unique())
    // The id of the apartment, or of the user whose personal thread this is.
    .addColumn('threadId', 'text', required)
    .addColumn('apartmentId', 'text', references('apartments'))
    .addColumn('senderId', 'text', belongsTo('users'))
    .addColumn('fromStaff', 'integer', required)
    .addColumn('text', 'text', required)
    .addColumn('photoKey', 'text')
    .addColumn('sentAt', 'text', required)
    .addColumn('readAt', 'text')
    .addColumn('clientId', 'text', required)
    .execute();
  await schema
    .createIndex('chatMessagesInThread')
    .on('chatMessages')
    .columns(['threadId', 'ordinal', 'sentAt'])
    .execute();

  await schema
    .createTable('chatThreads')
    .addColumn('id', 'text', primaryKey)
    .addColumn('lastOrdinal', 'bigint', required)
    .addColumn('unanswered', 'integer', required)
    .addColumn('unreadByStaff', 'integer', required)
    .execute();
  await schema.createIndex('chatInbox').on('chatThreads').columns(['unanswered', 'lastOrdinal']).execute();
  await schema.createIndex('chatThreadsUnread').on('chatThreads').column('unreadByStaff').execute();

  await schema
    .createTable('chatReadMarks')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('threadId', 'text', required)
    .addColumn('ordinal', 'bigint', required)
    .addPrimaryKeyConstraint('chatReadMarksKey', ['userId', 'threadId'])
    .execute();
}
