import * as SplashScreen from 'expo-splash-screen';

export const textScale = (window) => window.fontScale;

/** The fonts are built into the app, so only the splash needs holding until the first screen is known. */
export const prepareAppearance = () => SplashScreen.preventAutoHideAsync();

export const hideSplash = () => SplashScreen.hide();
