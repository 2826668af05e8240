import { moment, string, whole } from '../../platform/http/answers.js';
import { object, orNull } from '../../platform/http/schemas.js';
import { isStale } from './pending.js';
import { ownRefund, refundsOwed } from './refunds.js';

export const paymentAnswer = object({
  id: string,
  apartmentId: string,
  billId: orNull(string),
  orderId: orNull(string),
  userId: string,
  amountKop: whole,
  status: string,
  providerRef: orNull(string),
  url: orNull(string),
  createdAt: moment,
  confirmedAt: orNull(moment),
  refund: orNull(ownRefund),
});

/** Only the payer gets the page's address. `refund` is set when the money paid for nothing and must go back. */
export async function describePayment(db, viewer, payment) {
  const [refund = null] = payment.confirmedAt ? await refundsOwed(db, 'id', [payment.id]) : [];
  return {
    ...payment,
    status: isStale(payment) ? 'cancelled' : payment.status,
    url: payment.userId === viewer.id ? payment.url : null,
    refund,
  };
}
