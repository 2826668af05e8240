import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AmountRow from '@/components/money/AmountRow';
import Card from '@/components/ui/Card';
import Stack from '@/components/ui/Stack';
import { categoryName } from '@/services/money/words';
import styles from './styles';

export default function CategoryShares({ categories, totalKop }) {
  const { t } = useTranslation('money');
  const charged = categories.reduce((sum, { amountKop }) => sum + Math.max(amountKop, 0), 0);
  const largestFirst = [...categories].sort((one, other) => other.amountKop - one.amountKop);
  return (
    <Card>
      {largestFirst.map(({ category, amountKop }) => (
        <Stack key={category} gap="xs">
          <AmountRow label={categoryName(category)} amountKop={amountKop} />
          <View style={styles.track}>
            {amountKop > 0 && <View style={[styles.share, { width: `${(100 * amountKop) / charged}%` }]} />}
          </View>
        </Stack>
      ))}
      <AmountRow isTotal label={t('total')} amountKop={totalKop} />
    </Card>
  );
}
