import { createMutex } from '@ras/rules/support/mutex';
import { useConnection } from '@/stores/connection';
import { newId } from '../device/ids';
import { storage } from '../device/storage';
import { entriesUnder, keysUnder, removeKeys, removeUnder, writeJson } from '../storage';
import { chooseRows, serializeRow } from './budget';
import { isWithdrawn, keptOffline, queryClient } from './client';
import { isOutdated, markOutdated } from './freshness';

// Raise this when the shape of any kept query changes. The outbox and drafts are not affected.
const VERSION = 2;
const ROOT = 'cache:';
const SAVE_DELAY_MS = 300;

const queryCache = queryClient.getQueryCache();
const inTurn = createMutex();

// Each query has a row. The checkpoint, written after the rows, holds the event cursor and the stamps of
// the rows that were fresh at that cursor. A row that it doesn't vouch for, because of a kill, a failed
// write or another browser tab, is shown and then refetched.
let open = null;
let timer = null;

const prefixOf = (userId) => `${ROOT}${VERSION}:${userId}:`;
const checkpointKey = ({ prefix }) => `${prefix}checkpoint`;
const rowKey = ({ prefix }, query) => prefix + query.queryHash;

function rowOf(cache, query) {
  const { data, dataUpdatedAt: updatedAt } = query.state;
  const known = cache.rows.get(query);
  if (known?.data === data) return known;
  const { priority } = query.meta;
  const stamp = newId();
  const serialized = serializeRow({ queryKey: query.queryKey, priority, stamp, updatedAt, data });
  const row = { key: rowKey(cache, query), query, data, priority, stamp, updatedAt, bytes: Infinity };
  cache.rows.set(query, Object.assign(row, serialized));
  return row;
}

async function writeRow(cache, row) {
  if (cache.stored.get(row.key)?.stamp === row.stamp) return;
  try {
    await storage.setItem(row.key, row.text);
    cache.stored.set(row.key, row);
  } catch {
    // Storage is full. The checkpoint leaves this row out, and the next save tries again.
  }
}

async function removeRows(cache, keys) {
  await removeKeys(keys);
  keys.forEach((key) => cache.stored.delete(key));
}

const isKept = (query) => query.meta?.priority && query.state.data != null && !isWithdrawn(query.state);

async function save(cache) {
  const { cursor } = cache;
  const queries = queryCache.getAll().filter(isKept);
  const rows = chooseRows(queries.map((query) => rowOf(cache, query)));
  const freshRows = rows.filter((row) => !isOutdated(row.query));
  const wanted = new Set(rows.map((row) => row.key));
  await removeRows(
    cache,
    [...cache.stored.keys()].filter((key) => !wanted.has(key)),
  );
  for (const row of rows) await writeRow(cache, row);
  const fresh = freshRows.map((row) => row.stamp);
  await writeJson(checkpointKey(cache), { cursor, fresh, updatedAt: useConnection.getState().updatedAt });
}

export function saveCache() {
  clearTimeout(timer);
  timer = null;
  const cache = open;
  // A save that fails leaves the last checkpoint standing, from which events are replayed.
  return inTurn(() => cache && cache === open && save(cache)).catch(() => {});
}

function saveSoon() {
  if (open) timer ??= setTimeout(saveCache, SAVE_DELAY_MS);
}

export const followCache = () =>
  queryCache.subscribe(({ type, query }) => {
    if ((type === 'updated' || type === 'removed') && query.meta?.priority) saveSoon();
  });

/** The `seq` of the last event that the cache reflects, or null when there is none. */
export const getCursor = () => open?.cursor ?? null;

export function setCursor(cursor) {
  open.cursor = cursor;
  saveSoon();
}

function restoreRow(cache, key, text, fresh) {
  const { queryKey, priority, stamp, updatedAt, data } = JSON.parse(text);
  const query = queryCache.build(queryClient, { queryKey, ...keptOffline(priority) });
  queryClient.setQueryData(queryKey, data, { updatedAt });
  if (!fresh.includes(stamp)) markOutdated(query);
  const row = { key, query, data: query.state.data, priority, stamp, updatedAt, text };
  cache.rows.set(query, row);
  cache.stored.set(key, row);
}

async function restore(cache) {
  const texts = new Map(await entriesUnder(cache.prefix));
  const { cursor = null, fresh = [], updatedAt = null } = JSON.parse(texts.get(checkpointKey(cache)) ?? '{}');
  texts.delete(checkpointKey(cache));
  texts.forEach((text, key) => restoreRow(cache, key, text, fresh));
  cache.cursor = cursor;
  useConnection.setState({ updatedAt });
}

/** Loads the user's queries, and removes those of other users and other versions. */
export function openCache(userId) {
  return inTurn(async () => {
    const cache = { prefix: prefixOf(userId), cursor: null, rows: new WeakMap(), stored: new Map() };
    await removeKeys((await keysUnder(ROOT)).filter((key) => !key.startsWith(cache.prefix)));
    // A damaged cache must not keep the app from starting.
    await restore(cache).catch(() => removeUnder(ROOT));
    open = cache;
  });
}

export function wipeCache() {
  open = null;
  queryClient.removeQueries({ predicate: (query) => !query.meta?.isPublic });
  queryClient.getMutationCache().clear();
  useConnection.setState({ updatedAt: null });
  return inTurn(() => removeUnder(ROOT));
}

async function evictRow() {
  const [row] = [...(open?.stored.values() ?? [])].sort((a, b) => a.priority - b.priority);
  if (row) await removeRows(open, [row.key]);
  return Boolean(row);
}

async function setMakingRoom(key, text) {
  try {
    await storage.setItem(key, text);
  } catch (error) {
    if (!(await evictRow())) throw error;
    await setMakingRoom(key, text);
  }
}

/** Storage for what the user made, which can't be fetched again: when it is full, the cache gives way. */
export const storageWithRoom = {
  entriesUnder,
  getItem: (key) => storage.getItem(key),
  removeItem: (key) => storage.removeItem(key),
  setItem: (key, text) => storage.setItem(key, text).catch(() => inTurn(() => setMakingRoom(key, text))),
};
