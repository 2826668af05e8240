import { spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MEGABYTE } from './memory.js';

/** Mounts a tmpfs on a new temporary folder, or gives null where that is not allowed. The caller must `remove()` it. */
export async function mountSmallDisk(megabytes) {
  const folder = await mkdtemp(path.join(tmpdir(), 'ras-disk-'));
  const removeFolder = () => rm(folder, { recursive: true });
  if (spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${megabytes}m`, 'tmpfs', folder]).status !== 0) {
    await removeFolder();
    return null;
  }
  const ballast = path.join(folder, 'ballast');
  return {
    folder,
    fill: () =>
      writeFile(ballast, Buffer.alloc(megabytes * MEGABYTE), { flag: 'a' }).catch((error) => {
        if (error.code !== 'ENOSPC') throw error;
      }),
    free: () => rm(ballast),
    makeReadOnly: () => spawnSync('mount', ['-o', 'remount,ro', folder]),
    async remove() {
      spawnSync('umount', ['--lazy', folder]);
      await removeFolder();
    },
  };
}
