import { StyleSheet } from 'react-native';
import { colors, corners, shadows, space, surface } from '@/styles/theme';

export default StyleSheet.create({
  banner: {
    ...surface,
    ...shadows.floating,
    backgroundColor: colors.panel,
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: corners.card,
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    padding: space.ms,
    paddingRight: 0,
  },
  words: { flex: 1 },
});
