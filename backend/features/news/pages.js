import { isPinned, placeOf } from '@ras/rules/news';
import { searchFor, searchableText } from '@ras/rules/news-search';
import { isStaff } from '@ras/rules/roles';
import { memoize } from '@ras/rules/support/memoize';
import { serializerOf } from '../../platform/http/answers.js';
import { pageOf, readCursor } from '../../platform/paging.js';
import { isAddressed } from './post-cache.js';
import { timelessAnswer, timelessFields } from './present.js';

const CURSOR = ['integer', 'integer', 'integer', 'string'];
const BEFORE_ALL = '9';

const perPost = (derive) => memoize(derive, new WeakMap());
const searchable = perPost(searchableText);
const serialise = serializerOf(timelessAnswer);
const openJsonFor = (toStaff) =>
  perPost((post) => Buffer.from(serialise(timelessFields(post, toStaff)).slice(0, -1)));
const [residentJson, staffJson] = [false, true].map(openJsonFor);
const ENDINGS = [false, true].map((pinned) =>
  [false, true].map((read) => Buffer.from(`,"pinned":${pinned},"read":${read}}`)),
);
const START = Buffer.from('{"items":[');
const COMMA = Buffer.from(',');

function wasPinned(post, stamp, time) {
  const pin = post.pinHistory.findLast((change) => change.stamp <= stamp);
  return pin !== undefined && isPinned(pin, time);
}

/**
 * A cursor remembers when its first page was read, and later pages group posts as they were pinned then.
 * So a pin or an unpin between two pages can't move a post across the cursor.
 */
function feedPage(posts, wanted, { limit, cursor }, now) {
  const [stamp, time, inPinned, before] = readCursor(cursor, CURSOR) ?? [posts.stamp, now, 1, BEFORE_ALL];
  const rows = inPinned
    ? posts.everPinned.filter(
        (post) => wasPinned(post, stamp, time) && placeOf(post) < before && wanted(post),
      )
    : [];
  for (const post of posts.published) {
    if (rows.length > limit) break;
    if ((inPinned || placeOf(post) < before) && !wasPinned(post, stamp, time) && wanted(post))
      rows.push(post);
  }
  return pageOf(rows, limit, (post) => [stamp, time, Number(wasPinned(post, stamp, time)), placeOf(post)]);
}

/** One page of a viewer's feed as JSON, put together from each post's ready bytes. */
export function feedJson(posts, viewer, isRead, query) {
  const now = Date.now();
  const matches = query.q ? searchFor(query.q) : null;
  const wanted = (post) =>
    isAddressed(viewer, post) &&
    (!query.kind || post.kind === query.kind) &&
    (!query.unread || !isRead(post)) &&
    (!matches || matches(searchable(post)));
  const { items, next } = feedPage(posts, wanted, query, now);

  const openJson = isStaff(viewer.role) ? staffJson : residentJson;
  const parts = [START];
  for (const post of items) {
    if (parts.length > 1) parts.push(COMMA);
    parts.push(openJson(post), ENDINGS[Number(isPinned(post, now))][Number(isRead(post))]);
  }
  parts.push(Buffer.from(`],"next":${JSON.stringify(next)}}`));
  return Buffer.concat(parts);
}

/** The manager's list: what is still to come, the soonest first, then what is out, the newest first. */
export function managedPage(posts, { limit, cursor }) {
  const [before] = readCursor(cursor, ['string']) ?? [BEFORE_ALL];
  const older = posts.published.filter((post) => placeOf(post) < before);
  const { items, next } = pageOf(older, limit, (post) => [placeOf(post)]);
  const scheduled = cursor ? [] : posts.scheduled.toSorted((a, b) => a.publishAt.localeCompare(b.publishAt));
  return { items: [...scheduled, ...items], next };
}
