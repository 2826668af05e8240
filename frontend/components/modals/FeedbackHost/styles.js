import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  top: {
    position: 'absolute',
    left: space.ms,
    right: space.ms,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
