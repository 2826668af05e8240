import { accountKey } from '@ras/rules/apartment';
import { addMonths } from '@ras/rules/calendar';
import { idsOf } from '@ras/rules/lists';
import { buyerPaysFrom } from '@ras/rules/owners';
import { insertMany } from '../../platform/database/queries.js';
import { to } from '../../platform/events/audiences.js';
import { publish } from '../../platform/events/log.js';
import { Refusal } from '../../platform/refusal.js';
import { instant } from '../../platform/time.js';
import { billsBeingPaid, cancelPending } from '../payments/api.js';
import { openLedger, settledBill } from './ledger.js';
import { lineRows } from './lines.js';

const MONTHS_TO_CORRECT = 6;

export const accountsChanged = (tx) => publish(tx, to.staff, 'accounts.changed');

export async function balancesChanged(tx, apartmentIds) {
  for (const apartmentId of new Set(apartmentIds.filter(Boolean))) {
    await publish(tx, to.residentsOf(apartmentId), 'balance.changed', { apartmentId });
  }
  await accountsChanged(tx);
}

/** Stores whole bills, each in place of the one with its id if there is one. */
export async function saveBills(tx, bills) {
  if (bills.length === 0) return;
  const rows = bills.map(({ lines, ...row }) => row);
  const taken = (eb) =>
    Object.fromEntries(Object.keys(rows[0]).map((column) => [column, eb.ref(`excluded.${column}`)]));
  await tx
    .insertInto('bills')
    .values(rows)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(taken))
    .execute();
  await tx.deleteFrom('billLines').where('billId', 'in', idsOf(bills)).execute();
  await insertMany(tx, 'billLines', lineRows(bills));
}

/** What was paid for these bills stays on their accounts. */
export async function removeBills(tx, ids) {
  if (ids.length === 0) return;
  await cancelPending(tx, 'billId', 'in', ids);
  await tx.updateTable('payments').set({ billId: null }).where('billId', 'in', ids).execute();
  for (const table of ['loadedBills', 'billLines']) {
    await tx.deleteFrom(table).where('billId', 'in', ids).execute();
  }
  await tx.deleteFrom('bills').where('id', 'in', ids).execute();
}

/** Credit that was on the account before a bill came is no payment of that bill. */
export const hasPayment = (bill, { owners }) =>
  bill.paidBy.some(({ confirmedAt }) => confirmedAt >= bill.issuedAt) ||
  owners.some(({ payments }) => payments.some(({ month }) => month === bill.month));

export async function withdrawBill(tx, row, revision) {
  const bill = await settledBill(tx, row);
  if (revision !== undefined && revision !== bill.revision) {
    throw new Refusal(409, 'moved_on', 'This has changed since you opened it.');
  }
  if (hasPayment(bill, await openLedger(tx, bill.apartmentId))) {
    throw new Refusal(409, 'bill_has_payment', 'A bill that has a payment cannot be withdrawn.');
  }
  if ((await billsBeingPaid(tx)).has(bill.id)) {
    throw new Refusal(409, 'payment_pending', 'A payment for this bill is under way.');
  }
  await removeBills(tx, [bill.id]);
  await balancesChanged(tx, [bill.apartmentId]);
}

/** Puts an online payment on its apartment's account. */
export async function creditPayment(tx, { id, apartmentId, billId }) {
  await tx.updateTable('payments').set({ creditedAt: instant() }).where('id', '=', id).execute();
  await balancesChanged(tx, [apartmentId]);
  if (billId && (await settledBill(tx, { id: billId, apartmentId })).status === 'paid') {
    await publish(tx, to.residentsOf(apartmentId), 'bill.paid', { id: billId, apartmentId });
  }
}

/** The apartment's latest change of owner, if one from `fromMonth` to the same buyer would only correct it. */
export async function changeToCorrect(db, apartmentId, { buyerId, fromMonth }) {
  const latest = await db
    .selectFrom('ownerChanges')
    .selectAll()
    .where('apartmentId', '=', apartmentId)
    .orderBy('fromMonth', 'desc')
    .executeTakeFirst();
  const isRecent = latest && latest.fromMonth >= addMonths(fromMonth, -MONTHS_TO_CORRECT);
  return isRecent && latest.buyerId === buyerId ? latest : null;
}

/**
 * `apartment` is as it stood with the seller's account. A change takes the place of the one that it corrects, and of
 * those from the same month or a later one.
 */
export async function recordOwnerChange(tx, apartment, { fromMonth, accountNo, buyerId, today }) {
  const apartmentId = apartment.id;
  const mistaken = await changeToCorrect(tx, apartmentId, { buyerId, fromMonth });
  const corrected = await tx
    .deleteFrom('ownerChanges')
    .where('apartmentId', '=', apartmentId)
    .where('fromMonth', '>=', mistaken?.fromMonth < fromMonth ? mistaken.fromMonth : fromMonth)
    .returningAll()
    .execute();
  const [first] = corrected.sort((a, b) => a.fromMonth.localeCompare(b.fromMonth));
  const formerAccountNo = first?.formerAccountNo ?? apartment.accountNo;
  const formerKey = accountKey(formerAccountNo);
  await tx
    .insertInto('ownerChanges')
    .values({
      apartmentId,
      fromMonth,
      buyerId,
      paysFrom: first?.fromMonth === fromMonth ? first.paysFrom : buyerPaysFrom(fromMonth, today),
      formerAccountNo,
      formerAccountKey:
        formerKey && formerKey !== accountKey(accountNo ?? apartment.accountNo) ? formerKey : null,
    })
    .execute();
  await balancesChanged(tx, [apartmentId]);
}
