import { useWindowDimensions } from 'react-native';
import { textScale } from '@/services/device/appearance';
import { sizes } from '@/styles/theme';

/** How many columns of that width, grown with the text size, fit on a wide page. */
export function useColumnCount(columnWidth) {
  const window = useWindowDimensions();
  return Math.max(1, Math.floor(Math.min(window.width, sizes.widePage) / textScale(window) / columnWidth));
}
