import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import Tappable from '@/components/ui/Tappable';
import { gradients } from '@/styles/theme';
import styles from './styles';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export default function Card({ gradient, onPress, style, children, ...rest }) {
  const Frame = onPress ? Tappable : View;
  return (
    <Frame onPress={onPress} style={[styles.card, style]} {...rest}>
      {gradient && (
        <LinearGradient colors={gradients.mainCard} start={TOP_LEFT} end={BOTTOM_RIGHT} style={styles.fill} />
      )}
      {children}
    </Frame>
  );
}
