import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  centre: { alignItems: 'center' },
  detail: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
