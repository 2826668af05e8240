import { existsSync } from 'node:fs';
import { realpath, rm } from 'node:fs/promises';
import path from 'node:path';
import { isDamage } from '../database/faults.js';
import { prepareFolder } from '../folders.js';
import { OperatorError } from '../operator-error.js';
import { readNote, writeNote } from '../server-notes.js';
import { instant } from '../time.js';
import { writeSharingBackup } from './backup.js';
import { backupName, lastNight, listBackups, manifestOf, removeDrafts } from './folder.js';
import { dropUnsharedPhotos } from './shared-photos.js';

const FAILURE = 'backup failure';
const MOST_KEPT_BEFORE_UPGRADES = 3;

/** Why the last try at a nightly backup failed, as `{ message, isDamage }`, or null. */
export const backupFailure = (db) => readNote(db, FAILURE);

export const hasApartments = async (db) =>
  Boolean(await db.selectFrom('apartments').select('id').limit(1).executeTakeFirst());

/** Those of a kind that the new backup pushes out. The last whole one stays for as long as it is the last. */
function surplus(ofKind, made, kept) {
  const lastWhole = !made.isWhole && ofKind.find(({ manifest }) => manifest && manifest.isWhole !== false);
  return ofKind.slice(kept - 1).filter((backup) => backup !== lastWhole);
}

/** Older backups go only once the new one is on disk. */
async function backUpAndRotate({ config, database, log }, { kind, stamp, kept, signal }) {
  const { backupDir, dataDir } = config;
  await prepareFolder('RAS_BACKUP_DIR', backupDir);
  await removeDrafts(backupDir);
  const earlier = await listBackups(backupDir, stamp.slice(0, 10));
  for (const backup of earlier) backup.manifest = await manifestOf(backup.file);

  const name = backupName(kind, stamp);
  const file = path.join(backupDir, name);
  const made = await writeSharingBackup({ config, database }, file, { earlier, signal });
  const ofKind = earlier.filter((backup) => backup.kind === kind && backup.file !== file);
  const dropped = surplus(ofKind, made, kept);
  for (const backup of dropped) await rm(backup.file, { force: true });
  // Backups kept in the data folder itself share the server's own photos, which are not theirs to remove.
  if ((await realpath(backupDir)) !== (await realpath(dataDir))) {
    const staying = earlier.filter((backup) => !dropped.includes(backup)).map(({ manifest }) => manifest);
    await dropUnsharedPhotos(backupDir, [made, ...staying]);
  }
  log[made.isWhole ? 'info' : 'warn'](
    { file: name, missingFiles: made.missingFiles.length },
    'made a backup',
  );
}

export async function backUpBeforeUpgrade(data) {
  if (!data.config.backups) return;
  const stamp = instant().slice(0, 19).replaceAll(':', '-');
  const kept = Math.min(data.config.backupsKept, MOST_KEPT_BEFORE_UPGRADES);
  await backUpAndRotate(data, { kind: 'before-upgrade', stamp, kept }).catch((error) => {
    throw new OperatorError(`The data was not upgraded, because its backup failed: ${error.message}`);
  });
}

/** Looks twice an hour whether last night's backup exists, which also covers a night that was missed. */
export function nightlyBackup(context) {
  const { config, database, db, write, settings, clock } = context;
  const stopping = new AbortController();

  async function backUpIfDue() {
    const stamp = lastNight((await settings()).timeZone);
    if (existsSync(path.join(config.backupDir, backupName('nightly', stamp)))) return;
    // A server that has lost its data must not push the good backups out with empty ones.
    if (!(await hasApartments(db))) return;
    const kept = (await clock.hasJumped()) ? Infinity : config.backupsKept;
    await backUpAndRotate(context, { kind: 'nightly', stamp, kept, signal: stopping.signal });
  }

  async function backUpAndNote() {
    try {
      await backUpIfDue();
    } catch (error) {
      if (stopping.signal.aborted) return;
      const failure = { message: error.message, isDamage: isDamage(error) };
      // On a full disk this fails too, and the first error says more.
      await write((tx) => writeNote(tx, FAILURE, failure)).catch(() => {});
      throw error;
    }
    if (await backupFailure(db)) await write((tx) => writeNote(tx, FAILURE, null));
  }

  return {
    name: 'nightly backup',
    every: '5,35 * * * *',
    background: true,
    async run() {
      database.assertInPlace();
      await database.unlessBusyElsewhere(backUpAndNote);
    },
    cancel: () => stopping.abort(),
  };
}
