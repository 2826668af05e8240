import { HOUR_MS } from '@ras/rules/durations';
import { keptOffline, listItems, pagedList, PRIORITY, queryClient, refresh } from '../cache';
import { getJson } from '../http';

const keyOf = (apartmentId, ...rest) => ['apartment', apartmentId, 'bills', ...rest];

export const billsQuery = (apartmentId) => ({
  ...pagedList(keyOf(apartmentId, 'list'), `/apartments/${apartmentId}/bills`),
  ...keptOffline(PRIORITY.normal),
});

export const balanceQuery = (apartmentId) => ({
  queryKey: keyOf(apartmentId, 'balance'),
  queryFn: () => getJson(`/apartments/${apartmentId}/balance`),
  ...keptOffline(PRIORITY.high),
});

export const expensesQuery = (apartmentId) => ({
  queryKey: keyOf(apartmentId, 'expenses'),
  queryFn: () => getJson(`/apartments/${apartmentId}/expenses`),
  ...keptOffline(PRIORITY.low),
  staleTime: HOUR_MS,
});

function listedBill(id) {
  const predicate = ({ queryKey }) => queryKey[2] === 'bills' && queryKey[3] === 'list';
  const lists = queryClient.getQueriesData({ queryKey: ['apartment'], predicate });
  return lists.flatMap(([, data]) => listItems(data)).find((bill) => bill.id === id);
}

/** Starts from the list's copy, which has the lines too, so a bill never opened before can be read offline. */
export const billQuery = (id) => ({
  queryKey: ['money', 'bill', id],
  queryFn: () => getJson(`/bills/${encodeURIComponent(id)}`),
  initialData: () => listedBill(id),
  initialDataUpdatedAt: 0,
  gcTime: 0,
});

export function refreshBills(apartmentId) {
  refresh(keyOf(apartmentId));
  refresh(['money', 'bill']);
}
