import { StyleSheet } from 'react-native';
import { colors, corners, space, tones } from '@/styles/theme';

export default StyleSheet.create({
  group: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: colors.hairlineTop,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.brand, backgroundColor: tones.brand.tint },
});
