import { StyleSheet } from 'react-native';
import { colors, corners, sizes, space, tones } from '@/styles/theme';

export default StyleSheet.create({
  button: {
    minHeight: sizes.input,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.ms,
    paddingVertical: space.sm,
    borderRadius: corners.control,
  },
  compact: { minHeight: sizes.touch, paddingHorizontal: space.md, alignSelf: 'flex-start' },
  primary: { backgroundColor: colors.brand },
  secondary: { backgroundColor: colors.raised },
  ghost: { paddingHorizontal: space.sm },
  danger: { backgroundColor: tones.danger.tint },
  fill: { ...StyleSheet.absoluteFillObject, borderRadius: corners.control },
  label: { position: 'relative' },
});
