import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  submit: { flex: 1 },
});
