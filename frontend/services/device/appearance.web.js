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
  }).catch(() => {});

export const hideSplash = () => document.getElementById('splash')?.remove();
