import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: space.md },
  column: { flex: 1, gap: space.sm },
});
