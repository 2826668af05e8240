import { View } from 'react-native';
import Text from '@/components/ui/Text';
import { useCramped } from '@/hooks/useCramped';
import { formatMoney } from '@/services/format';
import styles from './styles';

export default function AmountRow({ label, details, amountKop, isTotal }) {
  const cramped = useCramped();
  return (
    <View accessible style={[!cramped && styles.row, isTotal && styles.total]}>
      <View style={!cramped && styles.label}>
        <Text variant={isTotal ? 'subheading' : 'body'}>{label}</Text>
        {details ? (
          <Text variant="small" tone="secondary">
            {details}
          </Text>
        ) : null}
      </View>
      <Text variant={isTotal ? 'subheading' : 'label'} style={styles.amount}>
        {formatMoney(amountKop)}
      </Text>
    </View>
  );
}
