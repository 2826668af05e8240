import { View } from 'react-native';
import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import { TONE_ICONS } from '@/components/ui/Notice';
import { tones } from '@/styles/theme';
import styles from './styles';

export default function Toast({ text, tone }) {
  return (
    <View role="alert" style={[styles.toast, { borderColor: tones[tone].solid }]}>
      <Icon name={TONE_ICONS[tone]} tone={tone} />
      <Text>{text}</Text>
    </View>
  );
}
