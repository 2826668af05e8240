import { StyleSheet } from 'react-native';
import { colors, corners, space } from '@/styles/theme';

export default StyleSheet.create({
  row: { justifyContent: 'center', paddingVertical: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.ms },
  label: { flex: 1 },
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
