import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  week: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  dates: { flex: 1 },
  days: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
});
