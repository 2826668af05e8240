import { oldestHeldStart } from './pending.js';
import { refundOf } from './refunds.js';

/** Only the payer gets the page's address. `refund` is set when the money paid for nothing and must go back. */
export async function describePayment(db, viewer, payment) {
  const { id, apartmentId, billId, orderId, userId, amountKop, providerRef, createdAt, confirmedAt } =
    payment;
  const isStale = payment.status === 'pending' && createdAt <= oldestHeldStart();
  return {
    id,
    apartmentId,
    billId,
    orderId,
    userId,
    amountKop,
    status: isStale ? 'cancelled' : payment.status,
    providerRef,
    url: userId === viewer.id ? payment.url : null,
    createdAt,
    confirmedAt,
    refund: (confirmedAt && (await refundOf(db, id))) ?? null,
  };
}
