import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { loadCredentials } from '@/services/device/credentials';
import { HOME, PHONE_ENTRY, screens, webRoutes } from './web-routes';

// With the likely first screen at hand, the app is drawn once, and not after a spinner.
loadCredentials()
  .then((credentials) => screens[credentials ? HOME : PHONE_ENTRY].preload())
  .finally(() => registerRootComponent(() => <ExpoRoot context={webRoutes} />));
