import { StyleSheet } from 'react-native';
import { colors, corners, tones } from '@/styles/theme';

export default StyleSheet.create({
  badge: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: corners.round,
    alignItems: 'center',
    backgroundColor: tones.warning.solid,
  },
  count: { color: colors.onBrand },
});
