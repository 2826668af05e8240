import assert from 'node:assert/strict';
import { cp, mkdir, readdir, rm, stat, truncate } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { addBulkyPhotos, archivesIn, bytesIn, passNights, restoredContents } from '../../testing/backups.js';
import { startBuilding } from '../../testing/building.js';
import { contentsOf, scratchData, scratchFolder } from '../../testing/data.js';
import { ras } from '../../testing/server-process.js';
import { readConfig } from '../config.js';
import { createLog } from '../log.js';
import { backUpTo } from './commands.js';

const SIZES = [60_000, 6000];

async function buildingWithPhotos(t, env) {
  const building = await startBuilding(t, { env });
  await building.addApartment();
  const { backupDir, dataDir } = readConfig(building.env);
  const addPhotos = (count) => addBulkyPhotos(building.context(), count, SIZES);
  return {
    ...building,
    backupDir,
    addPhotos,
    keys: await addPhotos(10),
    photos: path.join(dataDir, 'photos'),
    copies: path.join(backupDir, 'photos'),
    nightly: (day) => path.join(backupDir, `nightly-2027-01-${day}.tar.gz`),
  };
}

test('nightly backups store each photo once, and a copy of their folder restores any night', async (t) => {
  const building = await buildingWithPhotos(t);
  const { backupDir, copies, env } = building;
  const firstCopy = () => stat(path.join(copies, `${building.keys[0]}.jpg`));
  await passNights(building);
  const { ino, mtimeMs } = await firstCopy();
  const photosOn = {};
  for (let day = 22; day <= 29; day++) {
    await building.addPhotos(1);
    await passNights(building);
    photosOn[day] = (await contentsOf(env)).photos;
  }

  assert.equal((await archivesIn(backupDir)).length, 7);
  assert.ok((await bytesIn(backupDir)) < 1.1 * (await bytesIn(building.photos)));
  const later = await firstCopy();
  assert.deepEqual([later.ino, later.mtimeMs], [ino, mtimeMs]);
  const elsewhere = await scratchFolder(t);
  await cp(backupDir, elsewhere, { recursive: true });
  await rm(backupDir, { recursive: true });
  for (const day of [23, 29]) {
    const { photos } = await restoredContents(t, path.join(elsewhere, `nightly-2027-01-${day}.tar.gz`));
    assert.deepEqual(photos, photosOn[day]);
  }
});

test('a removed photo leaves the folder with the last backup that names it', async (t) => {
  const building = await buildingWithPhotos(t, { RAS_BACKUPS_KEPT: '2' });
  await passNights(building);
  await building.context().write(async (tx) => {
    await tx.deleteFrom('attachments').where('mediaId', '=', building.keys[0]).execute();
    await tx.deleteFrom('media').where('id', '=', building.keys[0]).execute();
  });
  await passNights(building);
  assert.equal((await readdir(building.copies)).length, 20);
  await passNights(building);
  assert.equal((await readdir(building.copies)).length, 18);
});

test('with the photos folder deleted, later backups still hold every photo', async (t) => {
  const building = await buildingWithPhotos(t);
  const { photos } = await contentsOf(building.env);
  await passNights(building);
  await rm(building.photos, { recursive: true });
  await passNights(building, 9);
  assert.deepEqual((await restoredContents(t, building.nightly(30))).photos, photos);
});

test('the last whole backup stays while the later ones lack a photo', async (t) => {
  const building = await buildingWithPhotos(t, { RAS_BACKUPS_KEPT: '1' });
  await passNights(building);
  const [lost] = await building.addPhotos(1);
  await rm(path.join(building.photos, `${lost}.jpg`));
  await passNights(building, 3);
  assert.deepEqual(await archivesIn(building.backupDir), [
    'nightly-2027-01-21.tar.gz',
    'nightly-2027-01-24.tar.gz',
  ]);
  const { code, stderr } = await ras(['restore', building.nightly(24)], await scratchData(t));
  assert.deepEqual([code, stderr], [0, 'Photo files that this backup lacks: 1.\n']);
});

test('photos that only a first-release backup holds are taken over before it goes', async (t) => {
  const building = await buildingWithPhotos(t, { RAS_BACKUPS_KEPT: '1' });
  const { photos } = await contentsOf(building.env);
  await mkdir(building.backupDir);
  await backUpTo(building.nightly(20), readConfig(building.env), createLog('error'));
  await rm(building.photos, { recursive: true });
  await passNights(building);
  assert.deepEqual(await archivesIn(building.backupDir), ['nightly-2027-01-21.tar.gz']);
  assert.deepEqual((await restoredContents(t, building.nightly(21))).photos, photos);
});

test('a restore refuses damaged or absent copies unless told, and the next night mends them', async (t) => {
  const building = await buildingWithPhotos(t);
  const { photos } = await contentsOf(building.env);
  await passNights(building);
  await truncate(path.join(building.copies, `${building.keys[0]}.jpg`), 100);
  await rm(path.join(building.copies, `${building.keys[1]}.jpg`));

  const target = await scratchData(t);
  const refused = await ras(['restore', building.nightly(21)], target);
  assert.equal(refused.code, 1);
  assert.match(refused.stderr, /missing or damaged \(2\).*--allow-missing-photos/);
  assert.equal((await ras(['restore', building.nightly(21), '--allow-missing-photos'], target)).code, 0);
  assert.equal(Object.keys((await contentsOf(target)).photos).length, 18);

  await passNights(building);
  assert.deepEqual((await restoredContents(t, building.nightly(21))).photos, photos);
});
