import { storage } from './device/storage';

export async function readJson(key) {
  const text = await storage.getItem(key);
  return text === null ? null : JSON.parse(text);
}

export const writeJson = (key, value) => storage.setItem(key, JSON.stringify(value));

// For what the app can do without: with no storage, a choice lasts until the app closes.
export const readIfPossible = (key) => readJson(key).catch(() => null);
export const keepIfPossible = (key, value) => writeJson(key, value).catch(() => {});

export async function keysUnder(prefix) {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export const removeKeys = (keys) => storage.multiRemove(keys);

export const removeUnder = async (prefix) => removeKeys(await keysUnder(prefix));

/** A listed key may have no value: iOS removes a long value's file before it takes the key off its list. */
export async function entriesUnder(prefix) {
  return (await storage.multiGet(await keysUnder(prefix))).filter(([, text]) => text);
}
