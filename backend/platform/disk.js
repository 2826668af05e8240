import { existsSync } from 'node:fs';
import { stat, statfs } from 'node:fs/promises';
import path from 'node:path';

const MEGABYTE = 2 ** 20;
const MOST_RESERVED = 1024 * MEGABYTE;

export const inMegabytes = (bytes) => `${Math.round(bytes / MEGABYTE)} MB`;

/** The folder, or the one that it would be made in. */
export const nearestExisting = (folder) =>
  existsSync(folder) ? folder : nearestExisting(path.dirname(folder));

/** `reserve` is the room that only the data may use. */
export async function spaceAt(folder) {
  const { bsize, blocks, bavail } = await statfs(nearestExisting(folder));
  return { free: bavail * bsize, reserve: Math.min(MOST_RESERVED, (blocks * bsize) / 10) };
}

/** Rations what a backup writes to `folder`. Both functions throw ENOSPC before the data's reserve is touched. */
export async function roomForBackup(folder, dataDir) {
  const [here, data] = await Promise.all([stat(folder), stat(dataDir)]);
  let credit = 0;

  async function expect(bytes) {
    const { free, reserve } = await spaceAt(folder);
    const kept = here.dev === data.dev ? reserve : 0;
    if (bytes <= free - kept) return free - kept;
    const message = `no room in ${folder}: ${inMegabytes(free)} are free, and ${inMegabytes(kept)} are kept for the data.`;
    throw Object.assign(new Error(message), { code: 'ENOSPC' });
  }

  async function claim(bytes) {
    if (bytes > credit) credit = Math.min(await expect(bytes), bytes + MEGABYTE);
    credit -= bytes;
  }

  return { expect, claim };
}
