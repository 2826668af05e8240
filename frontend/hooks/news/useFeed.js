import { LIMITS } from '@ras/rules/limits';
import { inFeedOrder, isPinned, placeOf } from '@ras/rules/news';
import { searchableText, searchFor } from '@ras/rules/news-search';
import { memoize } from '@ras/rules/support/memoize';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useDebounced } from '@/hooks/useDebounced';
import { listItems } from '@/services/cache';
import { foundPostsQuery, olderPostsQuery, recentPostsQuery } from '@/services/news';

const textOf = memoize(searchableText, new WeakMap());
const pagesOf = (...queries) => queries.flatMap((query) => query.data?.pages ?? []);

/** An old post that has lost its pin waits unseen until the pages before it have loaded. */
function withoutGaps(pages, now) {
  const last = pages.at(-1);
  const oldest = last?.next && last.items.length > 0 ? placeOf(last.items.at(-1)) : '';
  return listItems({ pages }).filter((post) => placeOf(post) >= oldest || isPinned(post, now));
}

const pagingOf = (query) => ({
  hasNextPage: query.hasNextPage,
  fetchNextPage: query.fetchNextPage,
  isFetchingNextPage: query.isFetchingNextPage,
  isFetchNextPageError: query.isFetchNextPageError,
  error: query.error,
});

/**
 * The posts to show for a search and a chip, and the `query` that pages them. What the phone holds is
 * filtered at once, and the server then adds older matches.
 */
export function useFeed({ search, chip, unread, now }) {
  const words = search.trim().slice(0, LIMITS.postTitle);
  const kind = ['all', 'unread'].includes(chip) ? undefined : chip;
  const isFiltered = words !== '' || chip !== 'all';
  const q = useDebounced(words);

  const recent = useInfiniteQuery(recentPostsQuery);
  const cursor = recent.data?.pages.at(-1).next;
  const older = useInfiniteQuery(olderPostsQuery(cursor));
  const asksServer = isFiltered && Boolean(cursor);
  const found = useInfiniteQuery({
    ...foundPostsQuery({ q: q || undefined, kind, unread: chip === 'unread' || undefined }),
    enabled: asksServer && q === words,
  });

  const matchesWords = searchFor(words);
  const matches = (post) =>
    (!kind || post.kind === kind) &&
    (chip !== 'unread' || unread.isUnread(post)) &&
    (!words || matchesWords(textOf(post)));
  const posts = isFiltered
    ? listItems({ pages: pagesOf(recent, found) }).filter(matches)
    : withoutGaps(pagesOf(recent, older), now);

  let paging = pagingOf(recent);
  if (isFiltered) paging = asksServer ? pagingOf(found) : { error: recent.error };
  else if (cursor && !recent.hasNextPage) {
    // The first older page is a "next page" to the reader.
    const first = {
      hasNextPage: true,
      isFetchingNextPage: older.isFetching,
      isFetchNextPageError: older.isError,
    };
    paging = { ...pagingOf(older), ...(!older.data && first) };
  }

  return {
    posts: inFeedOrder(posts, now),
    isFiltered,
    isPartial: asksServer && found.isError,
    query: {
      ...paging,
      data: asksServer && found.isPending ? undefined : recent.data,
      refetch: () => Promise.all([recent.refetch(), unread.refetch(), asksServer && found.refetch()]),
    },
  };
}
