import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '@/components/ui/Card';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { formatMoney, formatMonth } from '@/services/format';
import styles from './styles';

const COUNTS = {
  bills: ['imported', 'replaced', 'changed', 'unchanged'],
  register: ['newApartments', 'newLinks', 'newMeters', 'unchanged'],
};

function GrandTotal({ report: { totalKop, firstMonth, lastMonth, unit, unitAssumed } }) {
  const { t } = useTranslation('imports');
  const months = [...new Set([firstMonth, lastMonth])].map((month) => formatMonth(month)).join(' – ');
  return (
    <Stack gap="xs">
      <Text variant="label">{months}</Text>
      <Text variant="small" tone="secondary">
        {t('grandTotal')}
      </Text>
      <Text variant="heading">{formatMoney(totalKop)}</Text>
      <Text tone={unitAssumed ? 'warning' : 'secondary'}>{t(`unit.${unitAssumed ? 'assumed' : unit}`)}</Text>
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
        {report.firstMonth && <GrandTotal report={report} />}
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
