import { isCurrentToken } from '@/stores/session';
import { queryClient } from '../cache';
import { refetchOutdated } from '../cache/freshness';
import { meQuery } from '../me';

/** Brings the cache up to date: what is on screen first, then what each feature keeps for offline use. */
export function createRefetcher({ token }, features) {
  let running = null;
  let wantedAgain = false;

  async function prefetch() {
    const me = await queryClient.fetchQuery(meQuery);
    if (!isCurrentToken(token)) return;
    await Promise.allSettled(features.map(async (feature) => feature.prefetch?.({ me })));
  }

  async function prefetchUntilSettled() {
    while (wantedAgain && isCurrentToken(token)) {
      wantedAgain = false;
      // Whatever failed is still stale, and the next run picks it up.
      await prefetch().catch(() => {});
    }
    running = null;
  }

  return async function refetch() {
    await refetchOutdated();
    if (!isCurrentToken(token)) return;
    wantedAgain = true;
    running ??= prefetchUntilSettled();
    await running;
  };
}
