import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: space.lg },
  side: { flexGrow: 0, width: '40%' },
  sideContent: { gap: space.md, padding: 2, paddingBottom: space.lg },
});
