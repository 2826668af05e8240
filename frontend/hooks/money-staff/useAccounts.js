import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { formatMoney, formatMonth } from '@/services/format';
import {
  assignPayment,
  debtsQuery,
  exportDebts,
  loadsQuery,
  takeLoadBack,
  unmatchedQuery,
  withdrawBill,
} from '@/services/money/staff';

const namespace = 'moneyStaff';

export const useDebts = () => useInfiniteQuery(debtsQuery);
export const useLoads = () => useInfiniteQuery(loadsQuery);
export const useUnmatchedPayments = () => useInfiniteQuery(unmatchedQuery);
export const useDebtsExport = () => useAction({ run: exportDebts });

export function useWithdrawal(onDone) {
  const { t } = useTranslation(namespace);
  return useAction({
    namespace,
    question: (bill) => ({
      title: t('withdraw.question', { month: formatMonth(bill.month), amount: formatMoney(bill.totalKop) }),
      message: t('withdraw.text'),
      confirmLabel: t('withdraw.confirm'),
      destructive: true,
    }),
    async run(bill) {
      await withdrawBill(bill);
      onDone();
      return t('withdraw.done');
    },
  });
}

export function useTakingBack() {
  const { t } = useTranslation(namespace);
  return useAction({
    namespace,
    question: (load) => ({
      title: t('loads.question'),
      message: [load.fileName, t(`loads.undoes.${load.kind}`, { defaultValue: '' })]
        .filter(Boolean)
        .join('\n\n'),
      confirmLabel: t('loads.confirm'),
      cancelLabel: t('back'),
      destructive: true,
    }),
    run: (load) => takeLoadBack(load.id).then(() => t('loads.done')),
  });
}

/** `start({ payment, apartment })` gives the payment to the apartment, or with none sends it back to the unmatched. */
export function useAssignment(onDone) {
  const { t } = useTranslation(namespace);
  return useAction({
    namespace,
    question({ payment, apartment }) {
      const amount = formatMoney(payment.amountKop);
      if (!apartment)
        return { title: t('unmatched.undoQuestion', { amount }), confirmLabel: t('unmatched.undoConfirm') };
      return {
        title: t('unmatched.question', { amount }),
        message: t('apartment', { number: apartment.number }),
        confirmLabel: t('unmatched.confirm'),
      };
    },
    async run({ payment, apartment }, { clientId }) {
      await assignPayment(payment.id, { clientId, apartmentId: apartment?.id ?? null });
      onDone?.();
      return t('saved');
    },
  });
}
