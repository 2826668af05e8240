import { Buffer } from 'node:buffer';
import { phone } from '../phone';

// Android's limits, applied on both platforms.
const TOTAL_BYTES = 6 * 1024 * 1024;
const READABLE_ROW_BYTES = 2 * 1024 * 1024;

export const storedBytes = (prefix = '') =>
  [...phone.storage]
    .filter(([key]) => key.startsWith(prefix))
    .reduce((sum, [key, value]) => sum + Buffer.byteLength(key) + Buffer.byteLength(value), 0);

/** An empty row stands for a key that iOS still lists, though its file is gone. */
function read(key) {
  const value = phone.storage.get(key) || null;
  if (value && Buffer.byteLength(value) > READABLE_ROW_BYTES)
    throw new Error('Row too big to fit into CursorWindow');
  return value;
}

export default {
  getItem: async (key) => read(key),
  getAllKeys: async () => [...phone.storage.keys()],
  multiGet: async (keys) => keys.map((key) => [key, read(key)]),
  removeItem: async (key) => void phone.storage.delete(key),
  async setItem(key, value) {
    if (typeof value !== 'string') throw new Error('[AsyncStorage] The value must be a string');
    const growth = Buffer.byteLength(value) - Buffer.byteLength(phone.storage.get(key) ?? '');
    if (storedBytes() + growth > TOTAL_BYTES)
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    phone.storage.set(key, value);
  },
  multiRemove: async (keys) => keys.forEach((key) => phone.storage.delete(key)),
};
