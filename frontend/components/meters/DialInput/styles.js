import { Platform, StyleSheet } from 'react-native';
import { colors, corners, dial, fonts, space, tones, typography } from '@/styles/theme';

const scrollMargin = (top) => Platform.select({ web: { scrollMarginTop: top }, default: {} });

export default StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  disabled: { opacity: 0.4 },
  column: { height: 76, minWidth: 0 },
  wholeColumn: { flex: 9 },
  decimalsColumn: { flex: 5 },
  box: {
    // Out of the flow, so that a key lays out its box and not the page.
    position: 'absolute',
    width: '100%',
    height: '100%',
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
  // A browser scrolls the box this far from the top when the keyboard opens. Large text leaves room for it alone.
  underPrevious: scrollMargin(60),
  atTop: scrollMargin(0),
  whole: { backgroundColor: dial.face, color: dial.whole, textAlign: 'right' },
  decimals: { backgroundColor: dial.decimalsFace, color: dial.decimals },
  invalid: { borderColor: tones.danger.solid },
  focused: { borderColor: colors.brand },
  mark: { flexShrink: 0, paddingBottom: space.sm },
});
