import { parseUse } from '@ras/rules/reading';
import { useTranslation } from 'react-i18next';
import Card from '@/components/ui/Card';
import EmptyState from '@/components/ui/EmptyState';
import MonthChart from '@/components/ui/MonthChart';
import QueryState from '@/components/ui/QueryState';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { useMeterHistory } from '@/hooks/meters/useMeterHistory';
import { formatMonth } from '@/services/format';
import { amountText, lookOf } from '@/services/meters/words';
import Entry from './Entry';

const CHART_MONTHS = 12;

// The server lists entries as they arrived, and one from a phone with no signal arrives late.
const lastTypedFirst = (entries) =>
  [...entries].sort((a, b) => Date.parse(b.enteredAt) - Date.parse(a.enteredAt));

function Months({ months, meter }) {
  const { t } = useTranslation('meters');
  const withEntries = months.filter(({ entries }) => entries.length > 0);
  if (withEntries.length === 0) return <EmptyState icon="bar-chart-outline" title={t('noHistory')} />;
  const bars = months
    .slice(0, CHART_MONTHS)
    .map(({ period, use }) => ({ month: period, value: use && parseUse(use) }));

  return (
    <Stack>
      <Card>
        <MonthChart
          label={t('chart')}
          months={bars.reverse()}
          tone={lookOf(meter).tone}
          formatValue={(use) => amountText(use, meter)}
        />
      </Card>
      {withEntries.map(({ period, use, entries }) => (
        <Card key={period}>
          <Stack row spread gap="sm">
            <Text variant="subheading">{formatMonth(period)}</Text>
            {use && <Text tone="secondary">{t('used', { use: amountText(parseUse(use), meter) })}</Text>}
          </Stack>
          {lastTypedFirst(entries).map((entry) => (
            <Entry key={entry.id} entry={entry} meter={meter} />
          ))}
        </Card>
      ))}
    </Stack>
  );
}

export default function MeterHistory({ meter }) {
  const query = useMeterHistory(meter.id);
  return <QueryState query={query}>{({ months }) => <Months months={months} meter={meter} />}</QueryState>;
}
