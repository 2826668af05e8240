import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { WEB_BUILD } from './setup/paths.js';

const BASE = '/app/';
const folder = process.argv[2] ?? WEB_BUILD;

// The worker keeps the whole exported app in the browser, and nothing of the API.
const { warnings } = await generateSW({
  globDirectory: folder,
  globPatterns: ['**/*.{html,js,css,ttf,woff2,png,ico}'],
  // The export puts the icon font below a folder named node_modules, which Workbox skips by default.
  globIgnores: [],
  modifyURLPrefix: { '': BASE },
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  navigateFallback: `${BASE}index.html`,
  swDest: join(folder, 'sw.js'),
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
});
if (warnings.length > 0) throw new Error(`The app would not start offline: ${warnings.join(' ')}`);
