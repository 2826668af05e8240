import { StyleSheet } from 'react-native';
import { corners, space, surface } from '@/styles/theme';

export default StyleSheet.create({
  tile: {
    ...surface,
    flexBasis: '40%',
    flexGrow: 1,
    alignSelf: 'stretch',
    gap: 2,
    padding: space.md,
    borderRadius: corners.card,
  },
  fullWidth: { flexBasis: '100%' },
  top: { marginBottom: space.sm },
});
