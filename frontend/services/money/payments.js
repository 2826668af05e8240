import { SECOND_MS } from '@ras/rules/durations';
import { getJson, sendJson } from '../http';
import i18n from '../i18n';
import { moneyKeys } from './keys';

// Money can still arrive for a payment that was declined or cancelled.
const POLL_MS = { pending: 1.5 * SECOND_MS, failed: 4 * SECOND_MS, cancelled: 4 * SECOND_MS };

/** Gives the id of a new payment for `{ billId }` or `{ orderId }`, or of the caller's own pending one. */
export async function startPayment(subject) {
  try {
    return (await sendJson('POST', '/payments', { ...subject, language: i18n.language })).id;
  } catch (error) {
    if (error.code === 'payment_pending' && error.details.paymentId) return error.details.paymentId;
    throw error;
  }
}

export const paymentQuery = (id) => ({
  queryKey: moneyKeys.payment(id),
  queryFn: () => getJson(`/payments/${encodeURIComponent(id)}`),
  refetchInterval: ({ state }) => POLL_MS[state.data?.status] ?? false,
  gcTime: 0,
});
