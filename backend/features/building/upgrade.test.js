import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../../platform/config.js';
import { openDatabase } from '../../platform/database/index.js';
import { applyMigrations, createMigrationsTable } from '../../platform/database/migrate.js';
import { MIGRATIONS } from '../../platform/database/migrations/index.js';
import { createLog } from '../../platform/log.js';
import { emptyData } from '../../testing/empty-data.js';

const FIRST_RELEASE = 6;
const AT = '2026-12-01T00:00:00.000Z';
const [KEPT, GONE] = ['+79120000001', '+79120000002'];

const user = (id, phone) => ({ id, phone, role: 'resident', createdAt: AT });
const apartment = (number, id) => {
  const key = number.replace(/ /g, '');
  return { id: String(id), number, numberKey: key, sortKey: key, accountNo: '' };
};

const ROWS = {
  users: [
    user('in', KEPT),
    user('read', '+79120000003'),
    user('never', '+79120000004'),
    user('deleted', null),
  ],
  apartments: ['3', 'машино-место 3', 'машино-место 4', 'м/м 4'].map(apartment),
  residencies: [
    { userId: 'deleted', apartmentId: '0', kind: 'owner', active: 0, linkedAt: AT, fingerprint: 'the hash' },
  ],
  sessions: [{ tokenHash: 'token', userId: 'in', lastUsedAt: AT }],
  readAllMarks: [{ userId: 'read', upTo: 1 }],
  receipts: [
    {
      userId: 'in',
      clientId: 'one',
      purpose: 'message',
      status: 200,
      answer: JSON.stringify({ phone: KEPT, senderPhone: GONE }),
    },
  ],
};

test("an upgrade marks premises, learns who has signed in, and forgets deleted accounts' phones", async (t) => {
  const data = await emptyData();
  const database = await openDatabase(readConfig(data.env), createLog('error'));
  t.after(() => database.close().then(data.remove));
  await database.transaction(async (tx) => {
    await createMigrationsTable(tx);
    await applyMigrations(tx, MIGRATIONS.slice(0, FIRST_RELEASE));
    for (const [table, rows] of Object.entries(ROWS)) await tx.insertInto(table).values(rows).execute();
    await applyMigrations(tx, MIGRATIONS.slice(FIRST_RELEASE));
  });
  const all = (table) => database.reader.selectFrom(table).selectAll();

  const apartments = await all('apartments').orderBy('id').execute();
  assert.deepEqual(
    apartments.map(({ number }) => number),
    ['3', 'м/м 3', 'машино-место 4', 'м/м 4'],
  );
  const signedIn = await all('users').where('hasSignedIn', '=', 1).orderBy('id').execute();
  assert.deepEqual(
    signedIn.map(({ id }) => id),
    ['in', 'read'],
  );
  assert.ok(!JSON.stringify(await all('residencies').execute()).includes('the hash'));
  assert.deepEqual(JSON.parse((await all('receipts').executeTakeFirst()).answer), {
    phone: KEPT,
    senderPhone: null,
  });
});
