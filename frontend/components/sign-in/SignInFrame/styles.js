import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  column: { width: '100%', maxWidth: 440, alignSelf: 'center', gap: space.md },
  brand: { alignItems: 'center', gap: space.xs },
  logo: { width: 64, height: 64 },
  card: { gap: space.md },
  words: { gap: space.xs },
});
