import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { errorText, formatMoney } from '@/services/format';
import { markRefundReturned, refundsQuery } from '@/services/payments';
import { confirm, showToast } from '@/stores/feedback';

export const useRefunds = (returned) => useInfiniteQuery(refundsQuery(returned));

export function useMarkReturned(refund) {
  const { t } = useTranslation('moneyStaff');
  const { mutate, isPending } = useMutation({
    mutationFn: markRefundReturned,
    onSuccess: () => showToast(t('saved')),
    onError: (error) => showToast(errorText(error), { tone: 'danger' }),
  });

  async function markReturned() {
    const agreed = await confirm({
      title: t('refunds.confirmTitle', { amount: formatMoney(refund.amountKop) }),
      message: t('refunds.confirmText'),
      confirmLabel: t('refunds.confirm'),
    });
    if (agreed) mutate(refund.id);
  }

  return { markReturned, busy: isPending };
}
