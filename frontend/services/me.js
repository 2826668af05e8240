import { keptOffline, PRIORITY, queryClient } from './cache';
import { getJson } from './http';

export const meQuery = {
  queryKey: ['me'],
  queryFn: () => getJson('/me'),
  ...keptOffline(PRIORITY.essential),
};

export const settingsQuery = { queryKey: ['settings'], queryFn: () => getJson('/settings') };

export const getMe = () => queryClient.getQueryData(meQuery.queryKey);

/** Calls `listener(me, previous)` whenever the cached `/me` changes. */
export function onMeChange(listener) {
  let known = getMe();
  return queryClient.getQueryCache().subscribe(({ query }) => {
    if (query.queryKey[0] !== 'me') return;
    const previous = known;
    known = getMe();
    if (known && known !== previous) listener(known, previous);
  });
}
