import { HOUR_MS } from '@ras/rules/durations';
import { keptOffline, listItems, pagedList, PRIORITY, queryClient, refresh } from '../cache';
import { getJson } from '../http';
import { moneyKeys } from './keys';

export const billsQuery = (apartmentId) => ({
  ...pagedList(moneyKeys.billList(apartmentId), `/apartments/${apartmentId}/bills`),
  ...keptOffline(PRIORITY.normal),
});

export const accountPaymentsQuery = (apartmentId) => ({
  ...pagedList(moneyKeys.payments(apartmentId), `/apartments/${apartmentId}/payments`),
  ...keptOffline(PRIORITY.low),
});

export const balanceQuery = (apartmentId) => ({
  queryKey: moneyKeys.balance(apartmentId),
  queryFn: () => getJson(`/apartments/${apartmentId}/balance`),
  ...keptOffline(PRIORITY.high),
});

export const expensesQuery = (apartmentId) => ({
  queryKey: moneyKeys.expenses(apartmentId),
  queryFn: () => getJson(`/apartments/${apartmentId}/expenses`),
  ...keptOffline(PRIORITY.low),
  staleTime: HOUR_MS,
});

const listedBill = (id) =>
  queryClient
    .getQueriesData({ queryKey: moneyKeys.billLists })
    .flatMap(([, data]) => listItems(data))
    .find((bill) => bill.id === id);

/** Starts from the list's copy, which has the lines too, so a bill never opened before can be read offline. */
export const billQuery = (id) => ({
  queryKey: moneyKeys.bill(id),
  queryFn: () => getJson(`/bills/${encodeURIComponent(id)}`),
  initialData: () => listedBill(id),
  initialDataUpdatedAt: 0,
  gcTime: 0,
});

export function refreshAccount({ apartmentId }) {
  refresh(moneyKeys.account(apartmentId));
  refresh(moneyKeys.billList(apartmentId));
  refresh(moneyKeys.opened);
}

export const refreshMoney = () => refresh(moneyKeys.all);
