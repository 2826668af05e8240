import { belongsTo, primaryKey, references, required } from '../columns.js';

async function createBills({ schema }) {
  await schema
    .createTable('bills')
    .addColumn('id', 'text', primaryKey)
    .addColumn('apartmentId', 'text', belongsTo('apartments'))
    .addColumn('month', 'text', required)
    .addColumn('totalKop', 'bigint', required)
    .addColumn('dueDate', 'text', required)
    .addColumn('issuedAt', 'text', required)
    .addColumn('paidAt', 'text')
    // Grows with each replacement, so that a late payment can tell that its bill has changed.
    .addColumn('revision', 'integer', required)
    .addUniqueConstraint('billsOnceAMonth', ['apartmentId', 'month'])
    .execute();
  await schema
    .createTable('billLines')
    .addColumn('billId', 'text', belongsTo('bills'))
    .addColumn('position', 'integer', required)
    .addColumn('category', 'text', required)
    .addColumn('label', 'text', required)
    .addColumn('amountKop', 'bigint', required)
    .addPrimaryKeyConstraint('billLinesKey', ['billId', 'position'])
    .execute();
}

async function createOrders({ schema }) {
  await schema
    .createTable('catalogItems')
    .addColumn('id', 'text', primaryKey)
    .addColumn('title', 'text', required)
    .addColumn('sortKey', 'text', required)
    .addColumn('priceKop', 'bigint', required)
    .addColumn('active', 'integer', required)
    .execute();
  await schema
    .createTable('orders')
    .addColumn('id', 'text', primaryKey)
    .addColumn('itemId', 'text', belongsTo('catalogItems'))
    .addColumn('apartmentId', 'text', belongsTo('apartments'))
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('requestId', 'text')
    .addColumn('title', 'text', required)
    .addColumn('date', 'text', required)
    .addColumn('comment', 'text', required)
    .addColumn('priceKop', 'bigint', required)
    .addColumn('status', 'text', required)
    .addColumn('paymentId', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await schema.createIndex('ordersByStatus').on('orders').columns(['status', 'createdAt']).execute();
}

async function createPayments({ schema }) {
  await schema
    .createTable('payments')
    .addColumn('id', 'text', primaryKey)
    .addColumn('apartmentId', 'text', belongsTo('apartments'))
    .addColumn('billId', 'text', references('bills'))
    .addColumn('billRevision', 'integer')
    .addColumn('orderId', 'text', references('orders'))
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('amountKop', 'bigint', required)
    .addColumn('receivedKop', 'bigint')
    .addColumn('status', 'text', required)
    .addColumn('providerRef', 'text')
    .addColumn('url', 'text')
    .addColumn('createdAt', 'text', required)
    .addColumn('confirmedAt', 'text')
    // When to ask the provider next; null once the asking is over.
    .addColumn('askAt', 'text')
    .execute();
  await schema.createIndex('paymentsByStatus').on('payments').columns(['status', 'createdAt']).execute();
  await schema.createIndex('paymentsToAskAbout').on('payments').column('askAt').execute();
  await schema
    .createTable('refunds')
    .addColumn('id', 'text', primaryKey)
    .addColumn('paymentId', 'text', belongsTo('payments'))
    .addColumn('amountKop', 'bigint', required)
    .addColumn('reason', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('returnedAt', 'text')
    .addColumn('returnedBy', 'text', references('users'))
    .addUniqueConstraint('refundsOnce', ['paymentId', 'amountKop'])
    .execute();
  // The stand-in's own books, as a real provider keeps them on its side.
  await schema
    .createTable('standInPayments')
    .addColumn('id', 'text', primaryKey)
    .addColumn('paymentId', 'text', required)
    .addColumn('amountKop', 'bigint', required)
    .addColumn('description', 'text', required)
    .addColumn('status', 'text', required)
    .execute();
}

export async function up(tx) {
  for (const create of [createBills, createOrders, createPayments]) await create(tx);
  // Whether the last start had a provider. Null before the first.
  await tx.schema.alterTable('settings').addColumn('hadPayments', 'integer').execute();
}
