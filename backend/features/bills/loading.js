import { billKey } from '@ras/rules/bill';
import { groupBy, sumOf } from '@ras/rules/lists';
import { insertMany } from '../../platform/database/queries.js';
import { to } from '../../platform/events/audiences.js';
import { publish } from '../../platform/events/log.js';
import { billsBeingPaid } from '../payments/api.js';
import { confirmedPayments } from './ledger.js';
import { withLines } from './lines.js';
import { recordLoad } from './loads.js';
import { planBill } from './plan.js';
import { accountsChanged, saveBills } from './store.js';
import { circumstances } from './tracking.js';

/** As many as are stored without holding up other requests. */
export const BILLS_A_BATCH = 50;

const distinct = (rows, field) => [...new Set(rows.map((row) => row[field]))];

async function storedFor(db, bills) {
  const wanted = new Set(bills.map(billKey));
  const rows = await db
    .selectFrom('bills')
    .selectAll()
    .where('apartmentId', 'in', distinct(bills, 'apartmentId'))
    .where('month', 'in', distinct(bills, 'month'))
    .execute();
  const found = await withLines(
    db,
    rows.filter((row) => wanted.has(billKey(row))),
  );
  return new Map(found.map((bill) => [billKey(bill), bill]));
}

/** Gives why a bill's charges can't be replaced: a resident has paid them, or is paying now. */
async function locksOn(db, bills) {
  const beingPaid = await billsBeingPaid(db);
  const confirmed = await confirmedPayments(db, distinct(bills, 'apartmentId'), await circumstances(db));
  const payments = groupBy(confirmed, 'apartmentId');
  return ({ id, apartmentId, month, totalKop }) => {
    const named = (payments.get(apartmentId) ?? []).filter((payment) => payment.month === month);
    if (totalKop > 0 && sumOf(named, 'amountKop') >= totalKop) return 'bill_paid';
    return beingPaid.has(id) ? 'payment_pending' : null;
  };
}

// A file with years of history tells each apartment of its newest bill only.
async function announce(tx, bills) {
  for (const [apartmentId, own] of groupBy(bills, 'apartmentId')) {
    const { id } = own.reduce((newest, bill) => (bill.month > newest.month ? bill : newest));
    await publish(tx, to.residentsOf(apartmentId), 'bill.issued', { id, apartmentId });
  }
  await accountsChanged(tx);
}

async function store(tx, plans, load) {
  const bills = plans.map(({ bill }) => bill);
  await recordLoad(tx, load, 'bills');
  await saveBills(tx, bills);
  await insertMany(
    tx,
    'loadedBills',
    plans.map(({ bill, stored }) => ({
      loadId: load.id,
      billId: bill.id,
      before: stored ? JSON.stringify(stored) : null,
    })),
  );
  await announce(tx, bills);
}

/**
 * Stores a batch of `{ apartmentId, month, lines, dueDate?, broughtForwardKop?, amountDueKop? }`, or in a dry run
 * only plans it. `mode` is `add` or `replace` once the manager has chosen. Gives for each its `outcome`:
 * imported, unchanged, differs, replaced, added, or refused with a `reason`.
 */
export async function loadBills(db, bills, options) {
  if (bills.length === 0) return [];
  const found = await storedFor(db, bills);
  const plans = bills.map((bill) => {
    const stored = found.get(billKey(bill));
    return { ...planBill(bill, stored, options), stored, totalKop: sumOf(bill.lines, 'amountKop') };
  });

  const recharged = plans.filter(
    ({ outcome, changes }) => outcome === 'replaced' && changes.lines.length > 0,
  );
  const lockOf = recharged.length > 0 && (await locksOn(db, bills));
  for (const plan of recharged) {
    const reason = lockOf(plan.stored);
    if (reason) Object.assign(plan, { outcome: 'refused', reason, bill: undefined });
  }

  const toStore = plans.filter(({ bill }) => bill);
  if (toStore.length > 0 && !options.load.dryRun) await store(db, toStore, options.load);
  return plans.map(({ bill, stored, ...result }) => result);
}
