import { pagedList, refresh } from '../cache';
import { saveFile } from '../device/sharing';
import { today } from '../format';
import { getJson, http, sendJson } from '../http';
import i18n from '../i18n';
import { refreshMe } from '../me';
import { refreshMoney } from './bills';
import { moneyKeys } from './keys';

export const refundsQuery = (returned) =>
  pagedList(moneyKeys.staff('refunds', returned), '/refunds', { returned });
export const debtsQuery = pagedList(moneyKeys.staff('debts'), '/debts', { limit: 30 });
export const loadsQuery = pagedList(moneyKeys.staff('loads'), '/loads');
export const unmatchedQuery = pagedList(moneyKeys.staff('unmatched'), '/bank-payments/unmatched');
export const trackingQuery = { queryKey: moneyKeys.staff('tracking'), queryFn: () => getJson('/tracking') };

// The change's event refreshes the same, but the person who made it should not depend on the socket.
const change = (...call) =>
  sendJson(...call).finally(() => {
    refreshMoney();
    refreshMe();
  });

export const markRefundReturned = (id) => change('POST', `/refunds/${id}/returned`);
export const withdrawBill = ({ id, revision }) => change('DELETE', `/bills/${id}?revision=${revision}`);
export const takeLoadBack = (id) => change('DELETE', `/loads/${id}`);
export const assignPayment = (id, fields) => change('PUT', `/bank-payments/${id}/apartment`, fields);
export const saveTracking = (fields) => change('PUT', '/tracking', fields);

/** It changes the apartment's links and meters too. */
export const changeOwner = (apartmentId, fields) =>
  sendJson('POST', `/apartments/${apartmentId}/owner-change`, fields).finally(() => refresh([]));

export async function exportDebts(format) {
  const { data, headers } = await http.get('/debts/export', {
    params: { format, language: i18n.language },
    responseType: 'arraybuffer',
  });
  const [mimeType] = headers['content-type'].split(';');
  await saveFile({ name: `debts-${today()}.${format}`, mimeType, content: data });
}
