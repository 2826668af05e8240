import { StyleSheet } from 'react-native';
import { sizes } from '@/styles/theme';

export default StyleSheet.create({
  row: { flexDirection: 'row', width: '100%', maxWidth: 7 * sizes.touch, alignSelf: 'center' },
  star: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
