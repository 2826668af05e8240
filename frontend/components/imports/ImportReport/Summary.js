import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '@/components/ui/Card';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { formatMoney, formatMonth } from '@/services/format';
import styles from './styles';

const COUNTS = {
  register: ['newApartments', 'newLinks', 'newMeters', 'filled', 'replaced', 'changed', 'unchanged'],
  bills: ['imported', 'replaced', 'changed', 'unchanged'],
  readings: ['imported', 'replaced', 'changed', 'unchanged'],
  payments: ['imported', 'unmatched', 'unchanged'],
};

function Headline({
  kind,
  report: { totalKop, firstMonth, lastMonth, unit, unitAssumed, statedBalances, carriedKop },
}) {
  const { t } = useTranslation('imports');
  const months =
    firstMonth && [...new Set([firstMonth, lastMonth])].map((month) => formatMonth(month)).join(' – ');
  const hasTotal = kind === 'payments' || (kind === 'bills' && Boolean(months));
  if (!months && !hasTotal) return null;
  return (
    <Stack gap="xs">
      {months && <Text variant="label">{months}</Text>}
      {hasTotal && (
        <>
          <Text variant="small" tone="secondary">
            {t(`${kind}.grandTotal`)}
          </Text>
          <Text variant="heading">{formatMoney(totalKop)}</Text>
          {unit === 'kopecks' && (
            <Text tone={unitAssumed ? 'warning' : 'secondary'}>
              {t(unitAssumed ? 'kopecksAssumed' : 'inKopecks')}
            </Text>
          )}
        </>
      )}
      {statedBalances > 0 && (
        <Text tone="secondary">
          {t(carriedKop < 0 ? 'bills.creditCarried' : 'bills.debtCarried', {
            amount: formatMoney(Math.abs(carriedKop)),
          })}
        </Text>
      )}
    </Stack>
  );
}

export default function Summary({ kind, report, problemCount }) {
  const { t } = useTranslation('imports');
  const counts = COUNTS[kind]
    .filter((name, index) => index === 0 || report[name] > 0)
    .map((name) => ({ label: t(`${kind}.${name}`), count: report[name] }));
  if (problemCount > 0) counts.push({ label: t('problemCount'), count: problemCount, tone: 'danger' });

  return (
    <Card gradient>
      <Stack gap="ms">
        <Headline kind={kind} report={report} />
        {counts.map(({ label, count, tone }) => (
          <View key={label} accessible role="group" aria-label={`${label}: ${count}`} style={styles.count}>
            <Text tone={tone} style={styles.countLabel}>
              {label}
            </Text>
            <Text variant="subheading" tone={tone}>
              {count}
            </Text>
          </View>
        ))}
      </Stack>
    </Card>
  );
}
