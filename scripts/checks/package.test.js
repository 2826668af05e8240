import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { test } from 'node:test';
import { ROOT, WEB_BUILD } from '../setup/paths.js';

const [{ files }] = JSON.parse(
  execSync('npm pack --dry-run --json --ignore-scripts', { cwd: ROOT, stdio: 'pipe', maxBuffer: Infinity }),
);
const packed = files.map(({ path }) => path);

test('the package holds the server, the rules, the web app and the deployment files', () => {
  const needed = [
    'backend/cli.js',
    'node_modules/@ras/rules/limits.js',
    ...readdirSync(WEB_BUILD, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((file) => relative(ROOT, join(file.parentPath, file.name))),
    'frontend/dist/index.html.br',
    'deploy/nginx.conf',
    'deploy/ras.service',
  ];
  assert.deepEqual(
    needed.filter((path) => !packed.includes(path)),
    [],
  );
});

test('the package holds no tests, sample data, app sources or other libraries', () => {
  // The rules are bundled, and npm bundles their stemmer with them.
  const unwanted =
    /(\.test|\/testing)\.js$|\/(testing|fixtures|demo)\/|^frontend\/(?!dist\/|package\.json)|^node_modules\/(?!@ras\/rules\/|@orama\/stemmers\/)/;
  assert.deepEqual(
    packed.filter((path) => unwanted.test(path)),
    [],
  );
});

test('the server depends on nothing of the app', () => {
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
  assert.deepEqual(
    Object.keys(dependencies).filter((name) => /expo|react/.test(name)),
    [],
  );
});
