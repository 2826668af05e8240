import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { HOUR_MS } from '@ras/rules/durations';
import { prepareFolder } from '../folders.js';
import { OperatorError } from '../operator-error.js';
import { dateIn, instant } from '../time.js';
import { UNFINISHED } from './archive.js';
import { writeBackup } from './backup.js';

const NIGHTLY_AT_HOUR = 3;

const fileName = (kind, stamp) => `${kind}-${stamp}.tar.gz`;

/** Older backups of the kind go only once the new one is whole. */
async function backUpAndRotate({ config, database, log }, kind, stamp, signal) {
  const name = fileName(kind, stamp);
  const ofKind = new RegExp(`^${kind}-[\\dT-]+\\.tar\\.gz`);
  const remove = (names) =>
    Promise.all(names.map((old) => rm(path.join(config.backupDir, old), { force: true })));

  await prepareFolder('RAS_BACKUP_DIR', config.backupDir);
  const present = (await readdir(config.backupDir)).filter((other) => ofKind.test(other) && other !== name);
  await remove(present.filter((other) => other.endsWith(UNFINISHED)));
  const counts = await writeBackup({ config, database }, path.join(config.backupDir, name), signal);
  const newestFirst = present
    .filter((other) => other.endsWith('.tar.gz'))
    .sort()
    .reverse();
  await remove(newestFirst.slice(config.backupsKept - 1));
  log[counts.missingPhotos > 0 ? 'warn' : 'info']({ file: name, ...counts }, 'made a backup');
}

export async function backUpBeforeUpgrade(data) {
  if (!data.config.backups) return;
  const stamp = instant().slice(0, 19).replaceAll(':', '-');
  await backUpAndRotate(data, 'before-upgrade', stamp).catch((error) => {
    throw new OperatorError(`The data was not upgraded, because its backup failed: ${error.message}`);
  });
}

/** Looks twice an hour whether last night's backup exists, which also covers a night that was missed. */
export async function nightlyBackup(context) {
  const { config, database, db, settings } = context;
  const stopping = new AbortController();
  await prepareFolder('RAS_BACKUP_DIR', config.backupDir);

  async function backUpIfDue() {
    const night = dateIn((await settings()).timeZone, Date.now() - NIGHTLY_AT_HOUR * HOUR_MS);
    if (existsSync(path.join(config.backupDir, fileName('nightly', night)))) return;
    // A server that has lost its data must not push the good backups out with empty ones.
    if (!(await db.selectFrom('apartments').select('id').limit(1).executeTakeFirst())) return;
    await backUpAndRotate(context, 'nightly', night, stopping.signal);
  }

  return {
    name: 'nightly backup',
    every: '5,35 * * * *',
    background: true,
    run: () =>
      database.unlessBusyElsewhere(backUpIfDue).catch((error) => {
        if (!stopping.signal.aborted) throw error;
      }),
    cancel: () => stopping.abort(),
  };
}
