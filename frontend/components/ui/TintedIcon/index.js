import { View } from 'react-native';
import Icon from '@/components/ui/Icon';
import { tones } from '@/styles/theme';
import styles from './styles';

export default function TintedIcon({ name, tone = 'brand', size = 44 }) {
  const box = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: tones[tone].tint };
  return (
    <View style={[styles.box, box]}>
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
}
