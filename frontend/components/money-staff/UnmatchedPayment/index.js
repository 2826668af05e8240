import { useTranslation } from 'react-i18next';
import ListRow from '@/components/ui/ListRow';
import { formatDate, formatMoney } from '@/services/format';

export default function UnmatchedPayment({ payment: { amountKop, paidOn, accountNo, payer }, onPress }) {
  const { t } = useTranslation('money');
  return (
    <ListRow
      title={formatMoney(amountKop)}
      meta={formatDate(paidOn)}
      subtitle={[accountNo && t('account', { number: accountNo }), payer].filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}
