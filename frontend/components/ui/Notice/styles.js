import { StyleSheet } from 'react-native';
import { corners, space } from '@/styles/theme';

export default StyleSheet.create({
  box: { flexDirection: 'row', gap: space.ms, padding: space.md, borderRadius: corners.row },
  words: { flex: 1, gap: space.xs },
  action: { marginTop: space.sm },
});
