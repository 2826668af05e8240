import { View } from 'react-native';
import { colors, tones } from '@/styles/theme';
import Glyph from './Glyph';

export default function Icon({ name, size = 22, tone, color }) {
  const shade = color ?? tones[tone]?.text ?? colors.textSecondary;
  // The box keeps its place while the icon font loads.
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Glyph name={name} size={size} color={shade} style={{ lineHeight: size }} />
    </View>
  );
}
