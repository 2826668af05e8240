import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { buildIfStale, toStandardError } from './app-build.js';
import { runExpo } from './expo.js';
import { FRONTEND } from './paths.js';

const FOLDER = join(FRONTEND, '.expo/bundles');
// With a DSN the bundles hold Sentry, as a release does. They are never run.
const RELEASE = {
  EXPO_PUBLIC_SERVER_URL: 'https://dom.example',
  EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.example/1',
};

// The Hermes compiler has no build for Linux on Arm.
export const HAS_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

export function ensurePhoneBundles({ onOutput = toStandardError } = {}) {
  const flags = ['--platform', 'ios', '--platform', 'android', ...(HAS_BYTECODE ? [] : ['--no-bytecode'])];
  return buildIfStale(FOLDER, [import.meta.filename], () =>
    runExpo(['export', ...flags, '--output-dir', FOLDER], { env: RELEASE, onOutput }),
  );
}

/** Each platform's exported code size and font files. */
export function phoneBundles() {
  const { fileMetadata } = JSON.parse(readFileSync(join(FOLDER, 'metadata.json'), 'utf8'));
  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => ({
    platform,
    bytes: statSync(join(FOLDER, bundle)).size,
    fonts: assets.filter(({ ext }) => /^(ttf|otf)$/.test(ext)).map(({ path }) => join(FOLDER, path)),
  }));
}
