import { isPinned, searchFor, searchableText } from '@ras/rules/news';
import { memoize } from '@ras/rules/support/memoize';
import { pageOf, readCursor } from '../../platform/paging.js';
import { isAddressed } from './board.js';
import { timelessFields } from './store.js';

const CURSOR = ['integer', 'integer', 'integer', 'string'];
const BEFORE_ALL = '9';

const perPost = (derive) => memoize(derive, new WeakMap());
const searchable = perPost(searchableText);
const openJson = perPost((post) => Buffer.from(JSON.stringify(timelessFields(post)).slice(0, -1)));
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
function feedPage(board, wanted, { limit, cursor }, now) {
  const [stamp, time, inPinned, before] = readCursor(cursor, CURSOR) ?? [board.stamp, now, 1, BEFORE_ALL];
  const rows = inPinned
    ? board.everPinned.filter(
        (post) => wasPinned(post, stamp, time) && post.publishedAt < before && wanted(post),
      )
    : [];
  for (const post of board.published) {
    if (rows.length > limit) break;
    if ((inPinned || post.publishedAt < before) && !wasPinned(post, stamp, time) && wanted(post))
      rows.push(post);
  }
  return pageOf(rows, limit, (post) => [stamp, time, Number(wasPinned(post, stamp, time)), post.publishedAt]);
}

/** One page of a viewer's feed as JSON, put together from each post's ready bytes. */
export function feedJson(board, viewer, isRead, query) {
  const now = Date.now();
  const matches = query.q ? searchFor(query.q) : null;
  const wanted = (post) =>
    isAddressed(viewer, post) &&
    (!query.kind || post.kind === query.kind) &&
    (!query.unread || !isRead(post)) &&
    (!matches || matches(searchable(post)));
  const { items, next } = feedPage(board, wanted, query, now);

  const parts = [START];
  for (const post of items) {
    if (parts.length > 1) parts.push(COMMA);
    parts.push(openJson(post), ENDINGS[Number(isPinned(post, now))][Number(isRead(post))]);
  }
  parts.push(Buffer.from(`],"next":${JSON.stringify(next)}}`));
  return Buffer.concat(parts);
}

/** The manager's list: what is still to come, the soonest first, then what is out, the newest first. */
export function managedPage(board, { limit, cursor }) {
  const [before] = readCursor(cursor, ['string']) ?? [BEFORE_ALL];
  const older = board.published.filter((post) => post.publishedAt < before);
  const { items, next } = pageOf(older, limit, (post) => [post.publishedAt]);
  const scheduled = cursor ? [] : board.scheduled.toSorted((a, b) => a.publishAt.localeCompare(b.publishAt));
  return { items: [...scheduled, ...items], next };
}
