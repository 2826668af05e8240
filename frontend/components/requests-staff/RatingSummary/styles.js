import { StyleSheet } from 'react-native';
import { colors, corners, space, tones } from '@/styles/theme';

export default StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  digit: { minWidth: space.ms },
  track: {
    flex: 1,
    height: space.sm,
    borderRadius: corners.round,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  bar: { height: '100%', backgroundColor: tones.warning.solid },
  count: { minWidth: space.xl, textAlign: 'right' },
});
