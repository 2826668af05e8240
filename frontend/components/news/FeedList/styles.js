import { StyleSheet } from 'react-native';
import { corners, shadows, space } from '@/styles/theme';

export default StyleSheet.create({
  fill: { flex: 1 },
  newPosts: {
    ...shadows.floating,
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    maxWidth: '100%',
    borderRadius: corners.control,
  },
});
