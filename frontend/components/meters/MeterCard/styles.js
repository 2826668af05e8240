import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.ms },
  names: { flex: 1 },
});
