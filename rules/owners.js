import { addMonths, monthOf } from './calendar.js';

export const MOST_CLOSING_READINGS = 100;
const MONTHS_AHEAD = 2;

export const latestOwnerMonth = (today) => addMonths(today, MONTHS_AHEAD);

/** From this day, a payment that names no month is the buyer's. Until the handover the seller pays their last bill. */
export const buyerPaysFrom = (fromMonth, today) =>
  monthOf(today) === fromMonth ? today : addMonths(fromMonth, today < fromMonth ? 0 : 1);

const NOTHING_STATED = { carriedKop: null, statedOn: null, statedAt: null };

function ownerOfPayment(payment, changes) {
  const byTime = changes.filter((change) =>
    payment.month ? payment.month >= change.fromMonth : payment.paidOn >= change.paysFrom,
  ).length;
  if (!payment.accountKey) return byTime;

  // Only the owners who held the payment's account can have made it.
  const closing = changes.findIndex(({ formerAccountKey }) => formerAccountKey === payment.accountKey);
  const last = closing < 0 ? changes.length : closing;
  const first = changes.slice(0, last).findLastIndex(({ formerAccountKey }) => formerAccountKey) + 1;
  return Math.min(Math.max(byTime, first), last);
}

/** What is brought forward into a buyer's first month is the seller's, unless it is a new account's clean start. */
const statesSellersDebt = ({ month, carriedKop }, change) =>
  month === change?.fromMonth && carriedKop !== null && (carriedKop > 0 || !change.formerAccountKey);

/**
 * Parts an apartment's bills and payments among its owners, the present one last. `changes` are
 * `{ fromMonth, paysFrom, formerAccountKey }`, oldest first; the key is null where the account stayed.
 * A seller's stated debt becomes a bill with no id and no charges.
 */
export function splitByOwner({ bills, payments, changes }) {
  const owners = [...changes, null].map((leaving) => ({ leaving, bills: [], payments: [] }));
  for (const bill of bills) {
    const owner = changes.filter(({ fromMonth }) => bill.month >= fromMonth).length;
    if (statesSellersDebt(bill, changes[owner - 1])) {
      owners[owner - 1].bills.push({ ...bill, id: null, totalKop: 0 });
      owners[owner].bills.push({ ...bill, ...NOTHING_STATED });
    } else owners[owner].bills.push(bill);
  }
  for (const payment of payments) owners[ownerOfPayment(payment, changes)].payments.push(payment);
  return owners;
}
