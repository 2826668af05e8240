import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { SettingError } from './config.js';

/** Imports every entry of a folder in name order: each file, or the file `inner` of each subfolder. */
export async function importFolder(folderUrl, inner) {
  const names = (await readdir(folderUrl)).filter((name) => !name.endsWith('.test.js')).sort();
  const load = async (name) => ({
    name: path.parse(name).name,
    module: await import(new URL(inner ? `${name}/${inner}` : name, folderUrl)),
  });
  return Promise.all(names.map(load));
}

/** Starts the operator's module that a setting names: its default export is called with `options`. */
export async function startNamedModule(setting, file, options) {
  try {
    const { default: create } = await import(pathToFileURL(path.resolve(file)));
    return await create(options);
  } catch (error) {
    if (error instanceof SettingError) throw error;
    throw new SettingError(setting, `names a module that did not start: ${error.message}`);
  }
}
