import { StyleSheet } from 'react-native';
import { sizes, space } from '@/styles/theme';

export default StyleSheet.create({
  day: { flexGrow: 1, gap: space.sm, padding: space.md },
  slot: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touch },
  words: { flex: 1 },
});
