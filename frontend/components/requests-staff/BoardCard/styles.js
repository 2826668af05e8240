import { StyleSheet } from 'react-native';
import { corners, space, surface } from '@/styles/theme';

export default StyleSheet.create({
  card: {
    ...surface,
    borderRadius: corners.row,
    paddingHorizontal: space.md,
    paddingTop: space.xs,
    paddingBottom: space.ms,
  },
});
