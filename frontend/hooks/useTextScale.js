import { useWindowDimensions } from 'react-native';
import { textScale } from '@/services/device/appearance';
import { useTextSize } from '@/stores/text-size';

/** How many times its usual size text is, by the system's setting and the app's together. */
export const useTextScale = () => textScale(useWindowDimensions(), useTextSize());
