import { useTranslation } from 'react-i18next';
import Sheet from '@/components/modals/Sheet';
import BillLines from '@/components/money/BillLines';
import DueCard from '@/components/money/DueCard';
import Button from '@/components/ui/Button';
import Text from '@/components/ui/Text';
import { useWithdrawal } from '@/hooks/money-staff/useAccounts';
import { useIsManager } from '@/hooks/useIsManager';
import { formatMonth } from '@/services/format';

export default function BillSheet({ bill, onClose }) {
  const { t } = useTranslation('moneyStaff');
  const isManager = useIsManager();
  const { start, busy } = useWithdrawal(onClose);
  return (
    <Sheet visible title={formatMonth(bill.month)} onClose={onClose}>
      <DueCard bill={bill} />
      <BillLines bill={bill} />
      {bill.canWithdraw && (
        <Button variant="danger" label={t('withdraw.open')} busy={busy} onPress={() => start(bill)} />
      )}
      {isManager && !bill.canWithdraw && (
        <Text variant="small" tone="secondary">
          {t('errors.bill_has_payment')}
        </Text>
      )}
    </Sheet>
  );
}
