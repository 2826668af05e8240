import { View } from 'react-native';
import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import { tones } from '@/styles/theme';
import styles from './styles';

export default function StatusPill({ label, tone = 'neutral', icon, style }) {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].tint }, style]}>
      {icon ? (
        <Icon name={icon} size={14} tone={tone} />
      ) : (
        <View style={[styles.dot, { backgroundColor: tones[tone].text }]} />
      )}
      <Text variant="smallLabel" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
