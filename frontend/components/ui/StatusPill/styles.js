import { StyleSheet } from 'react-native';
import { corners, space } from '@/styles/theme';

export default StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: corners.row,
  },
  dot: { width: 7, height: 7, borderRadius: corners.round },
});
