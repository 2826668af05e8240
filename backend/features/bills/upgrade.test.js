import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import { sqliteFile } from '../../platform/database/index.js';
import { scratchData, withContext } from '../../testing/data.js';
import { openLedger } from './ledger.js';

const FORMAT_1 = new URL('../../platform/backup/fixtures/format-1/ras.sqlite.gz', import.meta.url);

const PAID_TWICE = `
  insert into payments (id, apartmentId, billId, userId, amountKop, receivedKop, status, createdAt, confirmedAt)
    select 'second', apartmentId, billId, userId, amountKop, receivedKop, status, createdAt, confirmedAt
    from payments where billId is not null;
  insert into refunds (id, paymentId, amountKop, reason, createdAt)
    select 'refund', id, amountKop, 'already_paid', createdAt from payments where id = 'second';
`;

/** The fixture has an unpaid November of 2,700 ₽ and a paid December. */
async function standingAfterUpgrade(t, change) {
  const env = await scratchData(t, { postgres: false });
  const file = sqliteFile(env.RAS_DATA_DIR);
  await writeFile(file, gunzipSync(await readFile(FORMAT_1)));
  const old = new Sqlite(file).exec(change);
  const apartmentId = old.prepare('select apartmentId from bills').pluck().get();
  old.close();
  const { present } = await withContext(env, ({ db }) => openLedger(db, apartmentId));
  return [present.dueKop, present.creditKop, present.bills.at(-1).status];
}

test('data that had a provider keeps its balance, and a refund due is no credit', async (t) => {
  assert.deepEqual(await standingAfterUpgrade(t, PAID_TWICE), [270_000, 0, 'paid']);
});

test('data that had no provider is not tracked', async (t) => {
  assert.deepEqual(await standingAfterUpgrade(t, 'update settings set hadPayments = 0'), [null, 0, 'paid']);
});
