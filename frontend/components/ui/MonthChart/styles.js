import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  bars: { overflow: 'hidden' },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
