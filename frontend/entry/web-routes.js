import { onDemand } from '@/components/navigation/OnDemand';
import { loadSharedCode } from '@/services/device/shared-code';
import { loadSyncing } from '@/services/runtime/syncing.web';

// A browser starts with the layouts. Every screen is a file that it fetches when needed.
const first = require.context('../app', true, /\/(_layout|\+not-found)\.js$/);
const lazy = require.context(
  '../app',
  true,
  /^(?!.*\/(_layout|\+not-found|\(tabs\)\/index)\.js$).*\.js$/,
  'lazy',
);

export const HOME = './(tabs)/index.js';
export const PHONE_ENTRY = './(sign-in)/phone.js';

async function fetchScreen(file) {
  if (file.startsWith('./(sign-in)/')) return loadSharedCode('sign-in').then(() => lazy(file));
  if (file !== HOME) return Promise.all([loadSyncing(), loadSharedCode('rest')]).then(() => lazy(file));
  const [home] = await Promise.all([
    loadSharedCode('home').then(() => import('./home-screen')),
    loadSyncing(),
  ]);
  return home;
}

export const screens = Object.fromEntries(
  [HOME, ...lazy.keys()].map((file) => [file, onDemand(() => fetchScreen(file))]),
);

const routeOf = (file) => (screens[file] ? { default: screens[file] } : first(file));

/** The files of app/, in the shape of the `require.context` that expo-router reads. */
export const webRoutes = Object.assign(routeOf, {
  keys: () => [...first.keys(), ...Object.keys(screens)].sort(),
});
