import { StyleSheet } from 'react-native';
import { colors, sizes, space } from '@/styles/theme';

export default StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    minHeight: sizes.touch + 2 * space.ms,
    paddingVertical: space.ms,
  },
  titles: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, paddingTop: space.xs },
  centered: { justifyContent: 'center', paddingTop: space.lg },
  footer: { maxWidth: sizes.page, gap: space.sm, paddingTop: space.sm },
});
