import { StyleSheet } from 'react-native';
import { space, tones } from '@/styles/theme';

export default StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    backgroundColor: tones.warning.tint,
  },
});
