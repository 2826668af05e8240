import { StyleSheet } from 'react-native';
import { corners, space } from '@/styles/theme';

export default StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    paddingVertical: space.ms,
    paddingHorizontal: space.md,
    borderRadius: corners.row,
  },
  words: { flex: 1 },
});
