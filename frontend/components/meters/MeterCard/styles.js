import { StyleSheet } from 'react-native';
import { colors, space } from '@/styles/theme';

export default StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.ms },
  tariff: { gap: space.sm, paddingTop: space.ms, borderTopWidth: 1, borderTopColor: colors.hairline },
  names: { flex: 1 },
});
