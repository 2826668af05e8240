import { View } from 'react-native';
import Text from '@/components/ui/Text';
import { useCramped } from '@/hooks/useCramped';
import { formatMoney } from '@/services/format';
import styles from './styles';

export default function AmountRow({ label, amountKop, isTotal }) {
  const cramped = useCramped();
  return (
    <View accessible style={[!cramped && styles.row, isTotal && styles.total]}>
      <Text variant={isTotal ? 'subheading' : 'body'} style={!cramped && styles.label}>
        {label}
      </Text>
      <Text variant={isTotal ? 'subheading' : 'label'} style={styles.amount}>
        {formatMoney(amountKop)}
      </Text>
    </View>
  );
}
