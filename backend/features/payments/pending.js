import { PAYMENT_HOLD_MS } from '@ras/rules/payment';
import { instant } from '../../platform/time.js';

export const oldestHeldStart = () => instant(Date.now() - PAYMENT_HOLD_MS);

/** The payments that still block another. The clock decides, whether or not the job has run. */
export const blockingPayments = (db) =>
  db.selectFrom('payments').where('status', '=', 'pending').where('createdAt', '>', oldestHeldStart());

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
