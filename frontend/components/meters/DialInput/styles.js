import { StyleSheet } from 'react-native';
import { colors, corners, dial, fonts, space, tones, typography } from '@/styles/theme';

export default StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  disabled: { opacity: 0.4 },
  wholeColumn: { flex: 9, minWidth: 0 },
  decimalsColumn: { flex: 5, minWidth: 0 },
  box: {
    width: '100%',
    minHeight: 76,
    paddingHorizontal: space.xs + 2,
    paddingVertical: 0,
    borderRadius: corners.control,
    borderWidth: 3,
    borderColor: colors.clear,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: fonts.strong,
    fontSize: typography.dial.fontSize,
    fontVariant: ['tabular-nums'],
  },
  whole: { backgroundColor: dial.face, color: dial.whole, textAlign: 'right' },
  decimals: { backgroundColor: dial.decimalsFace, color: dial.decimals },
  invalid: { borderColor: tones.danger.solid },
  focused: { borderColor: colors.brand },
  mark: { flexShrink: 0, paddingBottom: space.sm },
});
