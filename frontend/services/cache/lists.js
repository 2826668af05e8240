import { distinctBy } from '@ras/rules/lists';
import { getJson } from '../http';

/** Options of an infinite query over a route that answers `{ items, next }`. */
export const pagedList = (queryKey, url, params) => ({
  queryKey,
  queryFn: ({ pageParam }) => getJson(url, { ...params, cursor: pageParam ?? undefined }),
  initialPageParam: null,
  getNextPageParam: (page) => page.next,
});

/** The items of all pages, each id once. */
export function listItems(data) {
  const items = (data?.pages ?? []).flatMap((page) => page.items);
  return distinctBy(items, (item) => item.id ?? item);
}

/** Makes an update for `updateCached` that passes each page's items through `change(items, pageIndex)`. */
export const changeItems = (change) => (data) => ({
  ...data,
  pages: data.pages.map((page, index) => ({ ...page, items: change(page.items, index) })),
});
