import { STARS } from '@ras/rules/requests';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { decimalMark } from '@/services/format';
import styles from './styles';

const PARTS = ['last30Days', 'requests', 'general'];
const BEST_FIRST = [...STARS].reverse();

export default function RatingSummary({ summary }) {
  const { t } = useTranslation('requestsStaff');
  const { all } = summary;
  const averageOf = ({ average }) => average.toFixed(1).replace('.', decimalMark());
  const countOf = ({ count }) => t('ratings.count', { count });
  return (
    <Card gradient>
      <Stack row gap="ms">
        <Text variant="display">{averageOf(all)}</Text>
        <Text tone="secondary">{t('ratings.overall', { ratings: countOf(all) })}</Text>
      </Stack>
      <Stack gap="xs">
        {BEST_FIRST.map((stars) => {
          const count = all.byStars[stars - 1];
          const label = `${t('requests:rate.stars', { count: stars })}: ${countOf({ count })}`;
          return (
            <View key={stars} accessible role="img" aria-label={label} style={styles.line}>
              <Text variant="small" style={styles.digit}>
                {stars}
              </Text>
              <Icon name="star" size={14} tone="warning" />
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${(100 * count) / all.count}%` }]} />
              </View>
              <Text variant="small" tone="secondary" style={styles.count}>
                {count}
              </Text>
            </View>
          );
        })}
      </Stack>
      {PARTS.map((part) => (
        <Stack key={part} row spread gap="xs">
          <Text tone="secondary">{t(`ratings.${part}`)}</Text>
          <Text variant="label">
            {summary[part].count > 0
              ? `${averageOf(summary[part])} · ${countOf(summary[part])}`
              : t('ratings.none')}
          </Text>
        </Stack>
      ))}
    </Card>
  );
}
