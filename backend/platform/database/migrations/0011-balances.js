import { sql } from 'kysely';
import { belongsTo, primaryKey, references, required } from '../columns.js';

async function addColumns(tx, table, columns) {
  for (const [name, type] of Object.entries(columns)) {
    await tx.schema.alterTable(table).addColumn(name, type).execute();
  }
}

const createIndex = (tx, name, table, columns) =>
  tx.schema.createIndex(name).on(table).columns(columns).execute();

async function createLoads(tx) {
  await tx.schema
    .createTable('loads')
    .addColumn('id', 'text', primaryKey)
    .addColumn('kind', 'text', required)
    .addColumn('fileName', 'text', required)
    .addColumn('userId', 'text', references('users'))
    .addColumn('createdAt', 'text', required)
    .execute();
  await tx.schema
    .createTable('loadedBills')
    .addColumn('loadId', 'text', belongsTo('loads'))
    .addColumn('billId', 'text', belongsTo('bills'))
    // The bill as the file found it, in JSON. Null for one that the file issued.
    .addColumn('before', 'text')
    .addPrimaryKeyConstraint('loadedBillsKey', ['loadId', 'billId'])
    .execute();
  await createIndex(tx, 'loadedBillsByBill', 'loadedBills', ['billId']);
  await tx.schema
    .createTable('bankPayments')
    // Made from what the register says, so that a payment is stored once.
    .addColumn('id', 'text', primaryKey)
    .addColumn('apartmentId', 'text', references('apartments'))
    .addColumn('accountNo', 'text', required)
    // Null unless the payment was matched by its account.
    .addColumn('accountKey', 'text')
    .addColumn('paidOn', 'text', required)
    .addColumn('month', 'text')
    .addColumn('amountKop', 'bigint', required)
    .addColumn('payer', 'text', required)
    .addColumn('confirmedAt', 'text', required)
    .addColumn('assignedBy', 'text', references('users'))
    .execute();
  await createIndex(tx, 'bankPaymentsByApartment', 'bankPayments', ['apartmentId', 'paidOn']);
  // Registers overlap, so one payment may stand in several.
  await tx.schema
    .createTable('loadedPayments')
    .addColumn('loadId', 'text', belongsTo('loads'))
    .addColumn('paymentId', 'text', belongsTo('bankPayments'))
    .addPrimaryKeyConstraint('loadedPaymentsKey', ['loadId', 'paymentId'])
    .execute();
  await createIndex(tx, 'loadedPaymentsByPayment', 'loadedPayments', ['paymentId']);
}

const createOwnerChanges = (tx) =>
  tx.schema
    .createTable('ownerChanges')
    .addColumn('apartmentId', 'text', belongsTo('apartments'))
    .addColumn('fromMonth', 'text', required)
    .addColumn('paysFrom', 'text', required)
    .addColumn('buyerId', 'text', required)
    .addColumn('formerAccountNo', 'text', required)
    // Null where the buyer kept the account.
    .addColumn('formerAccountKey', 'text')
    .addPrimaryKeyConstraint('ownerChangesKey', ['apartmentId', 'fromMonth'])
    .execute();

// Whether a bill is paid now follows from the payments. One that became a refund never paid anything.
async function creditPayments(tx) {
  await addColumns(tx, 'payments', { billMonth: 'text', creditedAt: 'text' });
  await sql`
    update payments set "billMonth" = (select month from bills where bills.id = payments."billId")
  `.execute(tx);
  await sql`
    update payments set "creditedAt" = (select "paidAt" from bills where bills.id = payments."billId")
    where "receivedKop" = "amountKop" and not exists (
      select 1 from refunds where "paymentId" = payments.id and refunds."amountKop" = payments."amountKop"
    )
  `.execute(tx);
  await tx.schema.alterTable('payments').dropColumn('billRevision').execute();
  await tx.schema.alterTable('bills').dropColumn('paidAt').execute();
  await createIndex(tx, 'paymentsByApartment', 'payments', ['apartmentId']);
  await createIndex(tx, 'paymentsByBill', 'payments', ['billId']);
  await createIndex(tx, 'paymentsByOrder', 'payments', ['orderId']);
}

export async function up(tx) {
  await addColumns(tx, 'bills', { carriedKop: 'bigint', statedOn: 'text', statedAt: 'text', loadId: 'text' });
  // Unlike `issuedAt`, this day stays when a later file changes the bill.
  await addColumns(tx, 'bills', { firstIssuedOn: 'text' });
  await sql`update bills set "firstIssuedOn" = substr("issuedAt", 1, 10)`.execute(tx);
  // `part` tells apart the files that were added up into one bill.
  await addColumns(tx, 'billLines', { volume: 'text', unit: 'text', tariff: 'text', part: 'integer' });
  await addColumns(tx, 'settings', { bank: 'text', trackedFrom: 'text', trackedByHand: 'integer' });
  await tx.updateTable('settings').set({ trackedFrom: '1900-01-01' }).where('hadPayments', '=', 1).execute();
  for (const step of [createLoads, createOwnerChanges, creditPayments]) await step(tx);
}
