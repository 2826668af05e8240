import { randomUUID } from 'node:crypto';
import { ORDER_HOLD_MS, isOrderDate } from '@ras/rules/order';
import { findRow } from '../../platform/database/queries.js';
import { Refusal, notFound } from '../../platform/refusal.js';
import { instant } from '../../platform/time.js';
import { addRefund, cancelPending } from '../payments/api.js';
import { cancelOrderRequest, openOrderRequest, orderPaid } from '../requests/api.js';

const oldestHeldStart = () => instant(Date.now() - ORDER_HOLD_MS);

const changeOrder = (tx, id, changes) =>
  tx.updateTable('orders').set(changes).where('id', '=', id).returningAll().executeTakeFirst();

export const isPastHold = (order) =>
  order.status === 'awaiting_payment' && order.createdAt <= oldestHeldStart();

export const presentOrder = (order) => ({
  ...order,
  payBy: instant(Date.parse(order.createdAt) + ORDER_HOLD_MS),
});

export async function describeOrders(db, orderIds) {
  const orders = await db.selectFrom('orders').selectAll().where('id', 'in', orderIds).execute();
  return new Map(orders.map((order) => [order.id, presentOrder(order)]));
}

/** The order keeps the title and price of this moment, whatever the catalogue says later. */
export async function placeOrder(tx, { viewer, today }, { itemId, apartmentId, date, comment = '' }) {
  const item = await findRow(tx, 'catalogItems', itemId);
  if (!item) throw notFound();
  if (!item.active) throw new Refusal(422, 'item_withdrawn', 'This service is no longer offered.');
  if (!isOrderDate(date, today)) throw new Refusal(422, 'date_passed', 'The date must be today or later.');

  const id = randomUUID();
  const wish = { apartmentId, title: item.title, date, comment: comment.trim() };
  await tx
    .insertInto('orders')
    .values({
      ...wish,
      id,
      itemId,
      userId: viewer.id,
      priceKop: item.priceKop,
      status: 'awaiting_payment',
      createdAt: instant(),
    })
    .execute();
  const request = await openOrderRequest(tx, { ...wish, viewer, orderId: id });
  return presentOrder(await changeOrder(tx, id, { requestId: request.id }));
}

export async function markOrderPaid(tx, id, paymentId) {
  await changeOrder(tx, id, { status: 'paid', paymentId });
  await orderPaid(tx, id);
}

async function cancelOrder(tx, { id, status, paymentId, priceKop }) {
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

export async function cancelOrdersPastHold(tx) {
  for (const order of await ordersPastHold(tx)) {
    await cancelOrder(tx, order);
    await cancelOrderRequest(tx, order.id);
  }
}
