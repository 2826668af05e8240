import { StyleSheet } from 'react-native';
import { colors, fonts, sizes, space, typography } from '@/styles/theme';

export default StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    paddingHorizontal: space.md,
    paddingVertical: space.ms,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top', lineHeight: typography.body.lineHeight },
  suffix: { paddingRight: space.md },
  counter: { flexShrink: 0 },
});
