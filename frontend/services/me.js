import { isBelow, keptOffline, PRIORITY, queryClient, refresh } from './cache';
import { getJson } from './http';

export const meQuery = {
  queryKey: ['me'],
  queryFn: () => getJson('/me'),
  ...keptOffline(PRIORITY.essential),
};

export const isMeQuery = isBelow(meQuery.queryKey);
export const refreshMe = () => refresh(meQuery.queryKey);

// It is nobody's own, so it outlives a sign-out.
export const settingsQuery = {
  queryKey: ['settings'],
  queryFn: () => getJson('/settings'),
  meta: { isPublic: true },
};

export const getMe = () => queryClient.getQueryData(meQuery.queryKey);

/** Calls `listener(me, previous)` whenever the cached `/me` changes. */
export function onMeChange(listener) {
  let known = getMe();
  return queryClient.getQueryCache().subscribe(({ query }) => {
    if (!isMeQuery(query)) return;
    const previous = known;
    known = getMe();
    if (known && known !== previous) listener(known, previous);
  });
}
