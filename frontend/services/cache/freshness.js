import { matchQuery } from '@tanstack/react-query';
import { isTemporary } from '../delivery/request-error';
import { queryClient } from './client';

const COALESCE_MS = 150;
const queryCache = queryClient.getQueryCache();

// React Query calls a query fresh after any success: a local edit, one more page, or a fetch that began
// before the change. These two sets remember what such a success has not mended.
const outdated = new WeakSet();
const changedMidFetch = new WeakSet();
const refetchListeners = new Set();
let timer = null;

export const isOutdated = (query) => outdated.has(query);

const isWorthRetrying = (query) => query.state.status === 'error' && isTemporary(query.state.error);

export const hasFailedQueries = () => queryCache.getAll().some(isWorthRetrying);

/** Refetches what is on screen and is outdated or has failed. */
export function refetchOutdated() {
  const predicate = (query) => isOutdated(query) || isWorthRetrying(query);
  return queryClient.refetchQueries({ type: 'active', predicate }, { cancelRefetch: false });
}

export function onRefetch(listener) {
  refetchListeners.add(listener);
  return () => refetchListeners.delete(listener);
}

function refetchSoon() {
  timer ??= setTimeout(() => {
    timer = null;
    refetchListeners.forEach((listener) => listener());
  }, COALESCE_MS);
}

const isFetching = (query) => query.state.fetchStatus !== 'idle';

export function markOutdated(query) {
  outdated.add(query);
  if (isFetching(query)) changedMidFetch.add(query);
  query.invalidate();
}

/** Says that the server's copy of every query below `queryKey` has changed. A burst costs one refetch. */
export function refresh(queryKey, predicate) {
  queryCache.findAll({ queryKey, predicate }).forEach(markOutdated);
  refetchSoon();
}

/** Edits the data of every query below `queryKey` that has some, with no request. */
export function updateCached(queryKey, update) {
  for (const query of queryCache.findAll({ queryKey })) {
    if (query.state.data !== undefined) queryClient.setQueryData(query.queryKey, update);
    else if (isFetching(query)) markOutdated(query);
  }
}

/** Stores data that came by another route as the result of the query with these options. */
export function putCached(options, data) {
  queryCache.build(queryClient, options);
  queryClient.setQueryData(options.queryKey, data);
}

/** Calls `listener()` whenever a query below `queryKey` gets data. Gives the function that stops it. */
export const onCached = (queryKey, listener) =>
  queryCache.subscribe(({ action, query }) => {
    if (action?.type === 'success' && matchQuery({ queryKey }, query)) listener();
  });

export const isBelow = (queryKey) => (query) => matchQuery({ queryKey }, query);

function afterSuccess(query, { manual }) {
  if (manual && isFetching(query)) return markOutdated(query);
  const isWholeFetch = !manual && !query.state.fetchMeta?.fetchMore;
  if (isWholeFetch && !changedMidFetch.has(query)) outdated.delete(query);
  if (!isOutdated(query)) return;
  query.invalidate();
  if (!manual) refetchSoon();
}

export const followFreshness = () =>
  queryCache.subscribe(({ type, query, action }) => {
    if (type !== 'updated') return;
    if (action.type === 'invalidate') outdated.add(query);
    if (action.type === 'fetch') changedMidFetch.delete(query);
    if (action.type === 'success') afterSuccess(query, action);
  });
