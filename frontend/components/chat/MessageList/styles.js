import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  fill: { flexGrow: 1 },
  beginning: { gap: space.md },
  row: { paddingVertical: space.xs },
  day: { paddingVertical: space.ms },
});
