import { hash } from 'node:crypto';
import { accountKey } from '@ras/rules/apartment';
import { idsOf } from '@ras/rules/lists';
import { findRow, insertMany } from '../../platform/database/queries.js';
import { selectPage } from '../../platform/paging.js';
import { Refusal, notFound } from '../../platform/refusal.js';
import { instant } from '../../platform/time.js';
import { recordLoad } from './loads.js';
import { balancesChanged } from './store.js';
import { startTracking } from './tracking.js';

/** As many as are stored without holding up other requests. */
export const PAYMENTS_A_BATCH = 100;

const LONGEST_TEXT = 200;

/** The keys of sellers' accounts, each with its buyer's first month. */
export const closedAccounts = (db) =>
  db
    .selectFrom('ownerChanges')
    .select(['apartmentId', 'formerAccountKey as account', 'fromMonth'])
    .where('formerAccountKey', 'is not', null)
    .execute();

/** Maps each account's key to its apartment, or to null where two share it. Sellers' accounts count too. */
async function accountHolders(db) {
  const closed = await closedAccounts(db);
  const apartments = await db.selectFrom('apartments').select(['id', 'accountNo']).execute();
  const holders = new Map();
  for (const { id, accountNo } of apartments) {
    const key = accountKey(accountNo);
    if (key) holders.set(key, holders.has(key) ? null : id);
  }
  return new Map([...closed.map(({ account, apartmentId }) => [account, apartmentId]), ...holders]);
}

/** Equal rows without the bank's number for the operation are separate payments, told apart by their count. */
function idOf({ paidOn, amountKop, operationId, accountNo, apartmentId }, { timesSeen }) {
  const facts = [paidOn, amountKop, accountKey(accountNo ?? '') || (apartmentId ?? '')].join('|');
  if (operationId) return hash('sha256', `${facts}|#${accountKey(String(operationId))}`).slice(0, 32);
  timesSeen.set(facts, (timesSeen.get(facts) ?? 0) + 1);
  return hash('sha256', `${facts}|${timesSeen.get(facts)}`).slice(0, 32);
}

function rowOf(payment, load) {
  const accountNo = (payment.accountNo ?? '').slice(0, LONGEST_TEXT);
  const holder = load.holders.get(accountKey(accountNo));
  return {
    id: idOf(payment, load),
    apartmentId: holder ?? payment.apartmentId ?? null,
    accountNo,
    accountKey: holder ? accountKey(accountNo) : null,
    paidOn: payment.paidOn,
    month: payment.month ?? null,
    amountKop: payment.amountKop,
    payer: (payment.payer ?? '').slice(0, LONGEST_TEXT),
    confirmedAt: instant(),
  };
}

const changePayment = (tx, id, changes) =>
  tx.updateTable('bankPayments').set(changes).where('id', '=', id).execute();

async function store(tx, { held, created, matched }, load) {
  await recordLoad(tx, load, 'payments');
  await insertMany(tx, 'bankPayments', created);
  await tx
    .insertInto('loadedPayments')
    .values(held.map(({ id }) => ({ loadId: load.id, paymentId: id })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  for (const row of matched) {
    await changePayment(tx, row.id, { apartmentId: row.apartmentId, accountKey: row.accountKey });
  }
  await startTracking(tx);
  await balancesChanged(
    tx,
    [...created, ...matched].map(({ apartmentId }) => apartmentId),
  );
}

/**
 * Stores a batch of `{ accountNo, paidOn, amountKop, operationId?, month?, payer?, apartmentId? }`, or in a dry run
 * only plans it. Gives for each its `apartmentId` and `outcome`: imported, unchanged, unmatched, or refused.
 */
export async function loadBankPayments(db, payments, { load, today }) {
  if (payments.length === 0) return [];
  load.holders ??= await accountHolders(db);
  load.stored ??= new Map();
  const rows = payments.map((payment) => rowOf(payment, load));
  const found = await db
    .selectFrom('bankPayments')
    .select(['id', 'apartmentId'])
    .where('id', 'in', idsOf(rows))
    .execute();
  for (const { id, apartmentId } of found) load.stored.set(id, apartmentId);

  const toStore = { held: [], created: [], matched: [] };
  const results = rows.map((row) => {
    if (row.paidOn > today)
      return { outcome: 'refused', reason: 'future_date', apartmentId: row.apartmentId };
    toStore.held.push(row);
    const holder = load.stored.get(row.id);
    if (holder) return { outcome: 'unchanged', apartmentId: holder };
    if (holder === undefined) toStore.created.push(row);
    else if (row.apartmentId) toStore.matched.push(row);
    load.stored.set(row.id, row.apartmentId);
    if (row.apartmentId) return { outcome: 'imported', apartmentId: row.apartmentId };
    return { outcome: 'unmatched', apartmentId: null, isNew: holder === undefined };
  });
  if (!load.dryRun && toStore.held.length > 0) await store(db, toStore, load);
  return results;
}

const unmatched = (db) => db.selectFrom('bankPayments').where('apartmentId', 'is', null);

export const listUnmatched = (db, query) =>
  selectPage(unmatched(db).selectAll(), query, { paidOn: 'string', id: 'string' }, 'desc');

export const countUnmatched = (db) =>
  unmatched(db)
    .select(({ fn }) => fn.countAll().as('unmatchedPayments'))
    .executeTakeFirst();

/** Gives an unmatched payment to an apartment. With null, it undoes that; a match by account can't be undone. */
export async function assignPayment(tx, viewer, id, apartmentId) {
  const payment = await findRow(tx, 'bankPayments', id);
  if (!payment || (apartmentId !== null && !(await findRow(tx, 'apartments', apartmentId)))) throw notFound();
  if (payment.apartmentId === apartmentId) return payment;
  if (payment.apartmentId && (apartmentId || !payment.assignedBy)) {
    throw new Refusal(409, 'payment_matched', 'This payment belongs to an apartment already.');
  }
  await changePayment(tx, id, { apartmentId, assignedBy: apartmentId && viewer.id });
  await balancesChanged(tx, [payment.apartmentId, apartmentId]);
  return { ...payment, apartmentId };
}
