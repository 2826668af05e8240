import { Platform, StyleSheet } from 'react-native';
import { colors, space } from '@/styles/theme';

export default StyleSheet.create({
  area: { overflow: 'hidden', backgroundColor: colors.inset },
  fill: { flex: 1 },
  whole: Platform.select({ web: { touchAction: 'pan-y' }, default: {} }),
  zoomed: Platform.select({ web: { touchAction: 'none', cursor: 'grab', userSelect: 'none' }, default: {} }),
  buttons: { position: 'absolute', right: space.sm, bottom: space.sm, flexDirection: 'row', gap: space.sm },
  button: { backgroundColor: colors.panel },
});
