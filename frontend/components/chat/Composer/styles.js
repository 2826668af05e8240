import { Platform, StyleSheet } from 'react-native';
import { sizes, space } from '@/styles/theme';

export default StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  button: { marginBottom: (sizes.input - sizes.touch) / 2 },
  field: { flex: 1 },
  input: {
    minHeight: sizes.input - 2,
    maxHeight: 140,
    paddingHorizontal: space.ms,
    textAlignVertical: 'center',
    // A phone's input grows with its text by itself.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});
