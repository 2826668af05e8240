import { queryClient, refresh } from '../cache';
import { formatDate, formatMoney, formatMonth } from '../format';
import i18n from '../i18n';
import { refreshMe } from '../me';
import { aboutApartment } from '../push/words';
import { balanceQuery, billsQuery, refreshAccount, refreshMoney } from './bills';
import { refreshCatalog } from './orders';

function billNotification(bill, { me }) {
  if (bill.paidAt || bill.history) return null;
  const t = i18n.getFixedT(null, 'money');
  const due =
    bill.restKop > 0
      ? t('notification.due', { amount: formatMoney(bill.restKop), date: formatDate(bill.dueDate) })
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

// The manager's count of unmatched payments comes with `/me`.
function refreshWithCounts() {
  refreshMoney();
  refreshMe();
}

export default {
  events: {
    'bill.issued': refreshAccount,
    'balance.changed': refreshAccount,
    'tracking.changed': refreshMoney,
    'accounts.changed': refreshWithCounts,
    // A refund is rare, and shows in the balance, on its order's request and in the manager's count.
    'refunds.changed': () => refresh([]),
    'catalog.changed': refreshCatalog,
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
