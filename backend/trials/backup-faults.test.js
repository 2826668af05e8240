import assert from 'node:assert/strict';
import { watch } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { spaceAt } from '../platform/disk.js';
import { addBulkyPhotos, archivesIn, passNights } from '../testing/backups.js';
import { startBuilding } from '../testing/building.js';
import { scratchFolder, withContext } from '../testing/data.js';
import { meterMaker } from '../testing/meters.js';
import { ras, spawnRas, startBuildingProcess } from '../testing/server-process.js';
import { troublesOf } from '../testing/status.js';
import { MEGABYTE } from './support/memory.js';
import { TRIAL } from './support/sizes.js';
import { mountSmallDisk } from './support/small-disk.js';

const A_MEGABYTE_EACH = [MEGABYTE, 1000];

/** Gives nothing, and skips the test, where a disk can't be mounted. */
async function buildingOnSmallDisk(t, megabytes, setting) {
  const disk = await mountSmallDisk(megabytes);
  if (!disk) return t.skip('needs the right to mount a tmpfs');
  const building = await startBuilding(t, { env: { [setting]: disk.folder } });
  t.after(disk.remove);
  const meter = await meterMaker(building.manager, await building.addResident())();
  return { ...building, disk, meter };
}

function fileAppears(folder, pattern) {
  return new Promise((resolve, reject) => {
    const watcher = watch(folder, { signal: AbortSignal.timeout(60_000) }, (_event, name) => {
      if (pattern.test(name)) resolve(watcher.close());
    });
    watcher.on('close', () => reject(new Error(`No file like ${pattern} appeared.`)));
  });
}

test(
  'a backup with no room cleans up, leaves the data its room, and is reported until one works',
  TRIAL,
  async (t) => {
    const building = await buildingOnSmallDisk(t, 64, 'RAS_DATA_DIR');
    if (!building) return;
    const { disk, meter, manager, env } = building;
    await addBulkyPhotos(building.context(), 10, A_MEGABYTE_EACH);
    const ballast = path.join(disk.folder, 'ballast');
    const { free, reserve } = await spaceAt(disk.folder);
    // The photos would fit, but only by taking the reserve.
    await writeFile(ballast, Buffer.alloc(free - Math.round(reserve) - 8 * MEGABYTE));

    await passNights(building);
    assert.deepEqual(await readdir(path.join(disk.folder, 'backups'), { recursive: true }), ['photos']);
    assert.deepEqual(await troublesOf(manager), ['backup_failing']);
    const byHand = await ras(['backup', path.join(disk.folder, 'by-hand.tar.gz')], env);
    assert.equal(byHand.code, 1);
    assert.match(byHand.stderr, /^No backup was made: no room .* kept for the data\.\n$/);
    assert.deepEqual(await archivesIn(disk.folder), []);
    assert.equal((await meter.send('121')).status, 'accepted');

    await writeFile(ballast, Buffer.alloc(4 * MEGABYTE), { flag: 'a' });
    assert.deepEqual(await troublesOf(manager), ['low_disk', 'backup_failing']);
    await disk.free();
    await building.runJobs();
    assert.deepEqual(await troublesOf(manager), []);
  },
);

test('a backup disk that fills half way through is left as it was', TRIAL, async (t) => {
  const building = await buildingOnSmallDisk(t, 8, 'RAS_BACKUP_DIR');
  if (!building) return;
  const { disk, meter, manager } = building;
  await passNights(building);
  const before = await readdir(disk.folder, { recursive: true });
  // Each takes a whole block of the disk, so they need far more than their sizes add up to.
  await addBulkyPhotos(building.context(), 40, [10, 10]);
  await writeFile(
    path.join(disk.folder, 'ballast'),
    Buffer.alloc((await spaceAt(disk.folder)).free - 100_000),
  );

  await passNights(building);
  await disk.free();
  assert.deepEqual(await readdir(disk.folder, { recursive: true }), before);
  assert.deepEqual(await troublesOf(manager), ['backup_failing']);
  assert.equal((await meter.send('121')).status, 'accepted');
});

test('with a read-only backup folder the server starts, serves and reports it', TRIAL, async (t) => {
  const building = await buildingOnSmallDisk(t, 8, 'RAS_BACKUP_DIR');
  if (!building) return;
  await building.restart(building.disk.makeReadOnly);
  assert.deepEqual(await troublesOf(building.manager), ['backup_failing']);
  await passNights(building);
  assert.equal((await building.meter.send('121')).status, 'accepted');
  const { code, stdout } = await ras(['status'], building.env);
  assert.equal(code, 1);
  assert.match(stdout, /^ATTENTION Backups: The server can't write to .*RAS_BACKUP_DIR/m);
});

test('a stop signal during a backup ends it cleanly', TRIAL, async (t) => {
  const building = await startBuildingProcess({ now: '2027-01-20T09:06:00Z' });
  t.after(building.close);
  await building.addApartment();
  await withContext(building.env, (context) => addBulkyPhotos(context, 100, A_MEGABYTE_EACH));
  const backups = path.join(building.env.RAS_DATA_DIR, 'backups');
  await mkdir(path.join(backups, 'photos'), { recursive: true });

  const copying = fileAppears(path.join(backups, 'photos'), /\.jpg$/);
  // The backup is due at five past. A start that took too long is made again from an earlier time.
  for (let seconds = 58, isInTime = false; !isInTime; seconds = Math.max(0, seconds - 8)) {
    await building.restart({ now: `2027-01-20T09:04:${String(seconds).padStart(2, '0')}Z` });
    const { headers } = await building.anonymous.request('GET', '/health');
    isInTime = Number(headers.get('x-server-time')) < Date.parse('2027-01-20T09:05:00Z');
  }
  await copying;
  const stopped = await building.process().stop('SIGTERM');
  assert.equal(stopped.code, 0, stopped.stderr);
  assert.deepEqual(await readdir(backups, { recursive: true }), ['photos']);

  const folder = await scratchFolder(t);
  const file = path.join(folder, 'by-hand.tar.gz');
  const writing = fileAppears(folder, /unfinished$/);
  const { child, ended } = spawnRas(['backup', file], building.env);
  await writing;
  child.kill('SIGTERM');
  assert.match((await ended).stderr, /^No backup was made: [^\n]*\n$/);
  assert.deepEqual(await readdir(folder), []);
});
