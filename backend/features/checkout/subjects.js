import { billTitle } from '@ras/rules/payment-code';
import { visibleRow } from '../../platform/access/rules.js';
import { findRow } from '../../platform/database/queries.js';
import { Refusal, malformed } from '../../platform/refusal.js';
import { creditPayment, settledBill, visibleBill } from '../bills/api.js';
import { changeOrder, isPastHold } from '../orders/api.js';
import { orderPaid } from '../requests/api.js';

const alreadyPaid = () => new Refusal(409, 'already_paid', 'This has been paid already.');

// What can be paid for. `priced` refuses what can't be paid now. `settle` applies a success, or gives
// the reason why the money must go back.
const bill = {
  kind: 'bill',
  column: 'billId',
  load: visibleBill,
  title: ({ month }, language) => billTitle(month, language),
  async priced(tx, row) {
    const { status, history, restKop } = await settledBill(tx, row);
    if (status === 'paid') throw alreadyPaid();
    if (history)
      throw new Refusal(422, 'bill_is_history', 'This bill is history, and is not paid by itself.');
    if (restKop === 0) throw new Refusal(422, 'nothing_to_pay', 'There is nothing to pay on this bill.');
    return { amountKop: restKop, billMonth: row.month };
  },
  // Whatever became of the bill meanwhile, the money is on the account.
  async settle(tx, payment) {
    await creditPayment(tx, payment);
    return null;
  },
};

const order = {
  kind: 'order',
  column: 'orderId',
  load: (db, viewer, id) => visibleRow(db, viewer, 'orders', id, { since: 'createdAt' }),
  title: (row) => row.title,
  priced(_tx, row) {
    if (row.status === 'cancelled' || isPastHold(row))
      throw new Refusal(409, 'order_cancelled', 'This order is cancelled.');
    if (row.status !== 'awaiting_payment') throw alreadyPaid();
    return { amountKop: row.priceKop };
  },
  async settle(tx, payment) {
    const { id, status } = await findRow(tx, 'orders', payment.orderId);
    if (status === 'cancelled') return 'order_cancelled';
    if (status !== 'awaiting_payment') return 'already_paid';
    await changeOrder(tx, id, { status: 'paid', paymentId: payment.id });
    await orderPaid(tx, id);
    return null;
  },
};

export const SUBJECTS = { bill, order };

export function subjectOf({ billId, orderId }) {
  if (Boolean(billId) === Boolean(orderId)) throw malformed('Name either a billId or an orderId.');
  return billId ? { ...bill, id: billId } : { ...order, id: orderId };
}
