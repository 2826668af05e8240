import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { startBuilding } from '../../testing/building.js';
import { setClock } from '../../testing/clock.js';
import { contentsOf, scratchData, withContext, withDatabase } from '../../testing/data.js';
import { ras } from '../../testing/server-process.js';
import { readConfig } from '../config.js';
import { applyMigrations, createMigrationsTable } from '../database/migrate.js';
import { MIGRATIONS } from '../database/migrations/index.js';
import { createLog } from '../log.js';
import { instant } from '../time.js';
import { restoreFrom } from './commands.js';

const backupsIn = async (env) =>
  (await readdir(readConfig(env).backupDir).catch(() => [])).filter((name) => name !== 'photos').sort();

async function restoredTables(t, env, name) {
  const target = await scratchData(t);
  await restoreFrom(path.join(readConfig(env).backupDir, name), readConfig(target), createLog('error'));
  return (await contentsOf(target)).tables;
}

/** Data as a release with only the first migration left it. */
async function olderData(t) {
  const env = await scratchData(t);
  const [first] = MIGRATIONS;
  await withDatabase(env, ({ transaction }) =>
    transaction(async (tx) => {
      await createMigrationsTable(tx);
      await applyMigrations(tx, [first]);
      await tx
        .insertInto('users')
        .values({ id: randomUUID(), phone: '+79123456789', role: 'manager', createdAt: instant() })
        .execute();
    }),
  );
  return env;
}

test("a backup is made once a night, after 3:00 in the building's zone, and the oldest go", async (t) => {
  const building = await startBuilding(t, { env: { RAS_BACKUPS_KEPT: '2' } });
  await building.addApartment();
  await building.manager.patch('/settings', { timeZone: 'Asia/Vladivostok' });
  const { backupDir } = readConfig(building.env);
  await mkdir(backupDir);
  await writeFile(path.join(backupDir, 'by-hand.tar.gz'), '');
  await writeFile(path.join(backupDir, 'nightly-2027-01-02.tar.gz.77.unfinished'), '');
  const afterJobsAt = async (now) => {
    setClock(now);
    await building.runJobs();
    return (await backupsIn(building.env)).join(' ').replace(/nightly-2027-01-|\.tar\.gz/g, '');
  };

  assert.equal(await afterJobsAt('2027-01-20T19:10+10:00'), 'by-hand 20');
  await building.addApartment();
  assert.equal(await afterJobsAt('2027-01-21T02:50+10:00'), 'by-hand 20');
  assert.equal((await restoredTables(t, building.env, 'nightly-2027-01-20.tar.gz')).apartments.length, 1);
  assert.equal(await afterJobsAt('2027-01-21T03:10+10:00'), 'by-hand 20 21');
  assert.equal(await afterJobsAt('2027-01-25T14:10+10:00'), 'by-hand 21 25');
  assert.equal((await restoredTables(t, building.env, 'nightly-2027-01-25.tar.gz')).apartments.length, 2);
});

test('while one process makes the nightly backup, another leaves it alone', async (t) => {
  const building = await startBuilding(t);
  await building.addApartment();
  await withDatabase(building.env, (other) => other.unlessBusyElsewhere(building.runJobs));
  assert.deepEqual(await backupsIn(building.env), []);
  await building.runJobs();
  assert.deepEqual(await backupsIn(building.env), ['nightly-2027-01-20.tar.gz']);
});

test('an empty building, or RAS_BACKUPS=off, makes no nightly backup', async (t) => {
  const building = await startBuilding(t);
  await building.runJobs();
  await building.addApartment();
  await building.restart(() => (building.env.RAS_BACKUPS = 'off'));
  await building.runJobs();
  assert.deepEqual(await backupsIn(building.env), []);
});

test('a migration is preceded by one backup, which restores and migrates', async (t) => {
  const env = await olderData(t);
  await withContext(env, async () => {});
  await withContext(env, async () => {});

  const [name, ...others] = await backupsIn(env);
  assert.match(name, /^before-upgrade-/);
  assert.deepEqual(others, []);
  const { tables: upgraded } = await contentsOf(env);
  const restored = await restoredTables(t, env, name);
  assert.deepEqual(Object.keys(restored), Object.keys(upgraded));
  assert.match(restored.users[0], /\+79123456789/);
});

test('when that backup fails, the data is not migrated', async (t) => {
  const env = await olderData(t);
  const before = await contentsOf(env);
  await writeFile(readConfig(env).backupDir, 'A file, where the folder should be');
  const { code, stderr } = await ras(['serve'], { ...env, PORT: '0' });
  assert.equal(code, 1);
  assert.match(stderr, /not upgraded.*RAS_BACKUP_DIR/);
  assert.deepEqual(await contentsOf(env), before);
});

test('data from a newer release is refused and left as it was', async (t) => {
  const env = await olderData(t);
  await withDatabase(env, ({ transaction }) =>
    transaction((tx) => tx.insertInto('migrations').values({ name: '9999-future', appliedAt: '' }).execute()),
  );
  const before = await contentsOf(env);
  for (const args of [['serve'], ['add-manager', '+79123456780']]) {
    const { code, stderr } = await ras(args, { ...env, PORT: '0' });
    assert.equal(code, 1);
    assert.match(stderr, /^This data comes from a newer release.*9999-future[^\n]*\n$/);
  }
  assert.deepEqual(await contentsOf(env), before);
});
