import { StyleSheet } from 'react-native';
import { colors, space } from '@/styles/theme';

export default StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
  label: { flex: 1 },
  amount: { fontVariant: ['tabular-nums'] },
  total: { borderTopWidth: 1, borderTopColor: colors.hairlineTop, paddingTop: space.ms },
});
