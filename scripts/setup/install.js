import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './paths.js';
import { run } from './programs.js';

const packagesIn = (lockfile) => JSON.parse(readFileSync(lockfile, 'utf8')).packages;

function isInstalled() {
  const record = join(ROOT, 'node_modules/.package-lock.json');
  if (!existsSync(record)) return false;
  const installed = packagesIn(record);
  return Object.entries(packagesIn(join(ROOT, 'package-lock.json')))
    .filter(([path, { optional, devOptional }]) => path.includes('node_modules') && !optional && !devOptional)
    .every(([path, { version }]) => path in installed && installed[path].version === version);
}

export async function ensureInstalled() {
  if (isInstalled()) return;
  console.log('Installing the libraries. The first time takes a few minutes.');
  await run(['npm', 'ci', '--include=dev', '--no-audit', '--no-fund']);
}
