import { StyleSheet } from 'react-native';
import { colors, corners, shadows, space } from '@/styles/theme';

export default StyleSheet.create({
  toast: {
    ...shadows.floating,
    pointerEvents: 'none',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    paddingHorizontal: space.md,
    paddingVertical: space.ms,
    borderRadius: corners.row,
    borderWidth: 1,
    backgroundColor: colors.panel,
  },
});
