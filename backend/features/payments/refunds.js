import { randomUUID } from 'node:crypto';
import { findRow } from '../../platform/database/queries.js';
import { to } from '../../platform/events/audiences.js';
import { publish } from '../../platform/events/log.js';
import { moment, string, whole } from '../../platform/http/answers.js';
import { object, orNull } from '../../platform/http/schemas.js';
import { selectPage } from '../../platform/paging.js';
import { notFound } from '../../platform/refusal.js';
import { instant } from '../../platform/time.js';

const refundFields = { id: string, amountKop: whole, reason: string, returnedAt: orNull(moment) };

/** A refund as its payer sees it. */
export const ownRefund = object(refundFields);

export const refundAnswer = object({
  ...refundFields,
  paymentId: string,
  createdAt: moment,
  returnedBy: orNull(string),
  apartmentId: string,
  apartmentNumber: string,
  phone: orNull(string),
  providerRef: orNull(string),
  billId: orNull(string),
  billMonth: orNull(string),
  orderId: orNull(string),
  orderTitle: orNull(string),
});

async function refundsChanged(tx, paymentId) {
  const { apartmentId } = await findRow(tx, 'payments', paymentId);
  await publish(tx, to.apartment(apartmentId), 'refunds.changed');
}

export async function addRefund(tx, { paymentId, amountKop, reason }) {
  const added = await tx
    .insertInto('refunds')
    .values({ id: randomUUID(), paymentId, amountKop, reason, createdAt: instant() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (added) await refundsChanged(tx, paymentId);
}

/** The refunds, returned or not, of the payments whose `column` holds one of `values`. Oldest first. */
export const refundsOwed = (db, column, values) =>
  db
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'refunds.paymentId')
    .selectAll('refunds')
    .select(['payments.orderId', 'payments.createdAt as startedAt'])
    .where(`payments.${column}`, 'in', values)
    .orderBy('refunds.createdAt')
    .execute();

const describedRefunds = (db) =>
  db
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'refunds.paymentId')
    .innerJoin('apartments', 'apartments.id', 'payments.apartmentId')
    .innerJoin('users', 'users.id', 'payments.userId')
    .leftJoin('orders', 'orders.id', 'payments.orderId')
    .selectAll('refunds')
    .select([
      'payments.apartmentId',
      'payments.billId',
      'payments.billMonth',
      'payments.orderId',
      'payments.providerRef',
      'apartments.number as apartmentNumber',
      'users.phone',
      'orders.title as orderTitle',
    ]);

export const listRefunds = (db, query) =>
  selectPage(
    describedRefunds(db).where('returnedAt', query.returned ? 'is not' : 'is', null),
    query,
    { 'refunds.createdAt': 'string', 'refunds.id': 'string' },
    'desc',
  );

export const countRefundsDue = (db) =>
  db
    .selectFrom('refunds')
    .select(({ fn }) => fn.countAll().as('refundsDue'))
    .where('returnedAt', 'is', null)
    .executeTakeFirst();

export async function markReturned(tx, viewer, id) {
  await tx
    .updateTable('refunds')
    .set({ returnedAt: instant(), returnedBy: viewer.id })
    .where('id', '=', id)
    .where('returnedAt', 'is', null)
    .execute();
  const refund = await describedRefunds(tx).where('refunds.id', '=', id).executeTakeFirst();
  if (!refund) throw notFound();
  await refundsChanged(tx, refund.paymentId);
  return refund;
}
