// Installs the server outside the checkout, as an operator would, and uses it.
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdir, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { scratchFolder } from '../backend/testing/data.js';
import { uploadPhoto } from '../backend/testing/photos.js';
import { startBuildingProcess } from '../backend/testing/server-process.js';
import { ROOT } from './setup/paths.js';
import { run } from './setup/programs.js';

async function packTarball(folder) {
  await run(['npm', 'pack', '--silent', '--pack-destination', folder]);
  return join(folder, (await readdir(folder))[0]);
}

const SOURCES = { tarball: packTarball, 'git URL': () => `git+${pathToFileURL(ROOT)}` };

for (const [name, sourceIn] of Object.entries(SOURCES)) {
  test(`installed from a ${name}, ras serves the app and the API, and backs up, without Expo`, async (t) => {
    const folder = await scratchFolder(t);
    const source = await sourceIn(folder);
    const prefix = join(folder, 'installed');
    await mkdir(prefix);
    await run(['npm', 'install', '--prefix', prefix, '--no-audit', '--no-fund', source], { cwd: prefix });
    const libraries = await readdir(join(prefix, 'node_modules'), { recursive: true });
    assert.deepEqual(
      libraries.filter((path) => /(^|\/node_modules\/)(@?expo|react-native)$/.test(path)),
      [],
    );

    const cli = join(prefix, 'node_modules/.bin/ras');
    const building = await startBuildingProcess({ cli, postgres: false });
    t.after(building.close);
    const page = await (await fetch(building.url)).text();
    const script = await fetch(new URL(/<script src="([^"]+)"/.exec(page)[1], building.url));
    assert.equal(script.status, 200);
    await uploadPhoto(await building.addResident());

    const backup = join(folder, 'backup.tar.gz');
    await run([cli, 'backup', backup], { env: { ...building.env, DATABASE_URL: undefined } });
    assert.ok(existsSync(backup));
    assert.equal((await building.process().stop()).code, 0);
  });
}
