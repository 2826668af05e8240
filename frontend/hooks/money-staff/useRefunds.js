import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { formatMoney } from '@/services/format';
import { markRefundReturned, refundsQuery } from '@/services/money/staff';

export const useRefunds = (returned) => useInfiniteQuery(refundsQuery(returned));

export function useMarkReturned(refund) {
  const { t } = useTranslation('moneyStaff');
  return useAction({
    question: () => ({
      title: t('refunds.confirmTitle', { amount: formatMoney(refund.amountKop) }),
      message: t('refunds.confirmText'),
      confirmLabel: t('refunds.confirm'),
    }),
    run: () => markRefundReturned(refund.id).then(() => t('saved')),
  });
}
