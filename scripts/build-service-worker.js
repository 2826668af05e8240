import { hash } from 'node:crypto';
import { appendFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { FRONTEND, WEB_BUILD } from './setup/paths.js';

const BASE = '/app/';
const folder = process.argv[2] ?? WEB_BUILD;
const worker = join(folder, 'sw.js');

// A Wi-Fi sign-in page may answer in a file's place. With a checksum, the install then fails and keeps nothing.
const withChecksums = (entries) => ({
  manifest: entries.map((entry) => ({
    ...entry,
    integrity: `sha256-${hash('sha256', readFileSync(join(folder, entry.url.slice(BASE.length))), 'base64')}`,
  })),
});

// The worker keeps the whole exported app in the browser, and nothing of the API.
const { warnings } = await generateSW({
  globDirectory: folder,
  globPatterns: ['**/*.{html,js,css,woff2,png,webmanifest}'],
  globIgnores: ['**/node_modules/**', 'icons/{512,maskable,touch}.png'],
  manifestTransforms: [withChecksums],
  modifyURLPrefix: { '': BASE },
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  navigateFallback: `${BASE}index.html`,
  swDest: worker,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
});
if (warnings.length > 0) throw new Error(`The app would not start offline: ${warnings.join(' ')}`);

// An imported script would be a second request each time that the app looks for a new release.
appendFileSync(worker, `\n${readFileSync(join(FRONTEND, 'entry/notification-taps.js'), 'utf8')}`);
