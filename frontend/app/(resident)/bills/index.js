import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import BillStatus from '@/components/money/BillStatus';
import EmptyState from '@/components/ui/EmptyState';
import ListRow from '@/components/ui/ListRow';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { useBills } from '@/hooks/money/useBills';
import { useApartment } from '@/hooks/useApartment';
import { formatMoney, formatMonth } from '@/services/format';

const renderBill = ({ item: bill }) => (
  <ListRow title={formatMonth(bill.month)} onPress={() => router.push(`/bills/${bill.id}`)}>
    <Stack row spread gap="xs">
      <Text variant="reading">{formatMoney(bill.totalKop)}</Text>
      <BillStatus bill={bill} />
    </Stack>
  </ListRow>
);

export default function Bills() {
  const { t } = useTranslation('money');
  const { apartment } = useApartment();
  const query = useBills(apartment);
  if (!apartment) return <Redirect href="/" />;
  return (
    <Screen title={t('bills')} subtitle={t('apartment', { number: apartment.number })} scroll={false}>
      <PagedList
        query={query}
        renderItem={renderBill}
        empty={<EmptyState icon="receipt" title={t('noBills')} text={t('noBillsText')} />}
      />
    </Screen>
  );
}
