import { instant } from '../../platform/time.js';
import { POST_EVENTS, isAddressed, isInFeedOf, joinedAt } from './board.js';
import { presentPost } from './store.js';

/** Everyone but the writer is handed the same object, so a broadcast is serialised once. */
export function postPresenters(board) {
  const presenter =
    ({ isNews }) =>
    async ({ id, writerId }) => {
      const post = (await board()).byId.get(id);
      if (!post) return null;
      const data = presentPost(post);
      const announcedAt = instant(post.edition);
      return (viewer) => {
        // A catch-up may go back to before a person's link, and what came then is not news to them.
        if (!isInFeedOf(viewer, post) || (isNews && announcedAt < joinedAt(viewer))) return null;
        return viewer.id === writerId ? { ...data, read: true } : data;
      };
    };

  return {
    [POST_EVENTS.published]: presenter({ isNews: true }),
    [POST_EVENTS.renewed]: presenter({ isNews: true }),
    [POST_EVENTS.changed]: presenter({ isNews: false }),
    // Also tells those whose entrance was taken off a post.
    [POST_EVENTS.withdrawn]: async ({ id, entrances }) => {
      const post = (await board()).byId.get(id);
      const data = { id };
      return (viewer) => (isAddressed(viewer, { entrances }) && !isInFeedOf(viewer, post) ? data : null);
    },
  };
}
