import { scope } from '../../platform/access/rules.js';
import { dropOldEvents } from '../../platform/events/log.js';
import { anyObject, page, string } from '../../platform/http/answers.js';
import { flag, object, paging, seq } from '../../platform/http/schemas.js';

export default function events({ feed, delivery, write }) {
  async function listEvents({ viewer, query }) {
    const head = feed.head();
    const after = query.cursor ?? query.after ?? head;
    if (await delivery.isLostCursor(after, head)) return { items: [], next: null, seq: head, reset: true };
    const page = await delivery.pageFor(viewer, { after, upTo: head, limit: query.limit });
    return { ...page, next: page.seq < head ? String(page.seq) : null, reset: false };
  }

  return {
    routes: {
      'GET /events': {
        summary: "The caller's events after a sequence number, oldest first; `seq` is the cursor to keep",
        role: 'user',
        scope: scope.self,
        query: { ...paging(100), 'cursor?': seq, 'after?': seq },
        returns: page(object({ seq, type: string, data: anyObject }), { seq, reset: flag }),
        handler: listEvents,
      },
    },
    jobs: [{ name: 'drop old events', every: '17 * * * *', purges: true, run: () => write(dropOldEvents) }],
  };
}
