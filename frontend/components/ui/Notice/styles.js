import { StyleSheet } from 'react-native';
import { corners, space } from '@/styles/theme';

export default StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  box: { gap: space.ms, padding: space.md, borderRadius: corners.row },
  words: { gap: space.xs },
  action: { marginTop: space.sm },
});
