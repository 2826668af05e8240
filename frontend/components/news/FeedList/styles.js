import { StyleSheet } from 'react-native';
import { corners, shadows, space } from '@/styles/theme';

export default StyleSheet.create({
  fill: { flex: 1 },
  newPosts: {
    ...shadows.floating,
    position: 'absolute',
    // Below the banner that announces the same post.
    top: space.xl,
    alignSelf: 'center',
    maxWidth: '100%',
    borderRadius: corners.control,
  },
});
