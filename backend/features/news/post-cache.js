import { newestFirst, reachesApartment } from '@ras/rules/news';
import { isManager, isStaff } from '@ras/rules/roles';
import { memoize } from '@ras/rules/support/memoize';
import { prepared } from '../../platform/database/queries.js';
import { postFromRow } from './store.js';

export const POST_EVENTS = {
  planned: 'news.planned',
  published: 'news.published',
  changed: 'news.changed',
  renewed: 'news.renewed',
  withdrawn: 'news.withdrawn',
};

const selectChanged = prepared((db, { after }) =>
  db.selectFrom('posts').selectAll().where('stamp', '>', after).orderBy('stamp'),
);

function arrange(byId, stamp) {
  const all = [...byId.values()];
  const published = all.filter((post) => post.state === 'published').sort(newestFirst);
  return {
    stamp,
    byId,
    published,
    everPinned: published.filter((post) => post.pinHistory.length > 0),
    scheduled: all.filter((post) => post.state === 'scheduled'),
  };
}

/**
 * Gives a getter for every post that is not withdrawn, held in memory. After a change only the changed rows
 * are read, so the other posts stay the same objects and keep whatever was worked out for them.
 */
export function createPostCache({ db, feed }) {
  let latest = arrange(new Map(), 0);
  return feed.cached(Object.values(POST_EVENTS), async () => {
    const base = latest;
    const rows = await selectChanged(db, { after: base.stamp });
    const byId = new Map(base.byId);
    for (const row of rows) {
      if (row.state === 'withdrawn') byId.delete(row.id);
      else byId.set(row.id, postFromRow(row));
    }
    latest = arrange(byId, rows.at(-1)?.stamp ?? base.stamp);
    return latest;
  });
}

export function isAddressed(viewer, post) {
  if (isStaff(viewer.role)) return true;
  for (const apartment of viewer.links.values()) if (reachesApartment(post, apartment)) return true;
  return false;
}

export const isInFeedOf = (viewer, post) => post?.state === 'published' && isAddressed(viewer, post);

export const mayOpen = (viewer, post) =>
  isInFeedOf(viewer, post) || (post?.state === 'scheduled' && isManager(viewer.role));

// A broadcast asks this of every viewer.
const firstDayOf = memoize((viewer) => Date.parse(viewer.firstLinkedAt ?? viewer.createdAt), new WeakMap());

/**
 * The time from which posts are new to a viewer. Staff who have no apartment count from their first day.
 * A link that was made while the clock ran ahead hides nothing.
 */
export function joinedAt(viewer) {
  const joined = firstDayOf(viewer);
  return joined > Date.now() ? 0 : joined;
}
