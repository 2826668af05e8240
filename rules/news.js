import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations.js';

export const POST_KINDS = ['notice', 'outage', 'meeting'];
export const OUTAGE_SERVICES = ['hot_water', 'cold_water', 'electricity', 'heating', 'gas', 'lift'];
export const TEXT_DELAY_MS = 15 * MINUTE_MS;

const OUTAGE_NEAR_MS = 2 * DAY_MS;
const RESTORED_SHOWN_MS = HOUR_MS;
const MEETING_MS = 3 * HOUR_MS;

export const isPinned = ({ pinned, pinnedUntil }, now) =>
  pinned && (!pinnedUntil || now < Date.parse(pinnedUntil));

/** A post's place in time, which no other post shares. */
export const placeOf = (post) => post.orderedAt ?? post.publishedAt;

export const newestFirst = (a, b) => (placeOf(a) < placeOf(b) ? 1 : -1);

export function inFeedOrder(posts, now) {
  const sorted = [...posts].sort(newestFirst);
  return [...sorted.filter((post) => isPinned(post, now)), ...sorted.filter((post) => !isPinned(post, now))];
}

/** A post that names neither entrances nor apartments is for the whole building. */
export const reachesApartment = ({ entrances, apartmentIds }, { id, entrance }) =>
  (!entrances && !apartmentIds) || Boolean(entrances?.includes(entrance) || apartmentIds?.includes(id));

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

/** When an outage or a meeting is over, or null. A meeting names no end, and is given three hours. */
export function eventEnd({ kind, startsAt, endsAt, restoredAt }) {
  if (kind === 'outage') return restoredAt ?? endsAt;
  return kind === 'meeting' && startsAt ? new Date(Date.parse(startsAt) + MEETING_MS).toISOString() : null;
}

export const isEventAhead = (post, now) => !post.restoredAt && Date.parse(eventEnd(post)) > now;

/** An edit that gives a restored outage a new end, or a start after its restoration, announces it anew. */
export function restorationAfterEdit(before, { kind, startsAt, endsAt }) {
  const isMoved = endsAt !== before.endsAt || (startsAt !== before.startsAt && startsAt > before.restoredAt);
  return kind === 'outage' && !isMoved ? (before.restoredAt ?? null) : null;
}

/** An outage's updates, less every end and restoration that no longer holds. Their notes stay. */
export function standingUpdates({ updates, endsAt, restoredAt }) {
  const lastEnd = updates.findLast((update) => update.endsAt);
  const lastRestoration = updates.findLast((update) => update.restored);
  return updates
    .map((update) => ({
      ...update,
      endsAt: update === lastEnd && update.endsAt === endsAt && !restoredAt ? endsAt : null,
      restored: update === lastRestoration && Boolean(restoredAt),
    }))
    .filter((update) => update.text || update.endsAt || update.restored);
}

/** The note of an outage's latest update, unless the post was edited after it. */
export function latestNote({ updates, editedAt }) {
  const update = updates.at(-1);
  return update && !(editedAt >= update.at) ? update.text : '';
}

function isOnHome(post, now) {
  const state = outageState(post, now);
  if (state === 'restored') return Math.abs(now - Date.parse(post.restoredAt)) < RESTORED_SHOWN_MS;
  return state === 'running' || state === 'near';
}

// A resident is not told which apartments were chosen, and is sent such a post only if theirs is one.
const concerns = (post, apartments) =>
  (post.isForChosen && !post.apartmentIds) || apartments.some((one) => reachesApartment(post, one));

/** The outages that stand on Home for a person's apartments: the earliest start first, and restored ones last. */
export const currentOutages = (posts, apartments, now) =>
  posts
    .filter((post) => isOnHome(post, now) && concerns(post, apartments))
    .sort((a, b) => !b.restoredAt - !a.restoredAt || Date.parse(a.startsAt) - Date.parse(b.startsAt));

export const wantsTexts = (post, now) => post.urgent && post.textUnread && !isOutageOver(post, now);

/** Whether saving a post leads to texts. `isAnnounced` says that someone is notified of it. */
export const startsTexts = (before, post, isAnnounced, now) =>
  wantsTexts(post, now) && (isAnnounced || !wantsTexts(before, now));
