import { idsOf } from '@ras/rules/lists';
import { keptOffline, listItems, pagedList, PRIORITY, queryClient, updateCached } from '../cache';
import { getMe } from '../me';
import { chatKeys } from './keys';

// A thread is anything with `apartmentId` or `threadUserId`: a message, an event or a row of the inbox.
export const threadIdOf = ({ apartmentId, threadUserId }) => apartmentId ?? threadUserId;

export const staffPathOf = (thread) =>
  `/staff/inbox/${thread.apartmentId ? 'apartment' : 'person'}/${threadIdOf(thread)}`;

export const isOwnThread = (me, { apartmentId, threadUserId }) =>
  threadUserId === me?.user.id || Boolean(me?.apartments.some(({ id }) => id === apartmentId));

function messagesUrl(thread, isOwn) {
  const id = encodeURIComponent(threadIdOf(thread));
  if (thread.apartmentId) return `/apartments/${id}/messages`;
  return isOwn ? '/me/messages' : `/users/${id}/messages`;
}

/** For staff a first page says whether its thread awaits an answer, which a newer message decides anew. */
const withItems = (page, items) =>
  items[0] === page.items[0] ? { ...page, items } : { ...page, items, unanswered: !items[0].fromStaff };

/** Adds those of `messages` that are newer than all of the page's. Any other is there, or on a later page. */
function withNewer(page, messages) {
  const newest = page.items[0]?.ordinal ?? 0;
  return withItems(page, [...messages.filter(({ ordinal }) => ordinal > newest), ...page.items]);
}

export function messagesQuery(thread) {
  const isOwn = isOwnThread(getMe(), thread);
  const list = pagedList(chatKeys.messages(thread), messagesUrl(thread, isOwn));
  const cached = () => listItems(queryClient.getQueryData(list.queryKey));
  return {
    ...list,
    ...keptOffline(isOwn ? PRIORITY.normal : PRIORITY.low),
    // An answer that was on its way when a message came must not take that message off the screen.
    async queryFn(context) {
      const known = new Set(idsOf(cached()));
      const page = await list.queryFn(context);
      return context.pageParam
        ? page
        : withNewer(
            page,
            cached().filter(({ id }) => !known.has(id)),
          );
    },
  };
}

/** Takes a stored message from its acknowledgement or its event, whichever is first. */
export function showMessage(message) {
  updateCached(chatKeys.messages(message), (data) => {
    const [first, ...later] = data.pages;
    const belongsLater = first.next && message.ordinal < first.items.at(-1).ordinal;
    if (belongsLater || first.items.some(({ id }) => id === message.id)) return data;
    const items = [message, ...first.items].sort((one, other) => other.ordinal - one.ordinal);
    return { ...data, pages: [withItems(first, items), ...later] };
  });
}
