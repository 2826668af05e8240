/* eslint-disable import/no-duplicates -- Only a bare import runs at once, and import() needs the loader that Expo sets up. */
import '@expo/metro-runtime';
import 'expo';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { loadCredentials } from '@/services/device/credentials';
import { startApp, startRuntime } from '@/services/runtime';
import { HOME, PHONE_ENTRY, screens, webRoutes } from './web-routes';

const Root = () => <ExpoRoot context={webRoutes} />;

// Phone entry arrives while the router starts. Home is in the browser already, so it is drawn with the router at once.
async function start(credentials) {
  startRuntime({ firstScreen: screens[credentials ? HOME : PHONE_ENTRY].preload() });
  if (credentials) await startApp();
  registerRootComponent(Root);
}

// The session meets the same failure later, and deals with it.
loadCredentials().then(start, () => start(null));
