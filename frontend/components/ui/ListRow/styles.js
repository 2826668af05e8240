import { StyleSheet } from 'react-native';
import { corners, sizes, space, surface } from '@/styles/theme';

export default StyleSheet.create({
  row: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    paddingVertical: space.sm,
  },
  boxed: { ...surface, borderRadius: corners.row, paddingVertical: space.ms, paddingHorizontal: space.md },
  words: { flex: 1, gap: 2 },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  trailing: { maxWidth: '50%' },
});
