import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: space.xs } });
