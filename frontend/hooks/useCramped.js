import { useWindowDimensions } from 'react-native';
import { useTextScale } from './useTextScale';

const ROOM_FOR_TWO_COLUMNS = 280;

/** True when the text is so large for the screen that things must stand one under another. */
export function useCramped() {
  return useWindowDimensions().width / useTextScale() < ROOM_FOR_TWO_COLUMNS;
}
