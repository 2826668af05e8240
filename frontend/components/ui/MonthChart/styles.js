import { StyleSheet } from 'react-native';
import { colors } from '@/styles/theme';

export default StyleSheet.create({
  bars: { overflow: 'hidden', borderBottomWidth: 1, borderColor: colors.raised },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
