import { StyleSheet } from 'react-native';
import { colors, corners, space, tones } from '@/styles/theme';

export default StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end' },
  ourLine: { justifyContent: 'flex-end' },
  bubble: {
    flexShrink: 1,
    maxWidth: '86%',
    gap: space.xs,
    paddingHorizontal: space.ms,
    paddingVertical: space.sm,
    borderRadius: corners.row,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  ours: { backgroundColor: tones.brand.tint, borderBottomRightRadius: space.xs },
  theirs: { backgroundColor: colors.panel, borderBottomLeftRadius: space.xs },
  photo: { width: 208, height: 156, marginTop: space.xs },
  footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: space.sm },
  state: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: space.xs },
});
