import { LRUCache } from 'lru-cache';

const MOST_USERS = 10_000;

/** Gives a getter for `load(userId)`, kept until an event passes `changesIt` and names that `userId`. */
export function cachedByUser(feed, changesIt, load) {
  const kept = new LRUCache({ max: MOST_USERS, memoMethod: (userId) => load(userId) });
  feed.listen((events) => events.filter(changesIt).forEach(({ data }) => kept.delete(data.userId)));
  return (userId) =>
    kept.memo(userId).catch((error) => {
      kept.delete(userId);
      throw error;
    });
}
