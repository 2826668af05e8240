import { inFeedOrder, isPinned } from '@ras/rules/news';
import { InfiniteQueryObserver } from '@tanstack/react-query';
import {
  changeItems,
  keptOffline,
  listItems,
  pagedList,
  PRIORITY,
  queryClient,
  refresh,
  updateCached,
} from '../cache';
import { serverNow } from '../clock';
import { getJson } from '../http';
import { prefetchPhotos } from '../photos';

const POSTS_KEPT = 200;
const IMAGES_KEPT = 20;
// Even at the longest, this many posts fit one row of the phone's storage.
const RECENT_PAGE = 50;
const LISTS = ['news', 'list'];

const isEnough = (pages) => listItems({ pages }).filter((post) => !post.pinned).length >= POSTS_KEPT;

/** The part of the feed that is kept on the phone: every pinned post and the newest of the rest. */
export const recentPostsQuery = {
  ...pagedList([...LISTS, 'recent'], '/news', { limit: RECENT_PAGE }),
  ...keptOffline(PRIORITY.high),
  getNextPageParam: (page, pages) => (isEnough(pages) ? null : page.next),
};

/** Goes on where the kept part ends, once the reader scrolls that far. */
export const olderPostsQuery = (cursor) => ({
  ...pagedList([...LISTS, 'older', cursor], '/news', { limit: 100 }),
  initialPageParam: cursor,
  enabled: (query) => query.state.data !== undefined,
  staleTime: Infinity,
});

export const foundPostsQuery = (filter) =>
  pagedList([...LISTS, 'found', filter], '/news', { ...filter, limit: 50 });

export const postQuery = (id) => ({
  queryKey: ['news', 'post', id],
  queryFn: () => getJson(`/news/${encodeURIComponent(id)}`),
});

export const STAFF_VIEWS = ['news', 'staff'];
export const refreshStaffViews = () => refresh(STAFF_VIEWS);

export const listedPosts = () =>
  queryClient.getQueriesData({ queryKey: LISTS }).flatMap(([, data]) => listItems(data));

const recentPosts = () => listItems(queryClient.getQueryData(recentPostsQuery.queryKey));

export function keepPost(post) {
  updateCached(
    LISTS,
    changeItems((items) => items.map((item) => (item.id === post.id ? post : item))),
  );
  updateCached(postQuery(post.id).queryKey, post);
  if (recentPosts().some(({ id }) => id === post.id)) return;
  updateCached(
    recentPostsQuery.queryKey,
    changeItems((items, page) => (page === 0 ? [post, ...items] : items)),
  );
  // New posts pile up on the first page. Fetching afresh now and then lets the oldest go.
  const firstPage = queryClient.getQueryData(recentPostsQuery.queryKey)?.pages[0];
  if (firstPage?.items.length > RECENT_PAGE * 1.4) refresh(recentPostsQuery.queryKey);
}

export function forgetPost(id) {
  updateCached(
    LISTS,
    changeItems((items) => items.filter((post) => post.id !== id)),
  );
  queryClient.resetQueries({ queryKey: postQuery(id).queryKey });
}

export async function prefetchPosts() {
  await queryClient.prefetchInfiniteQuery(recentPostsQuery);
  const recent = new InfiniteQueryObserver(queryClient, recentPostsQuery);
  let result = recent.getCurrentResult();
  while (result.hasNextPage) {
    result = await recent.fetchNextPage({ cancelRefetch: false });
    if (result.isError) break;
  }

  const now = serverNow();
  const posts = inFeedOrder(recentPosts(), now);
  const pinnedCount = posts.filter((post) => isPinned(post, now)).length;
  await prefetchPhotos(posts.slice(0, pinnedCount + IMAGES_KEPT).map((post) => post.imageKey));
}
