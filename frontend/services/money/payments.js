import { SECOND_MS } from '@ras/rules/durations';
import { pagedList, refresh } from '../cache';
import { getJson, sendJson } from '../http';
import i18n from '../i18n';

const POLL_MS = 1.5 * SECOND_MS;
const REFUNDS = ['money', 'refunds'];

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
  queryKey: ['money', 'payment', id],
  queryFn: () => getJson(`/payments/${encodeURIComponent(id)}`),
  refetchInterval: ({ state }) => state.data?.status === 'pending' && POLL_MS,
  gcTime: 0,
});

export const refundsQuery = (returned) => pagedList([...REFUNDS, returned], '/refunds', { returned });
export const refreshRefunds = () => refresh(REFUNDS);
export const markRefundReturned = (id) => sendJson('POST', `/refunds/${id}/returned`).finally(refreshRefunds);
