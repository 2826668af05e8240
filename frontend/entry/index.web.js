import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { webRoutes } from './web-routes';

registerRootComponent(() => <ExpoRoot context={webRoutes} />);
