import { addMonths } from '@ras/rules/calendar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '@/components/ui/IconButton';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { formatMonth } from '@/services/format';
import styles from './styles';

/** Steps through the months up to `last`, bound to one value of `form`. */
export default function MonthField({ form, name, label, hint, last }) {
  const { t } = useTranslation('moneyStaff');
  const month = form.values[name];
  const step = (months) => () => form.setFieldValue(name, addMonths(month, months));
  return (
    <Stack gap="sm" role="group" aria-label={label}>
      <Text variant="smallLabel" tone="secondary">
        {label}
      </Text>
      <View style={styles.row}>
        <IconButton icon="chevron-back" label={t('month.earlier')} onPress={step(-1)} />
        <Text variant="subheading" center aria-live="polite" style={styles.month}>
          {formatMonth(month)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('month.later')}
          disabled={month >= last}
          onPress={step(1)}
        />
      </View>
      <Text variant="small" tone="secondary">
        {hint}
      </Text>
    </Stack>
  );
}
