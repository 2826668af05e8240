import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { sizes, space } from '@/styles/theme';

const NARROW_PHONE = 375;

/** For a list that scrolls by itself: the page's side margin, and the room to leave below its last row. */
export const PageInsets = createContext({ gutter: 0, bottom: 0 });

export const tabBarBottom = (safeArea) => Math.max(safeArea.bottom, sizes.tabBarInset);

export function usePageFrame() {
  const safeArea = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const keyboardOpen = useKeyboardOpen();
  const inTabs = use(BottomTabBarHeightContext) !== undefined;
  const covered = inTabs ? tabBarBottom(safeArea) + sizes.tabBar : safeArea.bottom;
  return {
    inTabs,
    safeArea,
    gutter: width < NARROW_PHONE ? space.md : space.lg,
    covered: keyboardOpen ? 0 : covered,
  };
}
