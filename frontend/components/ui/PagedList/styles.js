import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  list: { flex: 1 },
  header: { gap: space.ms, paddingTop: 2, paddingBottom: space.md },
  gap: { height: space.ms },
});
