import { apartmentKey, apartmentSortKey, parseApartmentNumber } from '@ras/rules/apartment';
import { primaryKey, required } from '../columns.js';

const emptyAtFirst = (column) => column.notNull().defaultTo('');
const offAtFirst = (column) => column.notNull().defaultTo(0);

// Rows that only someone who was signed in can have left.
const TRACES = {
  sessions: 'userId',
  receipts: 'userId',
  media: 'ownerId',
  posts: 'authorId',
  readMarks: 'userId',
  readAllMarks: 'userId',
  meterEntries: 'userId',
  requests: 'userId',
  ratings: 'userId',
  orders: 'userId',
  payments: 'userId',
  chatMessages: 'senderId',
  chatReadMarks: 'userId',
};

async function noteWhoHasSignedIn(tx) {
  await tx.schema.alterTable('users').addColumn('hasSignedIn', 'integer', offAtFirst).execute();
  for (const [table, column] of Object.entries(TRACES)) {
    await tx
      .updateTable('users')
      .set({ hasSignedIn: 1 })
      .where('id', 'in', tx.selectFrom(table).select(column))
      .execute();
  }
}

/** `машино-место 12` becomes `м/м 12`. Of two spellings of one place, the later keeps its own. */
async function markPremises(tx) {
  const rows = await tx.selectFrom('apartments').select(['id', 'number', 'numberKey']).execute();
  const taken = new Set(rows.map((row) => row.numberKey));
  for (const row of rows) {
    const number = parseApartmentNumber(row.number) ?? row.number;
    const numberKey = apartmentKey(number);
    if (number === row.number || (numberKey !== row.numberKey && taken.has(numberKey))) continue;
    taken.add(numberKey);
    await tx
      .updateTable('apartments')
      .set({ number, numberKey, sortKey: apartmentSortKey(number) })
      .where('id', '=', row.id)
      .execute();
  }
}

/** A phone has so few digits that it could be found again from the link's hash by trying them all. */
async function forgetDeletedPhones(tx) {
  // PostgreSQL only hides a dropped column's values.
  await tx.updateTable('residencies').set({ fingerprint: '' }).execute();
  await tx.schema.alterTable('residencies').dropColumn('fingerprint').execute();
  const users = await tx.selectFrom('users').select('phone').execute();
  const phones = new Set(users.map((user) => user.phone));
  if (!phones.has(null)) return;
  const receipts = await tx
    .selectFrom('receipts')
    .selectAll()
    .where('answer', 'like', '%hone":"+7%')
    .execute();
  for (const { userId, clientId, answer } of receipts) {
    const kept = answer.replace(/(?<=hone":)"(\+7\d{10})"/g, (quoted, phone) =>
      phones.has(phone) ? quoted : 'null',
    );
    if (kept === answer) continue;
    await tx
      .updateTable('receipts')
      .set({ answer: kept })
      .where('userId', '=', userId)
      .where('clientId', '=', clientId)
      .execute();
  }
}

export async function up(tx) {
  await noteWhoHasSignedIn(tx);
  await markPremises(tx);
  await forgetDeletedPhones(tx);
  await tx.schema
    .createIndex('receiptsBesideReadings')
    .on('receipts')
    .column('purpose')
    .where('purpose', '!=', 'reading')
    .where('purpose', '!=', 'message')
    .execute();
  await tx.schema.alterTable('residencies').addColumn('name', 'text', emptyAtFirst).execute();
  await tx.schema.alterTable('settings').addColumn('emergencyPhone', 'text', emptyAtFirst).execute();
  await tx.schema
    .createTable('textFailures')
    .addColumn('id', 'text', primaryKey)
    .addColumn('failedAt', 'text', required)
    .addColumn('code', 'text', required)
    // 1 once a later text has gone out.
    .addColumn('mended', 'integer', required)
    .execute();
}
