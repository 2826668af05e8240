import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { cp, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { sqliteFile } from '../platform/database/index.js';
import { passNights } from '../testing/backups.js';
import { startBuilding } from '../testing/building.js';
import { fileForm } from '../testing/client.js';
import { onPostgres, scratchData } from '../testing/data.js';
import { meterMaker } from '../testing/meters.js';
import { plainImage, uploadPhoto } from '../testing/photos.js';
import { ras } from '../testing/server-process.js';
import { TRIAL } from './support/sizes.js';

const LOSSES = onPostgres
  ? { 'an empty database': async (env, t) => (env.DATABASE_URL = (await scratchData(t)).DATABASE_URL) }
  : {
      'a missing database': (env) => rm(sqliteFile(env.RAS_DATA_DIR)),
      'an emptied database': (env) => writeFile(sqliteFile(env.RAS_DATA_DIR), ''),
    };

for (const [loss, lose] of Object.entries(LOSSES)) {
  test(`${loss} beside backups is refused, and the command that it names restores`, TRIAL, async (t) => {
    const building = await startBuilding(t);
    const { env } = building;
    const resident = await building.addResident();
    const photoKey = await uploadPhoto(resident);
    await building.runJobs();

    await building.restart(async () => {
      await lose(env, t);
      assert.equal((await ras(['add-manager', '+79123456789'], env)).code, 1);
      const { code, stderr } = await ras(['serve'], env);
      assert.equal(code, 1);
      assert.match(stderr, /^The database is empty or missing, but there are photos in .* and backups in /);
      const [, file] = /ras restore (\S+nightly-2027-01-20\.tar\.gz)/.exec(stderr);
      assert.equal((await ras(['restore', file], env)).code, 0);
    });
    await resident.get(`/media/${photoKey}`);
  });
}

test('photos alone, or backups alone, keep a new building from starting', TRIAL, async (t) => {
  const building = await startBuilding(t);
  await uploadPhoto(await building.addResident());
  await building.runJobs();
  const backups = path.join(building.env.RAS_DATA_DIR, 'backups');
  const withBackups = { ...(await scratchData(t)), RAS_BACKUP_DIR: backups };
  assert.match((await ras(['serve'], withBackups)).stderr, /but there are backups in/);

  const withPhotos = await scratchData(t);
  await cp(path.join(building.env.RAS_DATA_DIR, 'photos'), path.join(withPhotos.RAS_DATA_DIR, 'photos'), {
    recursive: true,
  });
  assert.match((await ras(['serve'], withPhotos)).stderr, /but there are photos in/);
});

test('once the data folder is deleted, nothing is acknowledged and /health says so', TRIAL, async (t) => {
  const building = await startBuilding(t);
  const resident = await building.addResident();
  const meter = await meterMaker(building.manager, resident)();
  await rm(building.env.RAS_DATA_DIR, { recursive: true });

  await meter.refused('503 unavailable', '121');
  await resident.refused('503 unavailable', 'POST', '/media', fileForm(await plainImage().jpeg().toBuffer()));
  await building.anonymous.refused('503 unavailable', 'GET', '/health');
  await passNights(building);
  assert.equal(existsSync(building.env.RAS_DATA_DIR), false);
});
