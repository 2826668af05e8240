import { StyleSheet } from 'react-native';
import { colors, space } from '@/styles/theme';

export default StyleSheet.create({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center', padding: space.lg },
  discard: { alignSelf: 'center' },
});
