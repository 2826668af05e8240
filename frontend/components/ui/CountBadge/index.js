import { View } from 'react-native';
import Text from '@/components/ui/Text';
import styles from './styles';

const MOST_SHOWN = 99;

export default function CountBadge({ count, style }) {
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="tab" style={styles.count}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}
