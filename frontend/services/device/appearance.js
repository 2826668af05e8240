import * as SplashScreen from 'expo-splash-screen';
import { combinedScale } from '@/stores/text-size';

export const textScale = (window, chosen) => combinedScale(window.fontScale, chosen);

/** A phone has no root font size, so each text enlarges itself. */
export function applyTextSize() {}

/** The fonts are built into the app, so only the splash needs holding until the first screen is known. */
export const prepareAppearance = () => SplashScreen.preventAutoHideAsync();

export const hideSplash = () => SplashScreen.hide();
