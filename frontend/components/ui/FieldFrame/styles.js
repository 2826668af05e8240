import { StyleSheet } from 'react-native';
import { colors, corners, sizes, space, tones } from '@/styles/theme';

export default StyleSheet.create({
  field: { gap: space.sm },
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.inset,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: corners.control,
  },
  focused: { borderColor: colors.brandLight, boxShadow: `0 0 0 1px ${colors.brandLight}` },
  invalid: { borderColor: tones.danger.text },
  disabled: { opacity: 0.6 },
  icon: { paddingLeft: space.md, marginRight: -space.xs },
  below: { flexDirection: 'row', gap: space.sm },
  message: { flex: 1 },
});
