import { randomUUID } from 'node:crypto';
import { groupBy } from '@ras/rules/lists';
import { ORDER_HOLD_MS, lastOrderDate } from '@ras/rules/order';
import { findRow } from '../../platform/database/queries.js';
import { many, moment, string, whole } from '../../platform/http/answers.js';
import { object, orNull } from '../../platform/http/schemas.js';
import { Refusal, notFound } from '../../platform/refusal.js';
import { instant } from '../../platform/time.js';
import { refuseIfMovedOn } from '../../platform/versions.js';
import { addRefund, cancelPending, ownRefund, refundsOwed } from '../payments/api.js';
import { presentItem } from './catalog.js';

export const orderAnswer = object({
  id: string,
  itemId: string,
  apartmentId: string,
  userId: string,
  requestId: string,
  title: string,
  date: string,
  comment: string,
  priceKop: whole,
  status: string,
  paymentId: orNull(string),
  createdAt: moment,
  payBy: moment,
  paidAt: orNull(moment),
  refunds: many(ownRefund),
});

const oldestHeldStart = () => instant(Date.now() - ORDER_HOLD_MS);

export const changeOrder = (tx, id, changes) =>
  tx.updateTable('orders').set(changes).where('id', '=', id).execute();

export const isPastHold = (order) =>
  order.status === 'awaiting_payment' && order.createdAt <= oldestHeldStart();

/** By id. `paidAt` is when money first came for an order, even if that was after its cancellation. */
export async function describeOrders(db, orderIds) {
  if (orderIds.length === 0) return new Map();
  const orders = await db
    .selectFrom('orders')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('payments')
        .select(({ fn }) => fn.min('confirmedAt').as('first'))
        .whereRef('payments.orderId', '=', 'orders.id')
        .whereRef('receivedKop', '=', 'amountKop')
        .as('paidAt'),
    )
    .where('id', 'in', orderIds)
    .execute();
  const refunds = groupBy(await refundsOwed(db, 'orderId', orderIds), 'orderId');
  const present = (order) => ({
    ...order,
    payBy: instant(Date.parse(order.createdAt) + ORDER_HOLD_MS),
    refunds: refunds.get(order.id) ?? [],
  });
  return new Map(orders.map((order) => [order.id, present(order)]));
}

export const describeOrder = async (db, id) => (await describeOrders(db, [id])).get(id);

/** The order keeps the title and price of this moment, whatever the catalogue says later. */
export async function addOrder(tx, { viewer, today }, { itemId, apartmentId, date, comment = '', version }) {
  const item = await findRow(tx, 'catalogItems', itemId);
  if (!item) throw notFound();
  if (!item.active) throw new Refusal(422, 'item_withdrawn', 'This service is no longer offered.');
  refuseIfMovedOn(version, presentItem(item).version);
  if (date < today) throw new Refusal(422, 'date_passed', 'The date must be today or later.');
  if (date > lastOrderDate(today)) throw new Refusal(422, 'date_too_far', 'The date must be within a year.');

  const order = {
    id: randomUUID(),
    itemId,
    apartmentId,
    userId: viewer.id,
    title: item.title,
    date,
    comment: comment.trim(),
    priceKop: item.priceKop,
    status: 'awaiting_payment',
    createdAt: instant(),
  };
  await tx.insertInto('orders').values(order).execute();
  return order;
}

export async function cancelOrder(tx, { id, status, paymentId, priceKop }) {
  await changeOrder(tx, id, { status: 'cancelled' });
  await cancelPending(tx, 'orderId', '=', id);
  if (status === 'paid') await addRefund(tx, { paymentId, amountKop: priceKop, reason: 'order_cancelled' });
}

/** Keeps an order in step with its request, or refuses the request's move. */
export async function moveOrder(tx, orderId, requestStatus) {
  const order = await findRow(tx, 'orders', orderId);
  if (requestStatus === 'cancelled') return cancelOrder(tx, order);
  if (order.status === 'awaiting_payment')
    throw new Refusal(409, 'order_unpaid', 'The order has not been paid yet.');
  if (requestStatus === 'done') await changeOrder(tx, orderId, { status: 'done' });
}

export const ordersPastHold = (db) =>
  db
    .selectFrom('orders')
    .selectAll()
    .where('status', '=', 'awaiting_payment')
    .where('createdAt', '<=', oldestHeldStart())
    .execute();
