import Ionicons from '@expo/vector-icons/Ionicons';
import { FontDisplay, loadAsync } from 'expo-font';

const USUAL_FONT_SIZE = 16;

export const textScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

const swapped = (uri) => ({ uri, display: FontDisplay.SWAP });

// Text shows in the system's font meanwhile, and stays so if the files can't be fetched.
export const prepareAppearance = () =>
  loadAsync({
    'GolosText-Regular': swapped(require('@/assets/fonts/GolosText-Regular.ttf')),
    'GolosText-SemiBold': swapped(require('@/assets/fonts/GolosText-SemiBold.ttf')),
    // Left to itself, the first icon would load this and leave a failure unhandled.
    ...Ionicons.font,
  }).catch(() => {});

export const hideSplash = () => document.getElementById('splash')?.remove();
