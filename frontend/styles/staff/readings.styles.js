import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: space.lg },
  // The padding leaves room for a focus ring.
  side: { flexGrow: 0, width: '40%', margin: -2 },
  sideContent: { gap: space.md, padding: 2, paddingBottom: space.lg },
});
