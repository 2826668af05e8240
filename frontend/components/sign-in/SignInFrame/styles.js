import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  column: { width: '100%', maxWidth: 440, alignSelf: 'center', gap: space.lg },
  brand: { alignItems: 'center', gap: space.xs },
  logo: { width: 80, height: 80 },
  card: { gap: space.md },
  words: { gap: space.xs },
});
