import { isOverdue, overdueKopOf } from './bill.js';
import { addMonths } from './calendar.js';
import { sumOf } from './lists.js';

/** The `trackedFrom` that comes before any bill. */
export const ALL_MONTHS = '1900-01-01';

const compare = (a, b) => Number(a > b) - Number(a < b);

export const oldestFirst = (bills) => [...bills].sort((a, b) => compare(a.month, b.month));

/** A debt stated during a day, at `statedAt`, can't hold that day's bank payments, which are reported overnight. */
export function isAfterStatement({ paidOn, paidAt }, { statedOn, statedAt }) {
  if (paidOn !== statedOn) return paidOn > statedOn;
  return Boolean(statedAt) && (!paidAt || paidAt > statedAt);
}

/**
 * Gives the month of the bill that a payment is for, if any. Until the first tracked bill came, when its month ended
 * or when it was loaded, people were still paying the one before it.
 */
function monthsPaidFor(sorted, start) {
  const before = sorted.findLast(({ month }) => month < start);
  if (!before) return ({ month }) => month;
  const loadedOn = sorted.find(({ month }) => month === start)?.firstIssuedOn;
  const nextMonth = addMonths(start, 1);
  const cameOn = loadedOn < nextMonth ? loadedOn : nextMonth;
  return ({ month, paidOn }) => month ?? (paidOn >= start && paidOn < cameOn ? before.month : null);
}

function cover(entry, amountKop, payment) {
  const takenKop = Math.min(amountKop, entry.restKop);
  entry.restKop -= takenKop;
  entry.paidKop += takenKop;
  if (takenKop > 0 && payment) entry.paidBy.push(payment);
  return takenKop;
}

/** Gives what is left when every bill is covered. */
function coverOldestFirst(entries, sums) {
  let oldest = 0;
  let creditKop = 0;
  for (const sum of sums) {
    let { amountKop } = sum;
    while (amountKop > 0 && oldest < entries.length) {
      amountKop -= cover(entries[oldest], amountKop, sum.payment);
      if (entries[oldest].restKop === 0) oldest += 1;
    }
    creditKop += amountKop;
  }
  return creditKop;
}

/** Lets a payment that a later statement holds still pay the bills that were open when it was made. */
function coverInItsTime(entries, statements, start, payment) {
  const last = statements.findLastIndex((statement) => isAfterStatement(payment, statement));
  const [from, until] = [statements[last]?.month ?? start, statements[last + 1].month];
  const open = entries.filter(({ bill }) => bill.month >= from && bill.month < until);
  coverOldestFirst(open, [{ amountKop: payment.amountKop, payment }]);
}

function standingOf({ bill, owedKop, history, restKop, paidKop, paidBy }, { tracked, today }) {
  // On Node 20, adding fields after a spread is six times as slow, and the list of debts runs this for every bill.
  const standing = Object.assign({}, bill, {
    tracked,
    history,
    restKop: history ? 0 : restKop,
    paidKop,
    paidBy,
  });
  const isPaid = restKop === 0 && (bill.totalKop > 0 || owedKop > 0);
  standing.status = isPaid ? 'paid' : isOverdue(standing, today) ? 'overdue' : 'issued';
  return standing;
}

/**
 * One owner's balance, and where each of their bills stands. It depends on the facts alone, never on the order in
 * which they were learnt.
 *
 * A bill is `{ month, totalKop, dueDate, firstIssuedOn, carriedKop, statedOn, statedAt }`, where `carriedKop` is the
 * debt that the accountant states beside the month's charges, or null. A payment is
 * `{ id, amountKop, paidOn, paidAt, month }`, with `month` if it names a bill and `paidAt` if its instant is known.
 * `trackedFrom` is null while payments are not tracked.
 */
export function settleAccount({ bills, payments, trackedFrom, today }) {
  const tracked = trackedFrom !== null;
  const start = trackedFrom ?? ALL_MONTHS;
  const sorted = oldestFirst(bills);
  const statesDebt = ({ month, carriedKop }) => carriedKop !== null && month >= start;
  const statements = sorted.filter(statesDebt);
  const stated = statements.at(-1);
  const counts = (payment) =>
    stated ? isAfterStatement(payment, stated) : payment.paidOn >= start || payment.month >= start;

  const entries = sorted.map((bill) => {
    const owedKop = bill.totalKop + (statesDebt(bill) ? bill.carriedKop : 0);
    const history = bill.month < (stated?.month ?? start);
    return { bill, owedKop, history, restKop: Math.max(owedKop, 0), paidKop: 0, paidBy: [] };
  });
  const current = entries.filter(({ history }) => !history);
  const byMonth = new Map(entries.map((entry) => [entry.bill.month, entry]));

  const unnamed = current.map(({ owedKop }) => ({ amountKop: Math.max(-owedKop, 0) }));
  const monthPaidFor = monthsPaidFor(sorted, start);
  for (const payment of [...payments].sort((a, b) => compare(a.paidOn, b.paidOn) || compare(a.id, b.id))) {
    const named = byMonth.get(monthPaidFor(payment));
    const takenKop =
      named && (named.history || counts(payment)) ? cover(named, payment.amountKop, payment) : 0;
    // A stated debt holds the earlier bills, so what is paid for one of them lowers that debt.
    const spentKop = stated && named?.history ? 0 : takenKop;
    if (counts(payment)) unnamed.push({ amountKop: payment.amountKop - spentKop, payment });
    else if (!named && payment.paidOn >= start) coverInItsTime(entries, statements, start, payment);
  }
  const creditKop = coverOldestFirst(current, unnamed);

  const settled = entries.map((entry) => standingOf(entry, { tracked, today }));
  return {
    bills: settled,
    dueKop: tracked ? sumOf(settled, 'restKop') : null,
    overdueKop: overdueKopOf(settled, today),
    creditKop,
    statedOn: stated?.statedOn ?? null,
  };
}
