import { StyleSheet } from 'react-native';
import { colors, corners, space } from '@/styles/theme';

export default StyleSheet.create({
  step: { flexDirection: 'row', gap: space.ms },
  rail: { alignItems: 'center', gap: 5, paddingTop: 5 },
  dot: { width: 12, height: 12, borderRadius: corners.round },
  line: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.raised },
  words: { flex: 1, gap: 2 },
  spaced: { paddingBottom: space.md },
});
