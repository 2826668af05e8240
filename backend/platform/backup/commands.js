import { statSync } from 'node:fs';
import { withDatabase, withExistingDatabase } from '../database/commands.js';
import { OperatorError } from '../operator-error.js';
import { writeBackup } from './backup.js';
import { checkBackup, restoreBackup } from './restore.js';

// Neither command migrates first: a backup changes nothing, and a restore needs an empty database.

const explaining = (outcome) => (error) => {
  throw error instanceof OperatorError ? error : new OperatorError(`${outcome}: ${error.message}`);
};

export async function backUpTo(file, config, log, signal) {
  const existing = statSync(file, { throwIfNoEntry: false });
  if (existing && !(existing.isFile() && existing.size === 0)) {
    throw new OperatorError(`${file} already exists. Give the backup a new name.`);
  }
  return withExistingDatabase(config, log, (data) => writeBackup(data, file, signal)).catch(
    explaining('No backup was made'),
  );
}

export async function restoreFrom(file, config, log, { allowMissingPhotos } = {}) {
  const backup = await checkBackup(file);
  if (backup.unusableFiles > 0 && !allowMissingPhotos) {
    throw new OperatorError(
      `Nothing was restored: ${file} needs the folder "photos" beside it, where files are missing or damaged (${backup.unusableFiles}). ` +
        'Copy the whole backup folder, or add --allow-missing-photos to go without them.',
    );
  }
  await withDatabase(config, log, (data) => restoreBackup(data, backup)).catch(
    explaining('Nothing was restored'),
  );
  return backup;
}
