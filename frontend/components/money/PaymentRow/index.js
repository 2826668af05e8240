import { useTranslation } from 'react-i18next';
import ListRow from '@/components/ui/ListRow';
import { formatDate, formatMoney, formatMonth } from '@/services/format';

export default function PaymentRow({ payment, children }) {
  const { t } = useTranslation('money');
  const { via, amountKop, paidOn, month, payer, former } = payment;
  const facts = [
    t([`via.${via}`, 'unknownValue']),
    month && t('forBill', { month: formatMonth(month) }),
    former && t('formerOwner'),
    payer,
  ];
  return (
    <ListRow
      title={formatMoney(amountKop)}
      meta={formatDate(paidOn)}
      subtitle={facts.filter(Boolean).join(' · ')}
    >
      {children}
    </ListRow>
  );
}
