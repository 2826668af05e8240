import { settleAccount } from '@ras/rules/balance';
import { addDays } from '@ras/rules/calendar';
import { groupBy } from '@ras/rules/lists';
import { splitByOwner } from '@ras/rules/owners';
import { isStaff } from '@ras/rules/roles';
import { memoize } from '@ras/rules/support/memoize';
import { visibleRow } from '../../platform/access/rules.js';
import { notFound } from '../../platform/refusal.js';
import { instant, startOfDay } from '../../platform/time.js';
import { circumstances } from './tracking.js';

const rowsOf = (db, table, apartmentIds) => db.selectFrom(table).where('apartmentId', 'in', apartmentIds);

// Asking a zone for its offset is slow, so it is asked about each day once and not about each payment.
const daysAround = memoize((timeZone) =>
  memoize((utcDate) =>
    [1, 0, -1]
      .map((days) => addDays(utcDate, days))
      .map((date) => ({ date, startsAt: instant(startOfDay(timeZone, date)) })),
  ),
);

function dayOf(stamp, { timeZone, today }) {
  const { date } = daysAround(timeZone)(stamp.slice(0, 10)).find(({ startsAt }) => startsAt <= stamp);
  // A confirmation stamped by a clock that ran ahead was made no later than today.
  return date < today ? date : today;
}

/** The money that has reached these apartments' accounts, online or through the bank. */
export async function confirmedPayments(db, apartmentIds, now) {
  const online = await rowsOf(db, 'payments', apartmentIds)
    .select(['id', 'apartmentId', 'amountKop', 'billMonth', 'creditedAt'])
    .where('creditedAt', 'is not', null)
    .execute();
  const fromBank = await rowsOf(db, 'bankPayments', apartmentIds).selectAll().execute();
  return [
    ...online.map(({ id, apartmentId, amountKop, billMonth: month, creditedAt }) => ({
      id,
      apartmentId,
      amountKop,
      month,
      via: 'online',
      confirmedAt: creditedAt,
      paidAt: creditedAt,
      paidOn: dayOf(creditedAt, now),
    })),
    // The spread stands last because on Node 20 fields after it make the copy six times as slow.
    ...fromBank.map((row) => ({ via: 'bank', paidAt: null, ...row })),
  ];
}

/** By apartment, each owner's settled account with its `payments`. The present owner is last, with `leaving` null. */
export async function ledgersOf(db, apartmentIds, now) {
  const { today, trackedFrom } = now;
  const all = (table) => rowsOf(db, table, apartmentIds).selectAll();
  const bills = groupBy(await all('bills').execute(), 'apartmentId');
  const changes = groupBy(await all('ownerChanges').orderBy('fromMonth').execute(), 'apartmentId');
  const payments = groupBy(await confirmedPayments(db, apartmentIds, now), 'apartmentId');
  const ledgerOf = (id) =>
    splitByOwner({
      bills: bills.get(id) ?? [],
      payments: payments.get(id) ?? [],
      changes: changes.get(id) ?? [],
    }).map((owner) => ({ ...owner, ...settleAccount({ ...owner, trackedFrom, today }) }));
  return new Map(apartmentIds.map((id) => [id, ledgerOf(id)]));
}

export async function openLedger(db, apartmentId) {
  const now = await circumstances(db);
  const owners = (await ledgersOf(db, [apartmentId], now)).get(apartmentId);
  return { ...now, owners, present: owners.at(-1) };
}

/** A stored bill with where it stands, and whether it is a `former` owner's. */
export const billsAmong = (owners) =>
  owners.flatMap(({ bills, leaving }) =>
    bills.filter(({ id }) => id).map((bill) => ({ ...bill, former: leaving !== null })),
  );

export async function settledBill(db, { id, apartmentId }) {
  const bill = billsAmong((await openLedger(db, apartmentId)).owners).find((one) => one.id === id);
  if (!bill) throw notFound();
  return bill;
}

/** Staff see every owner's bills and payments, and a resident only the present owner's. */
export const ownersSeenBy = (viewer, { owners, present }) => (isStaff(viewer.role) ? owners : [present]);

export async function visibleBill(db, viewer, id) {
  const bill = await settledBill(db, await visibleRow(db, viewer, 'bills', id));
  if (bill.former && !isStaff(viewer.role)) throw notFound();
  return bill;
}
