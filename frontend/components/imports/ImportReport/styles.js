import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  countLabel: { flex: 1 },
});
