import { StyleSheet } from 'react-native';
import { corners } from '@/styles/theme';

export default StyleSheet.create({
  area: { height: 220, borderRadius: corners.row },
});
