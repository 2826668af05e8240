import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  switch: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  month: { flex: 1 },
  pill: { alignSelf: 'center', maxWidth: '100%' },
  figures: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  mainAction: { width: '100%' },
});
