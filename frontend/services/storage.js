import { storage } from './device/storage';

export async function readJson(key) {
  const text = await storage.getItem(key);
  return text === null ? null : JSON.parse(text);
}

export const writeJson = (key, value) => storage.setItem(key, JSON.stringify(value));

export async function keysUnder(prefix) {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeKeys(keys) {
  // AsyncStorage on a phone throws on an empty list.
  if (keys.length > 0) await storage.multiRemove(keys);
}

export const removeUnder = async (prefix) => removeKeys(await keysUnder(prefix));

export async function entriesUnder(prefix) {
  const keys = await keysUnder(prefix);
  return keys.length > 0 ? storage.multiGet(keys) : [];
}
