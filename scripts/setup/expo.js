import { mkdirSync, readdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fingerprint } from './files.js';
import { FRONTEND } from './paths.js';
import { run, tool } from './programs.js';

/** Covers what Babel writes into the bundle although Metro's cache key leaves it out. */
export function appSettingsFingerprint(env = process.env) {
  const configs = readdirSync(FRONTEND).filter((name) =>
    /^(app|babel)\.(config\.js|json)$|^\.env/.test(name),
  );
  const variables = Object.entries(env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return fingerprint(
    configs.map((name) => join(FRONTEND, name)),
    JSON.stringify(variables.sort()),
  );
}

export function runExpo(args, { env, onOutput } = {}) {
  // Metro caches in the temporary folder, so builds with the same settings share their work.
  const TMPDIR = join(tmpdir(), `ras-metro-${appSettingsFingerprint({ ...process.env, ...env })}`);
  mkdirSync(TMPDIR, { recursive: true });
  return run(tool('expo', ...args), {
    cwd: FRONTEND,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', SENTRY_DISABLE_AUTO_UPLOAD: 'true', TMPDIR, ...env },
    onOutput,
  });
}
