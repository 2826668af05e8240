import { StyleSheet } from 'react-native';
import { colors } from '@/styles/theme';

export default StyleSheet.create({
  bars: { overflow: 'hidden', borderBottomWidth: 1, borderColor: colors.raised },
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center' },
  // Wider than its column where only every other month is named.
  name: { width: 40, maxWidth: 40 },
});
