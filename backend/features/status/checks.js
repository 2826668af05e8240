import { access, constants, stat } from 'node:fs/promises';
import { DAY_MS } from '@ras/rules/durations';
import { backupFailure, hasApartments } from '../../platform/backup/automatic.js';
import { lastNight, listBackups } from '../../platform/backup/folder.js';
import { howToRestore } from '../../platform/backup/lost-data.js';
import { isDamage } from '../../platform/database/faults.js';
import { inMegabytes, nearestExisting, spaceAt } from '../../platform/disk.js';
import { photoFolder } from '../../platform/media/store.js';
import { readSettings } from '../../platform/settings.js';
import { describeTexts } from '../../platform/sms/failures.js';
import { findMissingPhotos } from './missing-photos.js';

// Each check takes `{ config, database, db }`. Its `text` is for the operator, and a `code` means trouble.

// Last night's backup may still be under way, so one night behind is not yet old.
const OLD_AFTER_MS = 2 * DAY_MS;

async function canWriteTo(folder) {
  const place = nearestExisting(folder);
  const isAllowed = await access(place, constants.W_OK).then(
    () => true,
    () => false,
  );
  return isAllowed && (await stat(place)).isDirectory();
}

async function isOverdue(db, night, newestOn) {
  if (newestOn) return Date.parse(night) - Date.parse(newestOn) >= OLD_AFTER_MS;
  const { since } = await db
    .selectFrom('migrations')
    .select(db.fn.min('appliedAt').as('since'))
    .executeTakeFirst();
  return Date.now() - Date.parse(since) >= OLD_AFTER_MS && hasApartments(db);
}

export async function checkBackups({ config: { backups, backupDir }, db }) {
  if (!backups) return { text: 'Switched off by RAS_BACKUPS.' };
  if (!(await canWriteTo(backupDir))) {
    return { code: 'backup_failing', text: `The server can't write to ${backupDir}. Check RAS_BACKUP_DIR.` };
  }
  const night = lastNight((await readSettings(db)).timeZone);
  const all = await listBackups(backupDir, night);
  const lastBackupOn = all.find(({ kind, isDated }) => kind === 'nightly' && isDated)?.stamp;
  const newest = lastBackupOn
    ? `The newest is of ${lastBackupOn}, in ${backupDir}.`
    : 'None has been made yet.';
  const failure = await backupFailure(db);
  if (failure) {
    return {
      code: 'backup_failing',
      lastBackupOn,
      text: `${newest} The last try failed: ${failure.message}`,
    };
  }
  if (!(await isOverdue(db, night, lastBackupOn))) return { text: newest };
  return {
    code: 'backup_old',
    lastBackupOn,
    text: `${newest} A running server makes one within half an hour.`,
  };
}

export async function checkDisk({ config }) {
  const folders = config.backups ? [config.dataDir, config.backupDir] : [config.dataDir];
  const disks = await Promise.all(folders.map(async (folder) => ({ folder, ...(await spaceAt(folder)) })));
  // Twice the reserve, so that the warning comes well before backups stop.
  const low = disks.find(({ free, reserve }) => free < 2 * reserve);
  const { folder, free } = low ?? disks[0];
  const text = `${inMegabytes(free)} are free at ${folder}.`;
  if (!low) return { text };
  return { code: 'low_disk', text: `${text} Enlarge the disk, or move RAS_BACKUP_DIR to another.` };
}

export const damagedDatabase = async (config) => ({
  code: 'database_damaged',
  text: `Damaged. ${await howToRestore(config)}`,
});

export async function checkDatabase({ config, database, db }) {
  const isDamaged = (await database.isDamaged()) || (await backupFailure(db))?.isDamage;
  return isDamaged ? damagedDatabase(config) : { text: 'No damage found.' };
}

export async function checkPhotos({ config, db }) {
  const { stored, missing } = await findMissingPhotos(db, config);
  if (missing.length === 0) return { text: `${stored} stored.` };
  const folder = photoFolder(config.dataDir);
  return {
    code: 'photos_missing',
    count: missing.length,
    text:
      `${missing.length} of ${stored} are missing from ${folder}. Copy them back from ${photoFolder(config.backupDir)}. ` +
      'If they are lost for good, run: ras accept-missing-photos',
  };
}

export async function checkTexts(data) {
  const { isSetUp, isFailing, lastFailure } = await describeTexts(data);
  if (!isSetUp) {
    return { code: 'texts_not_set_up', text: 'Not set up: RAS_SMS is "log", so nobody gets a sign-in code.' };
  }
  if (!isFailing) return { text: 'Set up, and not failing.' };
  return {
    code: 'texts_failing',
    text: `The last one failed at ${lastFailure.at} (${lastFailure.code}). Try: ras send-test-text PHONE`,
  };
}

/** A check that meets damage has found that, and must not keep the others from being shown. */
export const runCheck = (check, data) =>
  check(data).catch((error) => (isDamage(error) ? damagedDatabase(data.config) : Promise.reject(error)));
