import { onDemand } from '@/components/navigation/OnDemand';

// A browser starts with the layouts and Home. Every other screen is a file that it fetches when needed.
const first = require.context('../app', true, /\/(_layout|\(tabs\)\/index)\.js$/);
const all = require.context('../app', true, /\.js$/, 'lazy');

async function fetchRoute(file) {
  // The code that several of those screens share. scripts/setup/web-build.js puts its address in the page.
  const shared = document.querySelector('meta[name="shared-code"]');
  if (shared) await globalThis.__loadBundleAsync(shared.content);
  return all(file);
}

const routeOf = (file) =>
  first.keys().includes(file) ? first(file) : { default: onDemand(() => fetchRoute(file)) };

/** The files of app/, in the shape of the `require.context` that expo-router reads. */
export const webRoutes = Object.assign(routeOf, { keys: all.keys });
