import { StyleSheet } from 'react-native';
import { colors, corners, shadows, space, surface } from '@/styles/theme';

export default StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  stage: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xxl,
  },
  dialog: {
    ...surface,
    ...shadows.floating,
    backgroundColor: colors.inset,
    width: '100%',
    maxWidth: 420,
    gap: space.ms,
    padding: space.md + space.xs,
    borderRadius: corners.card,
  },
  buttons: { gap: space.sm, marginTop: space.sm },
});
