import { isPayable } from '@ras/rules/bill';
import { visibleRow } from '../../platform/access/rules.js';
import { findRow } from '../../platform/database/queries.js';
import { Refusal, malformed } from '../../platform/refusal.js';
import { markBillPaid } from '../bills/api.js';
import { isPastHold, markOrderPaid } from '../orders/api.js';

const WORDS = {
  ru: { bill: 'Счёт за', apartment: 'кв.', account: 'л/с' },
  en: { bill: 'Bill for', apartment: 'apartment', account: 'account' },
};

const alreadyPaid = () => new Refusal(409, 'already_paid', 'This has been paid already.');

// What can be paid for. `priced` refuses what can't be paid now. `settle` applies a success, or gives
// the reason why the money must go back.
const bill = {
  column: 'billId',
  load: (db, viewer, id) => visibleRow(db, viewer, 'bills', id),
  title: ({ month }, words) => `${words.bill} ${month.slice(5, 7)}.${month.slice(0, 4)}`,
  priced(row) {
    if (row.paidAt) throw alreadyPaid();
    if (!isPayable(row)) throw new Refusal(422, 'nothing_to_pay', 'There is nothing to pay on this bill.');
    return { amountKop: row.totalKop, billRevision: row.revision };
  },
  async settle(tx, payment) {
    const row = await findRow(tx, 'bills', payment.billId);
    if (row.paidAt) return 'already_paid';
    if (row.revision !== payment.billRevision) return 'bill_changed';
    await markBillPaid(tx, row);
    return null;
  },
};

const order = {
  column: 'orderId',
  load: (db, viewer, id) => visibleRow(db, viewer, 'orders', id, { since: 'createdAt' }),
  title: (row) => row.title,
  priced(row) {
    if (row.status === 'cancelled' || isPastHold(row))
      throw new Refusal(409, 'order_cancelled', 'This order is cancelled.');
    if (row.status !== 'awaiting_payment') throw alreadyPaid();
    return { amountKop: row.priceKop };
  },
  async settle(tx, payment) {
    const { id, status } = await findRow(tx, 'orders', payment.orderId);
    if (status === 'cancelled') return 'order_cancelled';
    if (status !== 'awaiting_payment') return 'already_paid';
    await markOrderPaid(tx, id, payment.id);
    return null;
  },
};

export function subjectOf({ billId, orderId }) {
  if (Boolean(billId) === Boolean(orderId)) throw malformed('Name either a billId or an orderId.');
  return billId ? { ...bill, id: billId } : { ...order, id: orderId };
}

/** The line on the provider's page and in the association's bank statement. */
export async function describePurchase(db, subject, row, language) {
  const words = WORDS[language];
  const { number, accountNo } = await findRow(db, 'apartments', row.apartmentId);
  const account = accountNo ? `, ${words.account} ${accountNo}` : '';
  return `${subject.title(row, words)}, ${words.apartment} ${number}${account}`;
}
