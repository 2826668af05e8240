import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { SettingError } from './config.js';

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
