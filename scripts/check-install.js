// Installs the server outside the checkout, as an operator would, and uses it.
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { scratchFolder } from '../backend/testing/data.js';
import { uploadPhoto } from '../backend/testing/photos.js';
import { startBuildingProcess } from '../backend/testing/server-process.js';
import { ROOT } from './setup/paths.js';
import { run } from './setup/programs.js';

const install = (prefix, ...args) =>
  run(['npm', 'install', '--prefix', prefix, '--no-audit', '--no-fund', ...args], { cwd: prefix });

// Each installs below `prefix`, and gives the path of the command.
const WAYS = {
  async 'globally from the tarball'(prefix) {
    await run(['npm', 'pack', '--silent', '--pack-destination', prefix]);
    await install(prefix, '--global', join(prefix, (await readdir(prefix))[0]));
    return join(prefix, 'bin/ras');
  },
  async 'into a folder from a git URL'(prefix) {
    await install(prefix, `git+${pathToFileURL(ROOT)}`);
    return join(prefix, 'node_modules/.bin/ras');
  },
};

for (const [way, installInto] of Object.entries(WAYS)) {
  test(`installed ${way}, ras serves the app and the API, and backs up, without Expo`, async (t) => {
    const folder = await scratchFolder(t);
    const cli = await installInto(folder);
    const libraries = await readdir(folder, { recursive: true });
    assert.deepEqual(
      libraries.filter((path) => /(^|\/node_modules\/)(@?expo|react-native)$/.test(path)),
      [],
    );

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
