import { StyleSheet } from 'react-native';
import { colors, space, typography } from '@/styles/theme';

export default StyleSheet.create({
  input: {
    ...typography.body,
    color: colors.text,
    paddingHorizontal: space.md,
    paddingVertical: space.ms + 2,
  },
});
