import { isBelow, keptOffline, PRIORITY, queryClient, refresh } from './cache';
import { getJson } from './http';
import { ME_KEY, SETTINGS_KEY } from './keys';

export const meQuery = {
  queryKey: ME_KEY,
  queryFn: () => getJson('/me'),
  ...keptOffline(PRIORITY.essential),
};

export const isMeQuery = isBelow(meQuery.queryKey);
export const refreshMe = () => refresh(meQuery.queryKey);

// It is nobody's own, so it outlives a sign-out.
export const settingsQuery = {
  queryKey: SETTINGS_KEY,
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
