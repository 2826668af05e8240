import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  before: { flexDirection: 'row', alignItems: 'center', gap: space.ms },
  words: { flex: 1 },
});
