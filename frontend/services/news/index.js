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
import { reportCrash } from '../device/crash-reports';
import { removeDocument } from '../device/documents-kept';
import { getJson } from '../http';
import { prefetchPhotos } from '../photos';
import { newsKeys } from './keys';

const POSTS_KEPT = 200;
const IMAGES_KEPT = 20;
// Even at the longest, this many posts fit one row of the phone's storage.
const RECENT_PAGE = 50;

const isEnough = (pages) => listItems({ pages }).filter((post) => !post.pinned).length >= POSTS_KEPT;

/** The part of the feed that is kept on the phone: every pinned post and the newest of the rest. */
export const recentPostsQuery = {
  ...pagedList(newsKeys.recent, '/news', { limit: RECENT_PAGE }),
  ...keptOffline(PRIORITY.high),
  getNextPageParam: (page, pages) => (isEnough(pages) ? null : page.next),
};

/** Goes on where the kept part ends, once the reader scrolls that far. */
export const olderPostsQuery = (cursor) => ({
  ...pagedList(newsKeys.older(cursor), '/news', { limit: 100 }),
  initialPageParam: cursor,
  enabled: (query) => query.state.data !== undefined,
  staleTime: Infinity,
});

export const foundPostsQuery = (filter) =>
  pagedList(newsKeys.found(filter), '/news', { ...filter, limit: 50 });

export const postQuery = (id) => ({
  queryKey: newsKeys.post(id),
  queryFn: () => getJson(`/news/${encodeURIComponent(id)}`),
});

export const refreshStaffViews = () => refresh(newsKeys.staff);

export const listedPosts = () =>
  queryClient.getQueriesData({ queryKey: newsKeys.lists }).flatMap(([, data]) => listItems(data));

const recentPosts = () => listItems(queryClient.getQueryData(recentPostsQuery.queryKey));

/** Removes the kept copies of a post's documents, but for those that it still has. */
function dropDocuments(id, left = []) {
  const known = listedPosts().find((post) => post.id === id) ?? queryClient.getQueryData(newsKeys.post(id));
  for (const { key } of known?.files ?? []) {
    if (!left.some((file) => file.key === key)) removeDocument(key).catch(reportCrash);
  }
}

export function keepPost(post) {
  dropDocuments(post.id, post.files);
  updateCached(
    newsKeys.lists,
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
  dropDocuments(id);
  updateCached(
    newsKeys.lists,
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
