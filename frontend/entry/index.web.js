import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState } from 'react';
import { loadCredentials } from '@/services/device/credentials';
import { HOME, PHONE_ENTRY, screens, webRoutes } from './web-routes';

// With the likely first screen at hand, the app is drawn once, and not after a spinner.
function Root() {
  const [isLoaded, setLoaded] = useState(false);
  useEffect(() => {
    loadCredentials()
      .then((credentials) => screens[credentials ? HOME : PHONE_ENTRY].preload())
      .finally(() => setLoaded(true));
  }, []);
  return isLoaded && <ExpoRoot context={webRoutes} />;
}

registerRootComponent(Root);
