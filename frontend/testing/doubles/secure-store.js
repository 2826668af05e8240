import { phone } from '../phone';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

/** `phone.locked` is true for a locked phone, and 'since-boot' for one not yet unlocked after a restart. */
function checkUnlocked({ keychainAccessible }) {
  const opensWhileLocked = keychainAccessible === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  if (phone.locked === 'since-boot' || (phone.locked && !opensWhileLocked)) {
    throw new Error('User interaction is not allowed.');
  }
}

export async function setItemAsync(key, value, options = {}) {
  if (!/^[\w.-]+$/.test(key) || typeof value !== 'string') throw new Error('Invalid key or value');
  // iOS changes only the value of an item that exists, so its first options stay.
  const entry = phone.keychain.get(key) ?? options;
  checkUnlocked(entry);
  phone.keychain.set(key, { ...entry, value });
}

export async function getItemAsync(key) {
  const entry = phone.keychain.get(key);
  if (entry) checkUnlocked(entry);
  return entry?.value ?? null;
}

export const deleteItemAsync = async (key) => void phone.keychain.delete(key);
