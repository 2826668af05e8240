import { StyleSheet } from 'react-native';
import { corners, space, tones } from '@/styles/theme';

export default StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.ms,
    paddingVertical: space.sm,
    borderRadius: corners.row,
    backgroundColor: tones.danger.tint,
  },
  label: { flexGrow: 1 },
});
