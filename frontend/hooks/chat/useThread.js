import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { useMe } from '@/hooks/useMe';
import { useOutbox } from '@/hooks/useOutbox';
import { listItems } from '@/services/cache';
import { bubblesOf } from '@/services/chat/bubbles';
import { silenceThread } from '@/services/chat/notifications';
import { markRead } from '@/services/chat/sending';
import { messagesQuery, threadIdOf } from '@/services/chat/threads';
import { reportCrash } from '@/services/device/crash-reports';
import { isForeground, onForegroundChange } from '@/services/device/foreground';

/** Tabs and hidden browser windows stay mounted, so being drawn is not being read. */
function useReading({ threadId, messageId, hasUnread, asStaff }) {
  const isFocused = useIsFocused();
  const isInSight = useSyncExternalStore(onForegroundChange, isForeground) && isFocused;
  const marked = useRef(null);

  useEffect(() => (isInSight ? silenceThread(threadId) : undefined), [isInSight, threadId]);

  useEffect(() => {
    if (!isInSight || !hasUnread || !messageId || marked.current === messageId) return;
    marked.current = messageId;
    markRead({ threadId, messageId, asStaff }).catch(reportCrash);
  }, [isInSight, hasUnread, threadId, messageId, asStaff]);
}

export function useThread(thread, asStaff) {
  const me = useMe().data;
  const threadId = threadIdOf(thread);
  const query = useInfiniteQuery(messagesQuery(thread));
  const { items, retry, discard } = useOutbox('message', threadId);
  const messages = listItems(query.data);

  const hasUnread = asStaff
    ? messages.some(({ fromStaff, readAt }) => !fromStaff && !readAt)
    : me.chats.some((chat) => threadIdOf(chat) === threadId && chat.unread > 0);
  useReading({ threadId, messageId: messages[0]?.id, hasUnread, asStaff });

  return { query, bubbles: bubblesOf(messages, items, me.user.id), userId: me.user.id, retry, discard };
}
