import { StyleSheet } from 'react-native';
import { colors, space } from '@/styles/theme';

export default StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.inset },
  bar: { alignItems: 'flex-end', padding: space.sm },
  area: { flex: 1 },
});
