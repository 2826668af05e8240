import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEMO_PHONES } from '../backend/demo/phones.js';
import { filesIn, fingerprint } from './setup/files.js';
import { ensureInstalled } from './setup/install.js';
import { ROOT } from './setup/paths.js';
import { serveHere } from './setup/serve.js';
import { ensureWebBuild } from './setup/web-build.js';

const DEMO_DATA = join(ROOT, '.demo');
const MADE_FROM = join(DEMO_DATA, 'made-from');
const HARMLESS_SETTINGS = ['RAS_PUBLIC_URL', 'RAS_RATE_LIMITS', 'RAS_TRUST_PROXY'];

// Settings meant for a real building must never reach the demo.
for (const name of Object.keys(process.env)) {
  if (/^(RAS_|DATABASE_URL$)/.test(name) && !HARMLESS_SETTINGS.includes(name)) delete process.env[name];
}
Object.assign(process.env, { RAS_DATA_DIR: DEMO_DATA, RAS_PAYMENTS: 'stand-in', RAS_BACKUPS: 'off' });

await ensureInstalled();
await ensureWebBuild();
// These need the libraries, which may only just have been installed.
const { withContext } = await import('../backend/testing/data.js');
const { makeSampleBuilding, openMeterWindow } = await import('./setup/sample-building.js');

// The sample's history ends on the day it is made, so a new day gets a new sample.
const sources = ['backend/demo', 'backend/platform/database/migrations'].flatMap((folder) =>
  filesIn(join(ROOT, folder)),
);
const inputs = fingerprint(sources, new Date().toDateString());
if (existsSync(MADE_FROM) && readFileSync(MADE_FROM, 'utf8') === inputs) {
  await withContext(process.env, openMeterWindow);
} else {
  console.log('Making the sample building.');
  rmSync(DEMO_DATA, { recursive: true, force: true });
  await withContext(process.env, makeSampleBuilding);
  writeFileSync(MADE_FROM, inputs);
}

await serveHere();
console.log(`
Open that address and sign in with one of these phones. The code is printed here.

  Resident                 ${DEMO_PHONES.resident}
  Owner of two apartments  ${DEMO_PHONES.ownerOfTwo}
  Dispatcher               ${DEMO_PHONES.dispatcher}
  Manager                  ${DEMO_PHONES.manager}

Ctrl+C stops the demo. Delete .demo to start it afresh.
`);
