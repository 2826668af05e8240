import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({ day: { flexGrow: 1, gap: space.xs, padding: space.md } });
