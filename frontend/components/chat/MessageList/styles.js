import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  fill: { flexGrow: 1 },
  beginning: { gap: space.md },
  row: { paddingVertical: space.xs },
  marker: { position: 'absolute', bottom: space.sm, alignSelf: 'center', maxWidth: '100%' },
  day: { paddingVertical: space.ms },
});
