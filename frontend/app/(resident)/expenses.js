import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import CategoryShares from '@/components/money/CategoryShares';
import Card from '@/components/ui/Card';
import EmptyState from '@/components/ui/EmptyState';
import MonthChart from '@/components/ui/MonthChart';
import QueryState from '@/components/ui/QueryState';
import Screen from '@/components/ui/Screen';
import SectionHeading from '@/components/ui/SectionHeading';
import Text from '@/components/ui/Text';
import { useExpenses } from '@/hooks/money/useBills';
import { useApartment } from '@/hooks/useApartment';
import { formatMoney } from '@/services/format';

function Figures({ months, categories, totalKop, tracked }) {
  const { t } = useTranslation('money');
  if (totalKop === 0) {
    return (
      <EmptyState
        icon="bar-chart"
        title={t(tracked ? 'expenses.empty' : 'noBills')}
        text={t(tracked ? 'expenses.emptyText' : 'noBillsText')}
        action={{ label: t('expenses.toBills'), onPress: () => router.push('/bills') }}
      />
    );
  }
  return (
    <>
      <Card gradient>
        <MonthChart
          label={t('expenses.chart')}
          months={months.map(({ month, totalKop: value }) => ({ month, value: value || null }))}
          formatValue={formatMoney}
        />
      </Card>
      <Text variant="small" tone="secondary">
        {t(tracked ? 'expenses.counted' : 'expenses.countedAll')}
      </Text>
      <SectionHeading title={t('expenses.byCategory')} />
      <CategoryShares categories={categories} totalKop={totalKop} />
    </>
  );
}

export default function Expenses() {
  const { t } = useTranslation('money');
  const { apartment } = useApartment();
  const query = useExpenses(apartment);
  if (!apartment) return <Redirect href="/" />;
  return (
    <Screen
      title={t('expenses.title')}
      subtitle={t('apartment', { number: apartment.number })}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>{(expenses) => <Figures {...expenses} />}</QueryState>
    </Screen>
  );
}
