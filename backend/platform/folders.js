import { access, constants, mkdir, open, opendir } from 'node:fs/promises';
import { SettingError } from './config.js';

/** Makes the folder that a setting names, for the server's user alone. */
export async function prepareFolder(setting, folder) {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await access(folder, constants.W_OK);
  } catch (error) {
    throw new SettingError(setting, `must name a folder that the server can write to: ${error.message}`);
  }
}

/** Makes new names in a folder survive a power cut. */
export async function flushFolder(folder) {
  // Windows can't open a folder, and needs no such flush.
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

/** For `catch`, where a file or folder may well be absent. */
export const ifMissing = (value) => (error) =>
  ['ENOENT', 'ENOTDIR'].includes(error.code) ? value : Promise.reject(error);

/** A Set, read in batches: years of photos at once would hold up the server. */
export async function namesIn(folder) {
  const names = new Set();
  for await (const { name } of await opendir(folder, { bufferSize: 1000 }).catch(ifMissing([])))
    names.add(name);
  return names;
}
