import { useTranslation } from 'react-i18next';
import BillStatus from '@/components/money/BillStatus';
import ListRow from '@/components/ui/ListRow';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { formatMoney, formatMonth } from '@/services/format';

export default function BillRow({ bill, onPress }) {
  const { t } = useTranslation('money');
  const { month, totalKop, restKop, former } = bill;
  return (
    <ListRow title={formatMonth(month)} meta={former && t('formerOwner')} onPress={onPress}>
      <Stack row spread gap="xs">
        <Text variant="reading">{formatMoney(totalKop)}</Text>
        <BillStatus bill={bill} />
      </Stack>
      {restKop > 0 && restKop !== totalKop && (
        <Text variant="small" tone="secondary">
          {t(restKop > totalKop ? 'restWithDebt' : 'rest', { amount: formatMoney(restKop) })}
        </Text>
      )}
    </ListRow>
  );
}
