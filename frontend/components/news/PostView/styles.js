import { StyleSheet } from 'react-native';
import { corners } from '@/styles/theme';

export default StyleSheet.create({
  image: { width: '100%', aspectRatio: 16 / 10, borderRadius: corners.row },
});
