import { StyleSheet } from 'react-native';
import { colors, corners, space } from '@/styles/theme';

export default StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  words: { flex: 1, gap: 2 },
  track: {
    width: 52,
    padding: 3,
    borderRadius: corners.round,
    backgroundColor: colors.outline,
    alignItems: 'flex-start',
  },
  trackOn: { backgroundColor: colors.brand, alignItems: 'flex-end' },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: corners.round,
    backgroundColor: colors.text,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
