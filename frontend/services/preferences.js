import { DEFAULT_PREFERENCES, usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';
import { storageWithRoom } from './cache/persistence';
import { readJson } from './storage';

const keyOf = (userId) => `preferences:${userId}`;

export async function restorePreferences(userId) {
  usePreferences.setState({ ...DEFAULT_PREFERENCES, ...(await readJson(keyOf(userId))) });
}

export function changePreferences(change) {
  usePreferences.setState(change);
  return storageWithRoom.setItem(
    keyOf(useSession.getState().userId),
    JSON.stringify(usePreferences.getState()),
  );
}
