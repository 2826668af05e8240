import { readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { buildIfStale, toStandardError } from './app-build.js';
import { runExpo } from './expo.js';
import { FRONTEND } from './paths.js';
import { run } from './programs.js';

const FOLDER = join(FRONTEND, '.expo/bundles');
// Unminified, it is the JavaScript that a release build hands to the Hermes compiler.
const EXPORT = ['export', '--platform', 'ios', '--platform', 'android', '--no-bytecode', '--no-minify'];
// The server's address and the DSN are left to be read from `process.env`, so one export runs with Sentry and without.
const SETTINGS_LEFT_OPEN = { EXPO_NO_CLIENT_ENV_VARS: '1' };
const HERMES_BUILD = { linux: 'linux64', darwin: 'osx', win32: 'win64' }[process.platform];

// The Hermes compiler has no build for Linux on Arm.
export const HAS_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

const { resolve } = createRequire(join(FRONTEND, 'package.json'));
const inPackage = (name, path) => join(dirname(resolve(`${name}/package.json`)), path);
const readJson = (name) => JSON.parse(readFileSync(join(FOLDER, name), 'utf8'));

const exported = () =>
  Object.entries(readJson('metadata.json').fileMetadata).map(([platform, { bundle, assets }]) => ({
    platform,
    file: join(FOLDER, bundle),
    fonts: assets.filter(({ ext }) => /^(ttf|otf)$/.test(ext)).map(({ path }) => join(FOLDER, path)),
  }));

async function build(onOutput) {
  await runExpo([...EXPORT, '--output-dir', FOLDER], { env: SETTINGS_LEFT_OPEN, onOutput });
  const writeConfig = [
    process.execPath,
    inPackage('expo-constants', 'scripts/getAppConfig.js'),
    FRONTEND,
    FOLDER,
  ];
  await run(writeConfig, { env: { NODE_ENV: 'production' }, onOutput });
  const compiler = inPackage('hermes-compiler', `hermesc/${HERMES_BUILD}-bin/hermesc`);
  const compile = ({ file }) =>
    run([compiler, '-emit-binary', '-O', '-w', '-out', `${file}.hbc`, file], { onOutput });
  if (HAS_BYTECODE) await Promise.all(exported().map(compile));
}

export const ensurePhoneBundles = ({ onOutput = toStandardError } = {}) =>
  buildIfStale(FOLDER, [import.meta.filename], () => build(onOutput));

/** Each platform's JavaScript `file`, the `bytes` of its bytecode, and its font files. */
export const phoneBundles = () =>
  exported().map((bundle) => ({
    ...bundle,
    bytes: HAS_BYTECODE ? statSync(`${bundle.file}.hbc`).size : null,
  }));

/** The configuration that a native build embeds for expo-constants. */
export const embeddedAppConfig = () => readJson('app.config');
