import { useOutboxStore } from '@/stores/outbox';
import { keptOffline, onCached, PRIORITY, queryClient, updateCached } from '../cache';
import { getJson } from '../http';
import { getMe, meQuery, onMeChange } from '../me';
import { enqueue, markStep, outboxItems } from '../outbox';
import { PushService } from '../push';
import { newsKeys } from './keys';

// Every dot and count comes from one map, `{ postId: edition }`, less the marks that wait in the outbox.
// A mark is `{ id, edition }` for one post, or `{ upTo }` for all of them.
export const READ_MARK = 'newsRead';

export const unreadQuery = {
  queryKey: newsKeys.unread,
  queryFn: async () => (await getJson('/news/unread')).editions,
  ...keptOffline(PRIORITY.essential),
};

const covers = (mark, id, edition) =>
  mark.id ? mark.id === id && mark.edition >= edition : mark.upTo >= edition;

export const withoutMarked = (editions, marks) =>
  Object.fromEntries(
    Object.entries(editions).filter(([id, edition]) => !marks.some((mark) => covers(mark, id, edition))),
  );

export function unreadNow() {
  const editions = queryClient.getQueryData(unreadQuery.queryKey);
  const marks = outboxItems().filter((item) => item.kind === READ_MARK);
  return (
    editions &&
    withoutMarked(
      editions,
      marks.map((item) => item.payload),
    )
  );
}

export const noteUnread = ({ id, edition }) =>
  updateCached(unreadQuery.queryKey, (editions) => ({ ...editions, [id]: edition }));

export const noteRead = (mark) =>
  updateCached(unreadQuery.queryKey, (editions) => withoutMarked(editions, [mark]));

export const notificationId = (...parts) => ['news', ...parts].join(':');

export async function markRead({ id, edition }) {
  PushService.dismiss(notificationId(id));
  await enqueue({ kind: READ_MARK, payload: { id, edition } });
}

export async function markAllRead(editions) {
  PushService.dismiss(notificationId());
  await enqueue({ kind: READ_MARK, payload: { upTo: Math.max(...Object.values(editions)) } });
}

export const readMarkKind = {
  silent: true,
  steps: [markStep(({ id, ...body }) => ({ url: id ? `/news/${id}/read` : '/news/read-all', body }))],
  afterStep: (item) => noteRead(item.payload),
};

/** Home, the tab and the app's icon all show `unreadNews` of `/me`, so that is kept equal to the map. */
export function keepCountCurrent() {
  function recount() {
    const unread = unreadNow();
    if (!unread) return;
    const unreadNews = Object.keys(unread).length;
    const me = getMe();
    if (me && me.unreadNews !== unreadNews) updateCached(meQuery.queryKey, { ...me, unreadNews });
  }
  recount();
  return [onMeChange(recount), useOutboxStore.subscribe(recount), onCached(newsKeys.unread, recount)];
}
