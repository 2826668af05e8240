import { useTranslation } from 'react-i18next';
import Notice from '@/components/ui/Notice';
import { formatDate, formatMoney } from '@/services/format';
import { refundReason } from '@/services/money/words';

export default function RefundNotices({ refunds }) {
  const { t } = useTranslation('money');
  return refunds.map(({ id, amountKop, reason, returnedAt }) => (
    <Notice
      key={id}
      tone={returnedAt ? 'brand' : 'warning'}
      icon="arrow-undo"
      title={t(returnedAt ? 'refund.returned' : 'refund.owed', {
        amount: formatMoney(amountKop),
        date: returnedAt && formatDate(returnedAt),
      })}
      text={refundReason(reason)}
    />
  ));
}
