import { StyleSheet } from 'react-native';
import { colors, corners, shadows, sizes, surface, tones } from '@/styles/theme';

export default StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: sizes.tabBarInset,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  edgeToEdge: { paddingHorizontal: 0 },
  fade: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
  pill: {
    ...surface,
    ...shadows.floating,
    backgroundColor: colors.inset,
    width: '100%',
    maxWidth: 480,
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: 6,
    borderRadius: corners.round,
  },
  // The label comes before the badge in the page, as it does in the tab's spoken name.
  tab: {
    flexDirection: 'column-reverse',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  icon: {
    width: 46,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
  },
  selected: { backgroundColor: tones.brand.tint },
  badge: { position: 'absolute', top: -4, right: -4 },
});
