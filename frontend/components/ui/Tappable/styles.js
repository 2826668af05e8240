import { StyleSheet } from 'react-native';
import { sizes } from '@/styles/theme';

export default StyleSheet.create({
  target: { minWidth: sizes.touch, minHeight: sizes.touch },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
