import { isOverdue } from '@ras/rules/bill';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import {
  accountPaymentsQuery,
  balanceQuery,
  billQuery,
  billsQuery,
  expensesQuery,
} from '@/services/money/bills';

const ofApartment = (queryOf, apartment) => ({ ...queryOf(apartment?.id), enabled: Boolean(apartment) });

export const usePaymentsEnabled = () => useSettings()?.paymentsEnabled;

export const useBills = (apartment) => useInfiniteQuery(ofApartment(billsQuery, apartment));
export const useAccountPayments = (apartment) =>
  useInfiniteQuery(ofApartment(accountPaymentsQuery, apartment));
export const useExpenses = (apartment) => useQuery(ofApartment(expensesQuery, apartment));
export const useBalance = (apartment) => useQuery(ofApartment(balanceQuery, apartment));
export const useBill = (id) => useQuery(billQuery(id));

/** Worked out here, since a cached bill falls overdue with no word from the server. */
export function useBillStatus(bill) {
  const today = useToday();
  if (!['issued', 'overdue'].includes(bill.status)) return bill.status;
  if (bill.history) return 'history';
  if (bill.restKop === 0) return 'nothing';
  if (isOverdue(bill, today)) return 'overdue';
  if (!bill.tracked) return 'untracked';
  return bill.paidKop > 0 ? 'partly' : 'issued';
}
