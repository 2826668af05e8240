import { StyleSheet } from 'react-native';
import { colors, space } from '@/styles/theme';

export default StyleSheet.create({
  frame: { backgroundColor: colors.inset, overflow: 'hidden' },
  failed: { alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.sm },
  image: { width: '100%', height: '100%' },
});
