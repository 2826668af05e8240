import { StyleSheet } from 'react-native';
import { corners, shadows, space, surface } from '@/styles/theme';

export default StyleSheet.create({
  card: {
    ...surface,
    ...shadows.card,
    borderRadius: corners.card,
    padding: space.md + space.xs,
    gap: space.ms,
  },
  fill: { ...StyleSheet.absoluteFillObject, borderRadius: corners.card - 1 },
});
