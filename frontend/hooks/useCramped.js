import { useWindowDimensions } from 'react-native';
import { textScale } from '@/services/device/appearance';

const ROOM_FOR_TWO_COLUMNS = 280;

/** True when the text is so large for the screen that things must stand one under another. */
export function useCramped() {
  const window = useWindowDimensions();
  return window.width / textScale(window) < ROOM_FOR_TWO_COLUMNS;
}
