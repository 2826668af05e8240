import { StyleSheet } from 'react-native';
import { colors, space } from '@/styles/theme';

export default StyleSheet.create({
  picker: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  small: { alignItems: 'center', gap: space.xs },
  large: { width: '100%' },
  removeOverLarge: { position: 'absolute', top: space.sm, right: space.sm, backgroundColor: colors.panel },
  source: { flexGrow: 1, flexShrink: 1 },
});
