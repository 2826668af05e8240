import { StyleSheet } from 'react-native';
import { corners, space } from '@/styles/theme';

export default StyleSheet.create({
  card: {
    gap: 0,
    padding: space.md,
    paddingTop: space.ms,
    paddingBottom: space.xs,
    borderRadius: corners.row,
  },
});
