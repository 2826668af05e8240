import { createMutex } from '@ras/rules/support/mutex';
import { useDrafts } from '@/stores/drafts';
import { storageWithRoom } from './cache/persistence';
import { reportCrash } from './device/crash-reports';
import { entriesUnder, removeUnder } from './storage';

export const DRAFT_ROOT = 'draft:';

const inTurn = createMutex();
const unwritten = new Map();

const prefixOf = (userId) => `${DRAFT_ROOT}${userId}:`;

// Typing outruns storage, so each turn writes only the newest value.
function writeNewest(storageKey) {
  if (!unwritten.has(storageKey)) return undefined;
  const value = unwritten.get(storageKey);
  unwritten.delete(storageKey);
  if (value === undefined) return storageWithRoom.removeItem(storageKey);
  return storageWithRoom.setItem(storageKey, JSON.stringify(value));
}

/** Saving `undefined` removes the draft. */
export function saveDraft(userId, key, value) {
  const storageKey = prefixOf(userId) + key;
  useDrafts.setState({ [key]: value });
  unwritten.set(storageKey, value);
  return inTurn(() => writeNewest(storageKey)).catch(reportCrash);
}

export const draftsWritten = () => inTurn(() => {});

export function restoreDrafts(userId) {
  return inTurn(async () => {
    const prefix = prefixOf(userId);
    const entries = await entriesUnder(prefix);
    const drafts = entries.map(([key, text]) => [key.slice(prefix.length), JSON.parse(text)]);
    useDrafts.setState(Object.fromEntries(drafts), true);
  });
}

export const removeDrafts = (userId) => inTurn(() => removeUnder(prefixOf(userId)));
