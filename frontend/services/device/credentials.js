import * as SecureStore from 'expo-secure-store';
import { storage } from './storage';

const KEY = 'session';
const INSTALLED = 'installed';
// The default can't be read while the phone is locked, which is when the background task runs.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const clearCredentials = () => SecureStore.deleteItemAsync(KEY, OPTIONS);

export async function saveCredentials(credentials) {
  await SecureStore.setItemAsync(KEY, JSON.stringify(credentials), OPTIONS);
  await storage.setItem(INSTALLED, '1');
}

/** Throws while the keychain is locked. */
export async function loadCredentials() {
  // The iOS keychain outlives an uninstall; AsyncStorage doesn't.
  if (!(await storage.getItem(INSTALLED))) {
    await clearCredentials();
    return null;
  }
  return JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS));
}
