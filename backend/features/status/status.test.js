import assert from 'node:assert/strict';
import { cp, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@ras/rules/durations';
import { sqliteFile } from '../../platform/database/index.js';
import { archivesIn, damageTable, passNights } from '../../testing/backups.js';
import { startBuilding } from '../../testing/building.js';
import { advanceClock } from '../../testing/clock.js';
import { onPostgres, scratchData } from '../../testing/data.js';
import { uploadPhoto } from '../../testing/photos.js';
import { clockAt, ras } from '../../testing/server-process.js';
import { troublesOf } from '../../testing/status.js';

const ON_SQLITE = { skip: onPostgres && 'damages the SQLite file' };

async function startWatched(t, options) {
  const building = await startBuilding(t, options);
  await building.addApartment();
  const run = (...args) => ras(args, { ...building.env, ...clockAt(Date.now()) });

  /** The manager is told of exactly `codes`, and `ras status` agrees with a line that matches. */
  async function assertSeen(codes, line) {
    assert.deepEqual(await troublesOf(building.manager), codes);
    const { code, stdout } = await run('status');
    assert.equal(code, codes.length > 0 ? 1 : 0, stdout);
    assert.equal(stdout.match(/^ATTENTION/gm)?.length ?? 0, codes.length, stdout);
    assert.match(stdout, line);
  }
  return { ...building, run, assertSeen, inData: (name) => path.join(building.env.RAS_DATA_DIR, name) };
}

test('a backup is old once two nights have none', async (t) => {
  const { manager, assertSeen, runJobs } = await startWatched(t);
  await assertSeen([], /^ok +Backups: None has been made yet/m);
  advanceClock(2 * DAY_MS);
  assert.deepEqual(await troublesOf(manager), ['backup_old']);
  await runJobs();
  advanceClock(DAY_MS);
  assert.deepEqual(await troublesOf(manager), []);
  advanceClock(DAY_MS);
  await assertSeen(['backup_old'], /^ATTENTION Backups: The newest is of 2027-01-22/m);
  assert.deepEqual((await manager.get('/status')).troubles, [
    { code: 'backup_old', lastBackupOn: '2027-01-22' },
  ]);
});

test('a backup folder that cannot be made is reported by a server that serves', async (t) => {
  const { restart, inData, assertSeen } = await startWatched(t);
  await restart(() => writeFile(inData('backups'), 'A file, where the folder should be'));
  await assertSeen(['backup_failing'], /^ATTENTION Backups: The server can't write/m);
});

test('missing photos are reported until they are back or accepted as lost', async (t) => {
  const { manager, inData, assertSeen, runJobs, run } = await startWatched(t);
  await uploadPhoto(manager);
  await runJobs();
  await uploadPhoto(manager);
  await rm(inData('photos'), { recursive: true });
  await assertSeen(['photos_missing'], /^ATTENTION Photos: 2 of 2 are missing/m);

  await cp(inData('backups/photos'), inData('photos'), { recursive: true });
  advanceClock(HOUR_MS);
  assert.deepEqual((await manager.get('/status')).troubles, [{ code: 'photos_missing', count: 1 }]);
  assert.equal((await run('accept-missing-photos')).stdout, 'Photos accepted as lost: 1.\n');
  advanceClock(HOUR_MS);
  assert.deepEqual(await troublesOf(manager), []);
});

test('failing texts are reported until a test text goes out, and so are texts not set up', async (t) => {
  const { inbox, anonymous, newPhone, assertSeen, run, restart, env } = await startWatched(t);
  inbox.failure = Object.assign(new Error('No money'), { code: 'refused' });
  await anonymous.request('POST', '/auth/code', { phone: newPhone() });
  await assertSeen(['texts_failing'], /^ATTENTION Texts: The last one failed .*\(refused\)/m);
  assert.match((await run('send-test-text', '+79123456789')).stdout, /took the text/);
  await assertSeen([], /^ok +Texts/m);

  await restart(() => (env.RAS_SMS = 'log'));
  await assertSeen(['texts_not_set_up'], /^ATTENTION Texts: Not set up/m);
  assert.equal((await run('send-test-text', '+79123456789')).code, 1);
});

test('a damaged database is reported, and pushes out no good backup', ON_SQLITE, async (t) => {
  const building = await startWatched(t, { env: { RAS_BACKUPS_KEPT: '1' } });
  await building.runJobs();
  await building.restart(() => damageTable(building.env, 'eventsByTopic'));
  await building.assertSeen(
    ['database_damaged'],
    /^ATTENTION Database: Damaged.*ras restore \S+nightly-2027-01-20/m,
  );
  await passNights(building, 2);
  assert.ok((await archivesIn(building.inData('backups'))).includes('nightly-2027-01-20.tar.gz'));
});

test('`ras status` says what is wrong where no server can start', ON_SQLITE, async (t) => {
  const env = await scratchData(t);
  assert.match((await ras(['status'], env)).stdout, /^ATTENTION Database: There is no data in/m);
  await writeFile(sqliteFile(env.RAS_DATA_DIR), 'This is a text, where a database should be.');
  const { code, stdout } = await ras(['status'], env);
  assert.equal(code, 1);
  assert.match(stdout, /^ok +Disk: .*\nATTENTION Database: .*ras restore FILE\n$/);
});
