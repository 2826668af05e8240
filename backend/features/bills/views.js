import { BILL_CATEGORIES } from '@ras/rules/bill';
import { addMonths, monthOf } from '@ras/rules/calendar';
import { DAY_MS } from '@ras/rules/durations';
import { sumOf } from '@ras/rules/lists';
import { paymentCode } from '@ras/rules/payment-code';
import { isManager, isStaff } from '@ras/rules/roles';
import { canSee } from '../../platform/access/rules.js';
import { findRow } from '../../platform/database/queries.js';
import { pageOf, readCursor } from '../../platform/paging.js';
import { instant } from '../../platform/time.js';
import { refundsOwed } from '../payments/api.js';
import { billsAmong, openLedger, ownersSeenBy } from './ledger.js';
import { withLines } from './lines.js';
import { hasPayment } from './store.js';

const CHARTED_MONTHS = 12;
const RETURNED_SHOWN_MS = 30 * DAY_MS;

/** One page of things that are in memory already, by falling `keyOf`. */
export function pageDown(things, { limit, cursor }, keyOf) {
  const [after] = readCursor(cursor, ['string']) ?? [];
  const keyed = things.map((thing) => ({ thing, key: keyOf(thing) }));
  const rest = keyed.filter(({ key }) => after === undefined || key < after);
  rest.sort((a, b) => (a.key < b.key ? 1 : -1));
  return pageOf(
    rest.map(({ thing }) => thing),
    limit,
    (thing) => [keyOf(thing)],
  );
}

export function summaryOf(bill) {
  const payments = bill.status === 'paid' ? bill.paidBy : [];
  const latest = (field) =>
    payments
      .map((payment) => payment[field])
      .sort()
      .at(-1) ?? null;
  return { ...bill, paidOn: latest('paidOn'), paidAt: latest('confirmedAt') };
}

async function describeBills(db, viewer, { apartment, ledger }, bills) {
  const { bank, owners } = ledger;
  const accountOf = ({ month }) =>
    owners.find(({ leaving }) => month < leaving?.fromMonth)?.leaving.formerAccountNo ?? apartment.accountNo;
  return (await withLines(db, bills)).map((bill) => ({
    ...summaryOf(bill),
    qr:
      bank && bill.restKop > 0 ? paymentCode(bank, { ...apartment, accountNo: accountOf(bill) }, bill) : null,
    canWithdraw: isManager(viewer.role) && !hasPayment(bill, ledger),
  }));
}

export async function describeBill(db, viewer, bill) {
  const apartment = await findRow(db, 'apartments', bill.apartmentId);
  const ledger = await openLedger(db, apartment.id);
  return (await describeBills(db, viewer, { apartment, ledger }, [bill]))[0];
}

export async function listBills(db, viewer, apartment, query) {
  const ledger = await openLedger(db, apartment.id);
  const { items, next } = pageDown(billsAmong(ownersSeenBy(viewer, ledger)), query, ({ month }) => month);
  return { items: await describeBills(db, viewer, { apartment, ledger }, items), next };
}

export async function listPayments(db, viewer, apartmentId, query) {
  const payments = ownersSeenBy(viewer, await openLedger(db, apartmentId)).flatMap((owner) =>
    owner.payments.map((payment) => ({
      ...payment,
      former: owner.leaving !== null,
      assigned: Boolean(payment.assignedBy),
      payer: (isStaff(viewer.role) && payment.payer) || null,
    })),
  );
  return pageDown(payments, query, ({ paidOn, id }) => `${paidOn} ${id}`);
}

async function recentRefunds(db, viewer, apartmentId) {
  const since = instant(Date.now() - RETURNED_SHOWN_MS);
  return (await refundsOwed(db, 'apartmentId', [apartmentId])).filter(
    ({ startedAt, returnedAt }) =>
      canSee(viewer, apartmentId, startedAt) && (!returnedAt || returnedAt > since),
  );
}

/** While payments are not tracked, `dueKop` is null and only `latest` says what to pay. */
export async function describeBalance(db, viewer, apartmentId) {
  const ledger = await openLedger(db, apartmentId);
  const { present } = ledger;
  const bills = billsAmong([present]).map(summaryOf);
  return {
    ...present,
    unpaid: present.dueKop === null ? [] : bills.filter(({ restKop }) => restKop > 0),
    latest: bills.at(-1) ?? null,
    refunds: await recentRefunds(db, viewer, apartmentId),
    formerOwners: ownersSeenBy(viewer, ledger)
      .filter(({ leaving }) => leaving)
      .map((owner) => ({
        ...owner,
        untilMonth: addMonths(owner.leaving.fromMonth, -1),
        accountNo: owner.leaving.formerAccountNo,
      }))
      .reverse(),
  };
}

function breakdown(lines) {
  const categories = BILL_CATEGORIES.map((category) => ({
    category,
    amountKop: sumOf(
      lines.filter((line) => line.category === category),
      'amountKop',
    ),
  }));
  return {
    totalKop: sumOf(lines, 'amountKop'),
    categories: categories.filter(({ amountKop }) => amountKop !== 0),
  };
}

/** The bills that aren't known to be owed, by billing month. They end with this month, or the next if paid in advance. */
export async function describeExpenses(db, apartmentId) {
  const { present, today } = await openLedger(db, apartmentId);
  const tracked = present.dueKop !== null;
  const spent = present.bills.filter(({ restKop }) => restKop === 0 || !tracked);
  const nextMonth = addMonths(today, 1);
  const lastMonth = spent.some(({ month }) => month === nextMonth) ? nextMonth : monthOf(today);
  const charted = Array.from({ length: CHARTED_MONTHS }, (_, at) =>
    addMonths(lastMonth, at + 1 - CHARTED_MONTHS),
  );
  const bills = await withLines(
    db,
    spent.filter(({ month }) => charted.includes(month)),
  );
  return {
    tracked,
    ...breakdown(bills.flatMap(({ lines }) => lines)),
    months: charted.map((month) => ({
      month,
      ...breakdown(bills.find((bill) => bill.month === month)?.lines ?? []),
    })),
  };
}
