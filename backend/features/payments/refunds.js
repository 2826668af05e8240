import { randomUUID } from 'node:crypto';
import { to } from '../../platform/events/audiences.js';
import { publish } from '../../platform/events/log.js';
import { selectPage } from '../../platform/paging.js';
import { notFound } from '../../platform/refusal.js';
import { instant } from '../../platform/time.js';

const refundsChanged = (tx) => publish(tx, to.staff, 'refunds.changed');

export async function addRefund(tx, { paymentId, amountKop, reason }) {
  const added = await tx
    .insertInto('refunds')
    .values({ id: randomUUID(), paymentId, amountKop, reason, createdAt: instant() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (added) await refundsChanged(tx);
}

export const refundOf = (db, paymentId) =>
  db
    .selectFrom('refunds')
    .select(['amountKop', 'reason', 'returnedAt'])
    .where('paymentId', '=', paymentId)
    .orderBy('createdAt')
    .executeTakeFirst();

const describedRefunds = (db) =>
  db
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'refunds.paymentId')
    .innerJoin('apartments', 'apartments.id', 'payments.apartmentId')
    .innerJoin('users', 'users.id', 'payments.userId')
    .leftJoin('bills', 'bills.id', 'payments.billId')
    .leftJoin('orders', 'orders.id', 'payments.orderId')
    .selectAll('refunds')
    .select([
      'payments.apartmentId',
      'payments.billId',
      'payments.orderId',
      'payments.providerRef',
      'apartments.number as apartmentNumber',
      'users.phone',
      'bills.month as billMonth',
      'orders.title as orderTitle',
    ]);

export const listRefunds = (db, query) =>
  selectPage(
    describedRefunds(db).where('returnedAt', query.returned ? 'is not' : 'is', null),
    query,
    { 'refunds.createdAt': 'string', 'refunds.id': 'string' },
    'desc',
  );

export async function markReturned(tx, viewer, id) {
  await tx
    .updateTable('refunds')
    .set({ returnedAt: instant(), returnedBy: viewer.id })
    .where('id', '=', id)
    .where('returnedAt', 'is', null)
    .execute();
  const refund = await describedRefunds(tx).where('refunds.id', '=', id).executeTakeFirst();
  if (!refund) throw notFound();
  await refundsChanged(tx);
  return refund;
}
