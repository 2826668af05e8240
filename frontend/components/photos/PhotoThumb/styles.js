import { StyleSheet } from 'react-native';
import { corners } from '@/styles/theme';

export default StyleSheet.create({
  frame: { borderRadius: corners.control, overflow: 'hidden' },
  square: { width: 84, height: 84 },
  photo: StyleSheet.absoluteFillObject,
});
