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
  half: { flexGrow: 1, minWidth: '40%', paddingHorizontal: space.ms, alignSelf: 'stretch' },
  primary: { backgroundColor: colors.brand },
  secondary: { backgroundColor: colors.raised },
  // With no fill to see, its words must line up with the text around it.
  ghost: { paddingHorizontal: 0 },
  danger: { backgroundColor: tones.danger.tint },
  fill: { ...StyleSheet.absoluteFillObject, borderRadius: corners.control },
  label: { position: 'relative' },
});
