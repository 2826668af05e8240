import { StyleSheet } from 'react-native';
import { colors, corners, space, surface, tones } from '@/styles/theme';

const DOT = 10;

export default StyleSheet.create({
  row: { ...surface, borderRadius: corners.row, padding: space.md, gap: space.sm },
  unreadRow: {
    borderColor: tones.brand.tint,
    borderTopColor: tones.brand.tint,
    backgroundColor: colors.panel,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.ms },
  words: { flex: 1 },
  // The place stays when the dot goes, so that reading a post doesn't rewrap its title.
  dotPlace: { width: DOT },
  dot: { width: DOT, height: DOT, borderRadius: corners.round, backgroundColor: colors.brandLight },
  thumb: { width: 80, height: 60, borderRadius: corners.control },
});
