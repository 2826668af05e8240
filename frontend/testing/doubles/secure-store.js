import { phone } from '../phone';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export async function setItemAsync(key, value, options = {}) {
  if (!/^[\w.-]+$/.test(key) || typeof value !== 'string') throw new Error('Invalid key or value');
  phone.keychain.set(key, { value, ...options });
}

/** `phone.locked` is true for a locked phone, and 'since-boot' for one not yet unlocked after a restart. */
export async function getItemAsync(key) {
  const entry = phone.keychain.get(key);
  const readsWhileLocked = entry?.keychainAccessible === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  if (phone.locked === 'since-boot' || (phone.locked && !readsWhileLocked)) {
    throw new Error('User interaction is not allowed.');
  }
  return entry?.value ?? null;
}

export const deleteItemAsync = async (key) => void phone.keychain.delete(key);
