import { StyleSheet } from 'react-native';
import { colors, space } from '@/styles/theme';

export default StyleSheet.create({
  entry: { gap: space.sm, paddingTop: space.ms, borderTopWidth: 1, borderTopColor: colors.hairline },
  struck: { textDecorationLine: 'line-through' },
});
