import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { colors, tones } from '@/styles/theme';

export default function Icon({ name, size = 22, tone, color }) {
  const shade = color ?? tones[tone]?.text ?? colors.textSecondary;
  // The box keeps its place while the icon font loads.
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={shade} style={{ lineHeight: size }} />
    </View>
  );
}
