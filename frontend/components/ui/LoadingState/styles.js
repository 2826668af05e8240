import { StyleSheet } from 'react-native';
import { space } from '@/styles/theme';

export default StyleSheet.create({
  spinner: { paddingVertical: space.xl },
});
