import { StyleSheet } from 'react-native';
import { colors, corners, space, tones } from '@/styles/theme';

export default StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.ms, paddingVertical: space.ms },
  titles: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  dot: { width: 10, height: 10, borderRadius: corners.round, backgroundColor: colors.brand },
  hollow: { backgroundColor: colors.clear, borderWidth: 2, borderColor: tones.warning.solid },
});
