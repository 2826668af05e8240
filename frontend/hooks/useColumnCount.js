import { useWindowDimensions } from 'react-native';
import { sizes } from '@/styles/theme';
import { useTextScale } from './useTextScale';

/** How many columns of that width, grown with the text size, fit on a wide page. */
export function useColumnCount(columnWidth) {
  const window = useWindowDimensions();
  return Math.max(1, Math.floor(Math.min(window.width, sizes.widePage) / useTextScale() / columnWidth));
}
