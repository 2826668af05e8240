import { DAY_MS, MINUTE_MS } from './durations.js';
import { foldText } from './text.js';

export const POST_KINDS = ['notice', 'outage', 'meeting'];
export const OUTAGE_SERVICES = ['hot_water', 'cold_water', 'electricity', 'heating', 'gas', 'lift'];
export const TEXT_DELAY_MS = 15 * MINUTE_MS;

const OUTAGE_NEAR_MS = 2 * DAY_MS;

export const isPinned = ({ pinned, pinnedUntil }, now) =>
  pinned && (!pinnedUntil || now < Date.parse(pinnedUntil));

// The server never gives two posts the same `publishedAt`.
export const newestFirst = (a, b) => (a.publishedAt < b.publishedAt ? 1 : -1);

export function inFeedOrder(posts, now) {
  const sorted = [...posts].sort(newestFirst);
  return [...sorted.filter((post) => isPinned(post, now)), ...sorted.filter((post) => !isPinned(post, now))];
}

/** A post with no `entrances` is for the whole building. */
export const reachesEntrance = ({ entrances }, entrance) => !entrances || entrances.includes(entrance);

export const searchableText = ({ title, body, updates }) =>
  foldText([title, body, ...updates.map((update) => update.text)].join(' '));

/** Gives a test of `searchableText`: it must hold every word of the query, in any order. */
export function searchFor(query) {
  const words = foldText(query).split(' ');
  return (text) => words.every((word) => text.includes(word));
}

/** One of planned, near, running, ended and restored; null for a post of another kind. */
export function outageState({ kind, startsAt, endsAt, restoredAt }, now) {
  if (kind !== 'outage') return null;
  if (restoredAt) return 'restored';
  if (now >= Date.parse(endsAt)) return 'ended';
  const wait = Date.parse(startsAt) - now;
  if (wait <= 0) return 'running';
  return wait <= OUTAGE_NEAR_MS ? 'near' : 'planned';
}

export const isOutageOver = (post, now) => ['ended', 'restored'].includes(outageState(post, now));

/** The outages that stand on Home for an apartment, the earliest start first. */
export const currentOutages = (posts, entrance, now) =>
  posts
    .filter((post) => ['running', 'near'].includes(outageState(post, now)) && reachesEntrance(post, entrance))
    .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
