import { rm } from 'node:fs/promises';
import path from 'node:path';
import { HOUR_MS } from '@ras/rules/durations';
import { namesIn } from '../folders.js';
import { dateIn } from '../time.js';
import { UNFINISHED, readArchive } from './archive.js';
import { MANIFEST } from './format.js';

const NIGHTLY_AT_HOUR = 3;
const AUTOMATIC = /^(nightly|before-upgrade)-([\dT-]+)\.tar\.gz/;

export const backupName = (kind, stamp) => `${kind}-${stamp}.tar.gz`;

/** The date that names the backup of the last night. */
export const lastNight = (timeZone) => dateIn(timeZone, Date.now() - NIGHTLY_AT_HOUR * HOUR_MS);

/**
 * The backups in a folder, newest first. One made by hand has no `kind` or `stamp`, and comes last,
 * as does one that a wrong clock dated after `today`.
 */
export async function listBackups(backupDir, today) {
  const backups = [...(await namesIn(backupDir))]
    .filter((name) => name.endsWith('.tar.gz'))
    .map((name) => {
      const [, kind, stamp] = AUTOMATIC.exec(name) ?? [];
      return { file: path.join(backupDir, name), kind, stamp, isDated: stamp?.slice(0, 10) <= today };
    });
  const order = ({ stamp, isDated }) => (isDated ? stamp : '');
  return backups.sort((a, b) => order(b).localeCompare(order(a)));
}

/** Reads only the start of the file. Gives null for one that is no backup. */
export async function manifestOf(file) {
  try {
    for await (const { name, content } of readArchive(file)) {
      return name === MANIFEST ? JSON.parse(content) : null;
    }
  } catch (error) {
    if (error.code === 'EIO') throw error;
  }
  return null;
}

export async function removeFiles(folder, names) {
  for (const name of names) await rm(path.join(folder, name), { force: true });
}

/** A killed backup leaves its draft. */
export async function removeDrafts(backupDir) {
  const isDraft = (name) => AUTOMATIC.test(name) && name.endsWith(UNFINISHED);
  await removeFiles(backupDir, [...(await namesIn(backupDir))].filter(isDraft));
}
