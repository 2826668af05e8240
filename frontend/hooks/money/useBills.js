import { billStatus, isPayable } from '@ras/rules/bill';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useNow } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useSettings';
import { balanceQuery, billQuery, billsQuery, expensesQuery } from '@/services/money/bills';
import { toDate } from '@/services/format';

export const usePaymentsEnabled = () => useSettings()?.paymentsEnabled;

export const useBills = (apartment) =>
  useInfiniteQuery({ ...billsQuery(apartment?.id), enabled: Boolean(apartment) });
export const useExpenses = (apartment) =>
  useQuery({ ...expensesQuery(apartment?.id), enabled: Boolean(apartment) });
export const useBalance = (apartment) => useQuery(balanceQuery(apartment.id));
export const useBill = (id) => useQuery(billQuery(id));

/** Worked out here, since a cached bill falls overdue with no word from the server. */
export function useBillStatus(bill) {
  const paymentsEnabled = usePaymentsEnabled();
  const status = billStatus(bill, { today: toDate(useNow()), paymentsEnabled });
  if (status !== 'issued') return status;
  if (!isPayable(bill)) return 'nothing';
  return paymentsEnabled ? 'issued' : 'untracked';
}
