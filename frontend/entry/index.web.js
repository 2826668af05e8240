/* eslint-disable import/no-duplicates -- Only a bare import runs at once, and import() needs the loader that Expo sets up. */
import '@expo/metro-runtime';
import 'expo';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { loadCredentials } from '@/services/device/credentials';
import { startRuntime } from '@/services/runtime';
import { HOME, PHONE_ENTRY, screens, webRoutes } from './web-routes';

const Root = () => <ExpoRoot context={webRoutes} />;

// The likely first screen arrives while the router starts, and is then drawn with no spinner before it.
function start(credentials) {
  startRuntime({ firstScreen: screens[credentials ? HOME : PHONE_ENTRY].preload() });
  registerRootComponent(Root);
}

// The session meets the same failure later, and deals with it.
loadCredentials().then(start, () => start(null));
