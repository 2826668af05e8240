import { ALL_MONTHS, isAfterStatement, oldestFirst, settleAccount } from './balance.js';
import { addMonths, monthOf } from './calendar.js';

export const MOST_CLOSING_READINGS = 100;
const MONTHS_AHEAD = 2;

export const latestOwnerMonth = (today) => addMonths(today, MONTHS_AHEAD);

/** From this day, a payment that names no month is the buyer's. Until the handover the seller pays their last bill. */
export const buyerPaysFrom = (fromMonth, today) =>
  monthOf(today) === fromMonth ? today : addMonths(fromMonth, today < fromMonth ? 0 : 1);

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

/** What the app's own sum would bring forward into a bill that states a debt. Below zero, credit. */
function ownSumKop({ bills, payments }, stated) {
  const { dueKop, creditKop } = settleAccount({
    bills: bills.filter(({ month }) => month < stated.month),
    payments: payments.filter((payment) => !isAfterStatement(payment, stated)),
    trackedFrom: ALL_MONTHS,
    today: stated.statedOn,
  });
  return dueKop - creditKop;
}

const between = (one, other, value) => Math.min(Math.max(value, Math.min(one, other)), Math.max(one, other));

/**
 * The seller's part of a debt that is stated for both. The file doesn't say who paid in cash, so in doubt the debt is
 * the seller's, up to what they owed: a buyer must not be asked for it.
 */
function sellersPartKop(bill, { seller, buyer, fromMonth, isFirst }) {
  const [sellersKop, buyersKop] = [seller, buyer].map((owner) => ownSumKop(owner, bill));
  const beyondBuyersKop = bill.carriedKop - buyersKop;
  if (bill.month === fromMonth) return beyondBuyersKop;
  if (beyondBuyersKop === 0 && bill.carriedKop !== sellersKop) return 0;
  const partKop = between(0, sellersKop, bill.carriedKop - Math.min(buyersKop, 0));
  // The first statement may reveal a debt from before any bill here.
  return isFirst ? Math.max(partKop, beyondBuyersKop) : partKop;
}

/** Moves the seller's part of each debt in later owners' bills to the seller, until a statement holds none. */
function partStatedDebts(seller, later) {
  const { fromMonth, formerAccountKey: hasNewAccount } = seller.leaving;
  const lastOnAccount = later.findIndex(({ leaving }) => !leaving || leaving.formerAccountKey);
  const holders = later.slice(0, lastOnAccount + 1);
  const buyer = {
    bills: holders.flatMap(({ bills }) => bills),
    payments: holders.flatMap(({ payments }) => payments),
  };
  const statements = buyer.bills.filter(({ carriedKop }) => carriedKop !== null);
  // A new account starts clean, unless its very first bill brings a debt forward.
  if (hasNewAccount && !(statements[0]?.month === fromMonth && statements[0].carriedKop > 0)) return;
  for (const [at, bill] of statements.entries()) {
    const partKop = sellersPartKop(bill, { seller, buyer, fromMonth, isFirst: at === 0 });
    if (partKop === 0 && hasNewAccount) return;
    // The seller gets no new bills, so no new day to pay by.
    seller.bills.push({
      ...bill,
      id: null,
      totalKop: 0,
      carriedKop: partKop,
      dueDate: statements[0].dueDate,
    });
    bill.carriedKop -= partKop;
    if (partKop === 0) return;
  }
}

/**
 * Parts an apartment's bills and payments among its owners, the present one last. `changes` are
 * `{ fromMonth, paysFrom, formerAccountKey }`, oldest first; the key is null where the account stayed.
 * A seller's part of a stated debt becomes a bill with no id and no charges.
 */
export function splitByOwner({ bills, payments, changes }) {
  if (changes.length === 0) return [{ leaving: null, bills, payments }];
  const owners = [...changes, null].map((leaving) => ({ leaving, bills: [], payments: [] }));
  for (const bill of oldestFirst(bills))
    owners[changes.filter(({ fromMonth }) => bill.month >= fromMonth).length].bills.push({ ...bill });
  for (const payment of payments) owners[ownerOfPayment(payment, changes)].payments.push(payment);
  changes.forEach((_, at) => partStatedDebts(owners[at], owners.slice(at + 1)));
  return owners;
}
