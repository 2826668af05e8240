import { router } from 'expo-router';

/** Back, or to Home when the screen was opened by a link and has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));
