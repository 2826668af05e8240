import { namesIn } from '../folders.js';
import { photoFolder } from '../media/store.js';
import { OperatorError } from '../operator-error.js';
import { lastNight, listBackups } from './folder.js';

// No zone's date is ahead of this one's, so no true backup looks as if it came from the future.
const backupsOf = (config) => listBackups(config.backupDir, lastNight('Pacific/Kiritimati'));

export async function howToRestore(config) {
  const [newest] = await backupsOf(config).catch(() => []);
  const clear = config.databaseUrl
    ? 'give DATABASE_URL an empty database'
    : 'move any ras.sqlite* files aside';
  return `To restore, stop the server, ${clear}, and run: ras restore ${newest?.file ?? 'FILE'}`;
}

const hasRows = async (tx, table) =>
  Boolean(await tx.selectFrom(table).select('id').limit(1).executeTakeFirst());

/** Refuses to start a new building where the files show that there was one. */
export async function refuseIfDataLost(config, tx, isNew) {
  if (!isNew && ((await hasRows(tx, 'users')) || (await hasRows(tx, 'apartments')))) return;
  const photos = photoFolder(config.dataDir);
  // A building with nobody in it yet may have been upgraded, or backed up by hand.
  const backups = (await backupsOf(config).catch(() => [])).filter(({ kind }) => isNew || kind === 'nightly');
  const traces = [
    (await namesIn(photos)).size > 0 && `photos in ${photos}`,
    backups.length > 0 && `backups in ${config.backupDir}`,
  ].filter(Boolean);
  if (traces.length === 0) return;
  throw new OperatorError(
    `The database is empty or missing, but there are ${traces.join(' and ')}. Check RAS_DATA_DIR and DATABASE_URL.\n` +
      `${await howToRestore(config)}\nTo start a new building instead, move those files away.`,
  );
}
