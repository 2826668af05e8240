import { StyleSheet } from 'react-native';
import { colors, corners, space } from '@/styles/theme';

const bar = { height: space.sm, borderRadius: corners.round };

export default StyleSheet.create({
  track: { ...bar, backgroundColor: colors.raised },
  share: { ...bar, minWidth: space.sm, backgroundColor: colors.brand },
});
