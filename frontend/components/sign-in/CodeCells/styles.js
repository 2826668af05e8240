import { StyleSheet } from 'react-native';
import { colors, corners, tones, typography } from '@/styles/theme';

export default StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  cell: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.inset,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: corners.control,
  },
  invalid: { borderColor: tones.danger.text },
  current: { borderWidth: 2, borderColor: colors.brandLight },
  // iOS sends no touches to a view that is fully transparent.
  input: {
    ...StyleSheet.absoluteFillObject,
    opacity: 0.02,
    color: colors.clear,
    fontSize: typography.body.fontSize,
  },
});
