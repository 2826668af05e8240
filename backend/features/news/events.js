import { isStaff } from '@ras/rules/roles';
import { POST_EVENTS, isAddressed, isInFeedOf, joinedAt } from './post-cache.js';
import { presentPost } from './present.js';

/** All residents but the writer are handed the same object, so a broadcast is serialised once. */
export function postPresenters(allPosts) {
  // When a post's audience grows, it is news to those outside `earlier`, and a change to those inside.
  const presenter =
    ({ isNews }) =>
    async ({ id, writerId, earlier }) => {
      const post = (await allPosts()).byId.get(id);
      if (!post) return null;
      const [toResidents, toStaff] = [presentPost(post, false), presentPost(post, true)];
      return (viewer) => {
        if (!isInFeedOf(viewer, post) || (earlier && isAddressed(viewer, earlier) === isNews)) return null;
        // A catch-up may go back to before a person's link, and what came then is not news to them.
        if (isNews && post.edition < joinedAt(viewer)) return null;
        const data = isStaff(viewer.role) ? toStaff : toResidents;
        return viewer.id === writerId ? { ...data, read: true } : data;
      };
    };

  return {
    [POST_EVENTS.published]: presenter({ isNews: true }),
    [POST_EVENTS.renewed]: presenter({ isNews: true }),
    [POST_EVENTS.changed]: presenter({ isNews: false }),
    // Also tells those who were taken off a post.
    [POST_EVENTS.withdrawn]: async ({ id, ...audience }) => {
      const post = (await allPosts()).byId.get(id);
      const data = { id };
      return (viewer) => (isAddressed(viewer, audience) && !isInFeedOf(viewer, post) ? data : null);
    },
  };
}
