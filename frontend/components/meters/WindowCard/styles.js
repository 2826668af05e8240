import { StyleSheet } from 'react-native';
import { colors, space } from '@/styles/theme';

const row = { flexDirection: 'row', alignItems: 'center', gap: space.ms };

export default StyleSheet.create({
  onHome: { padding: space.md, gap: space.sm },
  top: row,
  words: { flex: 1 },
  other: { ...row, paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.hairline },
});
