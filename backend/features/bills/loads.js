import { randomUUID } from 'node:crypto';
import { idsOf } from '@ras/rules/lists';
import { selectPage } from '../../platform/paging.js';
import { Refusal } from '../../platform/refusal.js';
import { instant } from '../../platform/time.js';
import { balancesChanged, removeBills, saveBills } from './store.js';
import { reviewTracking } from './tracking.js';

const UNDONE_AT_ONCE = 50;
const LONGEST_FILE_NAME = 200;

/** One file's loading, across all its batches. It is recorded with the first thing that it stores. */
export const startLoad = ({ id = randomUUID(), fileName = '', userId = null, dryRun = false } = {}) => ({
  id,
  fileName: fileName.replaceAll('\0', '').slice(0, LONGEST_FILE_NAME),
  userId,
  dryRun,
  timesSeen: new Map(),
});

export function recordLoad(tx, { id, fileName, userId }, kind) {
  const latest = { fileName, userId, createdAt: instant() };
  return tx
    .insertInto('loads')
    .values({ id, kind, ...latest })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(latest))
    .execute();
}

const billsOf = (db, loadId) =>
  db
    .selectFrom('loadedBills')
    .innerJoin('bills', 'bills.id', 'loadedBills.billId')
    .where('loadedBills.loadId', '=', loadId);
const paymentsOf = (db, loadId) =>
  db
    .selectFrom('loadedPayments')
    .innerJoin('bankPayments', 'bankPayments.id', 'loadedPayments.paymentId')
    .where('loadId', '=', loadId);

/** `first` and `last` are the months of a file's bills, or the days of its payments. */
async function describeLoad(db, load) {
  const [rows, day] = load.kind === 'bills' ? [billsOf, 'month'] : [paymentsOf, 'paidOn'];
  const facts = await rows(db, load.id)
    .select(({ fn }) => [fn.countAll().as('count'), fn.min(day).as('first'), fn.max(day).as('last')])
    .executeTakeFirst();
  return { ...load, ...facts };
}

/** The files that still have a bill or a payment here, newest first. */
export async function listLoads(db, query) {
  const holds = (eb, table) =>
    eb.exists(eb.selectFrom(table).select('loadId').whereRef('loadId', '=', 'loads.id'));
  const loads = db
    .selectFrom('loads')
    .selectAll()
    .where((eb) => holds(eb, 'loadedBills').or(holds(eb, 'loadedPayments')));
  const { items, next } = await selectPage(loads, query, { createdAt: 'string', id: 'string' }, 'desc');
  return { items: await Promise.all(items.map((load) => describeLoad(db, load))), next };
}

async function refuseIfBuiltOn(db, loadId) {
  const later = await billsOf(db, loadId)
    .innerJoin('loads', 'loads.id', 'bills.loadId')
    .select('fileName')
    .where('bills.loadId', '!=', loadId)
    .limit(1)
    .executeTakeFirst();
  if (!later) return;
  throw new Refusal(
    409,
    'changed_by_later_file',
    'A later file changed these bills. Take it back first.',
    later,
  );
}

async function undoBills(tx, loadId) {
  const rows = await billsOf(tx, loadId)
    .select(['id', 'apartmentId', 'revision', 'before'])
    .where('bills.loadId', '=', loadId)
    .limit(UNDONE_AT_ONCE)
    .execute();
  if (rows.length === 0) return rows;
  await tx
    .deleteFrom('loadedBills')
    .where('loadId', '=', loadId)
    .where('billId', 'in', idsOf(rows))
    .execute();
  await removeBills(tx, idsOf(rows.filter(({ before }) => !before)));
  await saveBills(
    tx,
    rows.flatMap(({ before, revision }) => (before ? { ...JSON.parse(before), revision: revision + 1 } : [])),
  );
  return rows;
}

/** A payment that another loaded file holds too stays. */
async function undoPayments(tx, loadId) {
  const rows = await paymentsOf(tx, loadId).select(['id', 'apartmentId']).limit(UNDONE_AT_ONCE).execute();
  if (rows.length === 0) return rows;
  const holdings = tx.selectFrom('loadedPayments').select('paymentId').where('paymentId', 'in', idsOf(rows));
  await tx
    .deleteFrom('loadedPayments')
    .where('loadId', '=', loadId)
    .where('paymentId', 'in', idsOf(rows))
    .execute();
  await tx
    .deleteFrom('bankPayments')
    .where('id', 'in', idsOf(rows))
    .where('id', 'not in', holdings)
    .execute();
  await reviewTracking(tx);
  return rows;
}

/** Removes what a file brought and restores what it changed, a batch at a time. After a crash, a repeat finishes. */
export async function takeBack({ db, write }, { id, kind }) {
  await refuseIfBuiltOn(db, id);
  async function undoBatch(tx) {
    const rows = await (kind === 'bills' ? undoBills : undoPayments)(tx, id);
    await balancesChanged(
      tx,
      rows.map(({ apartmentId }) => apartmentId),
    );
    return rows.length;
  }
  let count = 0;
  let undone;
  do count += undone = await write(undoBatch);
  while (undone === UNDONE_AT_ONCE);
  // One may have been loaded meanwhile.
  await refuseIfBuiltOn(db, id);
  return { count };
}
