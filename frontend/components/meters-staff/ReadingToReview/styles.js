import { StyleSheet } from 'react-native';
import { colors, corners, space } from '@/styles/theme';

export default StyleSheet.create({
  box: { gap: space.ms, padding: space.ms, borderRadius: corners.row, backgroundColor: colors.inset },
  top: { alignItems: 'flex-start' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  photo: { width: 160, height: 120 },
});
