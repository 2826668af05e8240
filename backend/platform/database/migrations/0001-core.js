import { belongsTo, primaryKey, required } from '../columns.js';

async function createPeople({ schema }) {
  await schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    // Null once the account is deleted.
    .addColumn('phone', 'text', (column) => column.unique())
    .addColumn('role', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('firstLinkedAt', 'text')
    .execute();
  await schema.createIndex('usersByRole').on('users').column('role').execute();
  await schema
    .createTable('apartments')
    .addColumn('id', 'text', primaryKey)
    .addColumn('number', 'text', required)
    .addColumn('numberKey', 'text', (column) => column.notNull().unique())
    .addColumn('sortKey', 'text', required)
    .addColumn('entrance', 'integer')
    .addColumn('areaM2', 'double precision')
    .addColumn('accountNo', 'text', required)
    .execute();
  await schema.createIndex('apartmentsInOrder').on('apartments').column('sortKey').execute();
  await schema
    .createTable('residencies')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('apartmentId', 'text', belongsTo('apartments'))
    .addColumn('kind', 'text', required)
    .addColumn('active', 'integer', required)
    .addColumn('linkedAt', 'text', required)
    // A hash of apartment and phone. It outlives a deleted account, so an old register can't relink it.
    .addColumn('fingerprint', 'text', required)
    .addPrimaryKeyConstraint('residenciesKey', ['userId', 'apartmentId'])
    .execute();
  await schema.createIndex('residenciesByApartment').on('residencies').column('apartmentId').execute();
}

async function createSignIn({ schema }) {
  await schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', primaryKey)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('lastUsedAt', 'text', required)
    .execute();
  await schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();
  await schema
    .createTable('signInCodes')
    .addColumn('id', 'text', primaryKey)
    .addColumn('phone', 'text', required)
    .addColumn('addressHash', 'text', required)
    .addColumn('codeHash', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('sentAt', 'text', required)
    .execute();
  await schema.createIndex('signInCodesByPhone').on('signInCodes').columns(['phone', 'sentAt']).execute();
  await schema
    .createTable('wrongCodes')
    .addColumn('phone', 'text', primaryKey)
    .addColumn('attempts', 'integer', required)
    .addColumn('lastAt', 'text', required)
    .execute();
}

async function createFeed({ schema }) {
  await schema
    .createTable('events')
    .addColumn('seq', 'bigint', primaryKey)
    .addColumn('topic', 'text', required)
    .addColumn('staffToo', 'integer', required)
    .addColumn('type', 'text', required)
    .addColumn('data', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await schema.createIndex('eventsByTopic').on('events').columns(['topic', 'seq']).execute();
  await schema
    .createTable('receipts')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('clientId', 'text', required)
    .addColumn('purpose', 'text', required)
    .addColumn('status', 'integer', required)
    .addColumn('answer', 'text', required)
    .addPrimaryKeyConstraint('receiptsKey', ['userId', 'clientId'])
    .execute();
}

async function createMedia({ schema }) {
  await schema
    .createTable('media')
    .addColumn('id', 'text', primaryKey)
    .addColumn('ownerId', 'text', belongsTo('users'))
    .addColumn('createdAt', 'text', required)
    .execute();
  await schema
    .createTable('attachments')
    .addColumn('mediaId', 'text', belongsTo('media'))
    .addColumn('kind', 'text', required)
    .addColumn('subjectId', 'text', required)
    .addPrimaryKeyConstraint('attachmentsKey', ['mediaId', 'kind', 'subjectId'])
    .execute();
  await schema.createIndex('attachmentsBySubject').on('attachments').column('subjectId').execute();
}

async function createSettings(tx) {
  await tx.schema
    .createTable('settings')
    .addColumn('id', 'integer', primaryKey)
    .addColumn('associationName', 'text', required)
    .addColumn('contactText', 'text', required)
    .addColumn('privacyUrl', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('meterWindowStart', 'integer', required)
    .addColumn('meterWindowEnd', 'integer', required)
    .execute();
  await tx
    .insertInto('settings')
    .values({
      id: 1,
      associationName: '',
      contactText: '',
      privacyUrl: '',
      timeZone: 'Europe/Moscow',
      meterWindowStart: 15,
      meterWindowEnd: 25,
    })
    .execute();
}

export async function up(tx) {
  for (const create of [createPeople, createSignIn, createFeed, createMedia, createSettings])
    await create(tx);
}
