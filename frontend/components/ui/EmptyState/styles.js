import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  box: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xl,
  },
  action: { marginTop: space.sm, paddingHorizontal: space.lg },
  spaced: { marginTop: space.sm },
});
