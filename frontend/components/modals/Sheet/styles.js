import { StyleSheet } from 'react-native';
import { colors, corners, space, surface } from '@/styles/theme';

export default StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  stageAtDesk: { justifyContent: 'center' },
  scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.scrim },
  sheet: {
    ...surface,
    backgroundColor: colors.inset,
    width: '100%',
    flexShrink: 1,
    paddingTop: space.sm,
    borderTopLeftRadius: corners.card,
    borderTopRightRadius: corners.card,
  },
  sheetAtDesk: { maxWidth: 520, marginBottom: space.lg, borderRadius: corners.card },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: corners.round,
    backgroundColor: colors.raised,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.lg,
    paddingRight: space.ms,
    paddingVertical: space.xs,
  },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
