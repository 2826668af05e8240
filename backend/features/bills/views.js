import { BILL_CATEGORIES, billStatus } from '@ras/rules/bill';
import { addMonths, monthOf } from '@ras/rules/calendar';
import { sumOf } from '@ras/rules/lists';
import { selectPage } from '../../platform/paging.js';
import { dateIn } from '../../platform/time.js';
import { withLines } from './lines.js';

const CHARTED_MONTHS = 12;

const billsOf = (db, apartmentId) => db.selectFrom('bills').where('apartmentId', '=', apartmentId);

async function circumstances({ settings, config }) {
  return { today: dateIn((await settings()).timeZone), paymentsEnabled: config.payments !== null };
}

export async function withStatus(context, bills) {
  const now = await circumstances(context);
  return bills.map((bill) => ({ ...bill, status: billStatus(bill, now) }));
}

export const describeBills = async (context, bills) =>
  withStatus(context, await withLines(context.db, bills));

export async function listBills(context, apartmentId, query) {
  const bills = billsOf(context.db, apartmentId).selectAll();
  const { items, next } = await selectPage(bills, query, { month: 'string' }, 'desc');
  return { items: await describeBills(context, items), next };
}

/** With no provider, what was paid is unknown, so `dueKop` is null and only `latest` says anything. */
export async function describeBalance(context, apartmentId) {
  const bills = billsOf(context.db, apartmentId).selectAll();
  const [latest = null] = await withStatus(context, await bills.orderBy('month', 'desc').limit(1).execute());
  if (!(await circumstances(context)).paymentsEnabled) return { dueKop: null, unpaid: [], latest };
  const unpaid = await bills.where('paidAt', 'is', null).where('totalKop', '>', 0).orderBy('month').execute();
  return { dueKop: sumOf(unpaid, 'totalKop'), unpaid: await withStatus(context, unpaid), latest };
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

/** Paid bills by billing month, up to this month or a later one that was paid in advance. */
export async function describeExpenses(context, apartmentId) {
  const { db } = context;
  const paid = billsOf(db, apartmentId).where('paidAt', 'is not', null).select(['id', 'month']);
  const bills = await withLines(db, await paid.orderBy('month', 'desc').limit(CHARTED_MONTHS).execute());
  const thisMonth = monthOf((await circumstances(context)).today);
  const lastMonth = bills[0]?.month > thisMonth ? bills[0].month : thisMonth;
  const months = Array.from({ length: CHARTED_MONTHS }, (_, index) => {
    const month = addMonths(lastMonth, index + 1 - CHARTED_MONTHS);
    return { month, lines: bills.find((bill) => bill.month === month)?.lines ?? [] };
  });
  return {
    ...breakdown(months.flatMap(({ lines }) => lines)),
    months: months.map(({ month, lines }) => ({ month, ...breakdown(lines) })),
  };
}
