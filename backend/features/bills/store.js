import { randomUUID } from 'node:crypto';
import { billKey } from '@ras/rules/bill';
import { insertMany } from '../../platform/database/queries.js';
import { to } from '../../platform/events/audiences.js';
import { publish } from '../../platform/events/log.js';
import { instant } from '../../platform/time.js';
import { billsBeingPaid } from '../payments/api.js';
import { lineRows, withLines } from './lines.js';

const BILLS_A_QUERY = 5000;

async function selectBills(db, { apartmentIds, months }) {
  if (apartmentIds.length === 0 || months.length === 0) return [];
  const beingPaid = await billsBeingPaid(db);
  const rows = await db
    .selectFrom('bills')
    .selectAll()
    .where('apartmentId', 'in', [...new Set(apartmentIds)])
    .where('month', 'in', [...new Set(months)])
    .execute();
  return rows.map((bill) => ({
    ...bill,
    status: bill.paidAt ? 'paid' : 'issued',
    paymentPending: beingPaid.has(bill.id),
  }));
}

/** The stored bills of those apartments and months, with their lines. An overdue one counts as `issued`. */
export async function findBills(db, among) {
  const bills = await selectBills(db, among);
  const found = [];
  for (let start = 0; start < bills.length; start += BILLS_A_QUERY) {
    found.push(...(await withLines(db, bills.slice(start, start + BILLS_A_QUERY))));
  }
  return found;
}

async function replaceBill(tx, { id, totalKop, dueDate }, issuedAt) {
  await tx
    .updateTable('bills')
    .set((eb) => ({ totalKop, dueDate, issuedAt, revision: eb('revision', '+', 1) }))
    .where('id', '=', id)
    .execute();
  await tx.deleteFrom('billLines').where('billId', '=', id).execute();
}

// A file with years of history tells each apartment of its newest bill only.
async function announce(tx, bills) {
  const newest = new Map();
  for (const bill of bills) {
    if (bill.month > (newest.get(bill.apartmentId)?.month ?? '')) newest.set(bill.apartmentId, bill);
  }
  for (const { id, apartmentId } of newest.values()) {
    await publish(tx, to.residentsOf(apartmentId), 'bill.issued', { id });
  }
}

/**
 * Stores `{ apartmentId, month, dueDate, totalKop, lines, replacesId? }`, and gives those really stored.
 * An existing bill stays, unless `replacesId` names it and it is unpaid with no payment pending.
 */
export async function storeBills(tx, bills) {
  const stored = await selectBills(tx, {
    apartmentIds: bills.map((bill) => bill.apartmentId),
    months: bills.map((bill) => bill.month),
  });
  const existing = new Map(stored.map((bill) => [billKey(bill), bill]));
  const created = [];
  const replaced = [];
  for (const bill of bills) {
    const old = existing.get(billKey(bill));
    if (!old) created.push({ ...bill, id: randomUUID() });
    else if (old.id === bill.replacesId && !old.paidAt && !old.paymentPending) {
      replaced.push({ ...bill, id: old.id });
    }
  }

  const issuedAt = instant();
  const rowOf = ({ id, apartmentId, month, totalKop, dueDate }) => ({
    id,
    apartmentId,
    month,
    totalKop,
    dueDate,
    issuedAt,
    revision: 0,
  });
  await insertMany(tx, 'bills', created.map(rowOf));
  for (const bill of replaced) await replaceBill(tx, bill, issuedAt);
  await insertMany(tx, 'billLines', lineRows([...created, ...replaced]));
  await announce(tx, [...created, ...replaced]);
  return { created, replaced };
}

export async function markBillPaid(tx, { id, apartmentId }) {
  await tx.updateTable('bills').set({ paidAt: instant() }).where('id', '=', id).execute();
  await publish(tx, to.residentsOf(apartmentId), 'bill.paid', { id, apartmentId });
}
