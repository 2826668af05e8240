import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import AmountRow from '@/components/money/AmountRow';
import Tracking from '@/components/money-staff/Tracking';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import EmptyState from '@/components/ui/EmptyState';
import ListRow from '@/components/ui/ListRow';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { useDebts, useDebtsExport } from '@/hooks/money-staff/useAccounts';
import { formatDate, formatMoney } from '@/services/format';

function Debt({ apartmentId, apartmentNumber, former, dueKop, overdueKop, lastPaidOn }) {
  const { t } = useTranslation('moneyStaff');
  return (
    <ListRow
      title={t('apartment', { number: apartmentNumber })}
      meta={former && t('money:formerOwner')}
      subtitle={lastPaidOn ? t('debts.lastPaid', { date: formatDate(lastPaidOn) }) : t('debts.neverPaid')}
      onPress={() => router.push(`/staff/apartments/${apartmentId}`)}
    >
      <Stack row spread gap="xs">
        <Text variant="reading">{formatMoney(dueKop)}</Text>
        {overdueKop > 0 && (
          <Text variant="small" tone="danger">
            {t('debts.overdueAmount', { amount: formatMoney(overdueKop) })}
          </Text>
        )}
      </Stack>
    </ListRow>
  );
}

function Totals({ count, dueKop, overdueKop }) {
  const { t } = useTranslation('moneyStaff');
  const { start, running } = useDebtsExport();
  return (
    <Card gradient>
      <AmountRow label={t('debts.total')} details={t('debts.count', { number: count })} amountKop={dueKop} />
      <AmountRow label={t('debts.overdue')} amountKop={overdueKop} />
      <Stack row gap="sm">
        {['xlsx', 'csv'].map((format) => (
          <Button
            key={format}
            half
            variant="secondary"
            label={t(`debts.export.${format}`)}
            busy={running === format}
            onPress={() => start(format)}
          />
        ))}
      </Stack>
    </Card>
  );
}

const renderDebt = ({ item }) => <Debt {...item} />;

export default function Debts() {
  const { t } = useTranslation('moneyStaff');
  const query = useDebts();
  const totals = query.data?.pages[0];
  const loadRegister = {
    label: t('debts.loadRegister'),
    onPress: () => router.push('/staff/import-payments'),
  };
  return (
    <Screen title={t('debts.title')} scroll={false}>
      <PagedList
        query={query}
        renderItem={renderDebt}
        header={
          totals?.tracked && (
            <Stack>
              {totals.count > 0 && <Totals {...totals} />}
              <Tracking />
            </Stack>
          )
        }
        empty={
          totals?.tracked ? (
            <EmptyState icon="checkmark-circle" title={t('debts.none')} />
          ) : (
            <EmptyState
              icon="wallet"
              title={t('debts.unknown')}
              text={t('tracking.off')}
              action={loadRegister}
            />
          )
        }
      />
    </Screen>
  );
}
