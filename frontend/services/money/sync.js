import { isPayable } from '@ras/rules/bill';
import { balanceQuery, billsQuery, refreshBills } from './bills';
import { queryClient } from '../cache';
import { formatDate, formatMoney, formatMonth } from '../format';
import i18n from '../i18n';
import { refreshCatalog } from './orders';
import { refreshRefunds } from './payments';
import { aboutApartment } from '../push/words';

function billNotification(bill, { me }) {
  if (bill.paidAt) return null;
  const t = i18n.getFixedT(null, 'money');
  const amount = formatMoney(bill.totalKop);
  const due = isPayable(bill)
    ? t('notification.due', { amount, date: formatDate(bill.dueDate) })
    : t('status.nothing');
  return {
    id: `bill:${bill.id}:${bill.revision}`,
    category: 'bills',
    title: t(bill.revision > 0 ? 'notification.changed' : 'notification.issued', {
      month: formatMonth(bill.month),
    }),
    body: aboutApartment(me.apartments, bill.apartmentId, due),
    url: `/bills/${bill.id}`,
  };
}

export default {
  events: {
    'bill.issued': ({ apartmentId }) => refreshBills(apartmentId),
    'bill.paid': ({ apartmentId }) => refreshBills(apartmentId),
    'catalog.changed': refreshCatalog,
    'refunds.changed': refreshRefunds,
  },
  notifications: {
    'bill.issued': billNotification,
    'bill.paid': ({ id }) => ({ withdraw: `bill:${id}` }),
  },
  prefetch: ({ me }) =>
    Promise.all(
      me.apartments.flatMap(({ id }) => [
        queryClient.prefetchQuery(balanceQuery(id)),
        queryClient.prefetchInfiniteQuery(billsQuery(id)),
      ]),
    ),
};
