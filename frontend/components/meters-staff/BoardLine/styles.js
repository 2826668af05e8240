import { StyleSheet } from 'react-native';
import { colors, space } from '@/styles/theme';

export default StyleSheet.create({
  line: { paddingTop: space.ms, borderTopWidth: 1, borderTopColor: colors.hairline },
  name: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: space.sm },
  shrinking: { flexShrink: 1 },
  values: { marginTop: -space.sm },
});
