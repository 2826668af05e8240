import { StyleSheet } from 'react-native';
import { colors, corners, sizes, surface } from '@/styles/theme';

export default StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: corners.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  primary: { backgroundColor: colors.brand },
  secondary: surface,
});
