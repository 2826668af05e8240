import { addOrder, cancelOrder, changeOrder, describeOrder, ordersPastHold } from '../orders/api.js';
import { cancelOrderRequest, openOrderRequest } from '../requests/api.js';

export async function placeOrder(tx, { viewer, today }, wish) {
  const { id, apartmentId, title, date, comment } = await addOrder(tx, { viewer, today }, wish);
  const request = await openOrderRequest(tx, { viewer, orderId: id, apartmentId, title, date, comment });
  await changeOrder(tx, id, { requestId: request.id });
  return describeOrder(tx, id);
}

export async function cancelOrdersPastHold(tx) {
  for (const order of await ordersPastHold(tx)) {
    await cancelOrder(tx, order);
    await cancelOrderRequest(tx, order.id);
  }
}
