import { StyleSheet } from 'react-native';
import { colors, corners } from '@/styles/theme';

export default StyleSheet.create({
  // Providers write their pages for a light ground.
  page: { flex: 1, overflow: 'hidden', borderRadius: corners.row, backgroundColor: colors.text },
});
