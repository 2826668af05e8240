import { PAYMENT_HOLD_MS } from '@ras/rules/payment';
import { instant } from '../../platform/time.js';

// A start in the future comes from a clock that was wrong, and holds nothing.
const heldStarts = () => [instant(Date.now() - PAYMENT_HOLD_MS), instant(Date.now() + PAYMENT_HOLD_MS)];

export function isStale({ status, createdAt }) {
  const [first, last] = heldStarts();
  return status === 'pending' && (createdAt <= first || createdAt > last);
}

/** The payments that still block another. The clock decides, whether or not the job has run. */
export function blockingPayments(db) {
  const [first, last] = heldStarts();
  return db
    .selectFrom('payments')
    .where('status', '=', 'pending')
    .where('createdAt', '>', first)
    .where('createdAt', '<=', last);
}

export async function billsBeingPaid(db) {
  const rows = await blockingPayments(db).select('billId').execute();
  return new Set(rows.map((row) => row.billId));
}

/** The provider is still asked about these, since their pages may stay open. */
export const cancelPending = (tx, column, comparison, value) =>
  tx
    .updateTable('payments')
    .set({ status: 'cancelled' })
    .where('status', '=', 'pending')
    .where(column, comparison, value)
    .execute();

export const cancelStalePayments = (tx) => cancelPending(tx, 'createdAt', '<=', heldStarts()[0]);
