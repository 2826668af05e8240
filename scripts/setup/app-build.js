import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { appSettingsFingerprint } from './expo.js';
import { filesIn, fingerprint } from './files.js';
import { CACHE, FRONTEND, ROOT } from './paths.js';

export const toStandardError = (chunk) => process.stderr.write(chunk);

/** Runs `build`, unless `folder` was made from the app's present sources by the same `scripts`. */
export async function buildIfStale(folder, scripts, build) {
  const sources = [...filesIn(FRONTEND), ...filesIn(join(ROOT, 'rules'))];
  const files = [...sources.filter((file) => !file.endsWith('.test.js')), join(ROOT, 'package-lock.json')];
  const inputs = fingerprint([...files, ...scripts], appSettingsFingerprint());
  const stamp = join(CACHE, `${basename(folder)}-built-from`);
  const isBuilt = existsSync(join(folder, 'metadata.json')) && existsSync(stamp);
  if (isBuilt && (await readFile(stamp, 'utf8')) === inputs) return;

  await rm(stamp, { force: true });
  await build();
  await mkdir(CACHE, { recursive: true });
  await writeFile(stamp, inputs);
}
