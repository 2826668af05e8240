import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { useMe } from '@/hooks/useMe';
import { useOutbox } from '@/hooks/useOutbox';
import { listItems } from '@/services/cache';
import { bubblesOf } from '@/services/chat/bubbles';
import { silenceThread } from '@/services/chat/notifications';
import { markRead } from '@/services/chat/sending';
import { messagesQuery, threadIdOf } from '@/services/chat/threads';
import { reportCrash } from '@/services/device/crash-reports';
import { isForeground, onForegroundChange } from '@/services/device/foreground';

/** Tabs and hidden browser windows stay mounted, and a list can be scrolled away, so being drawn is not being read. */
function useReading({ threadId, messageId, hasUnread, asStaff, showsNewest }) {
  const isFocused = useIsFocused();
  const isInSight = useSyncExternalStore(onForegroundChange, isForeground) && isFocused;
  const marked = useRef(null);

  useEffect(() => (isInSight ? silenceThread(threadId) : undefined), [isInSight, threadId]);

  useEffect(() => {
    if (!isInSight || !showsNewest || !hasUnread || !messageId || marked.current === messageId) return;
    marked.current = messageId;
    markRead({ threadId, messageId, asStaff }).catch(reportCrash);
  }, [isInSight, showsNewest, hasUnread, threadId, messageId, asStaff]);
}

/** Whether someone else's message has come since the list last showed its newest. */
function useHasUnseen(messages, userId, showsNewest) {
  const newest = messages[0]?.ordinal ?? 0;
  const [seen, setSeen] = useState(newest);
  if (showsNewest && seen !== newest) setSeen(newest);
  return !showsNewest && messages.some(({ ordinal, senderId }) => ordinal > seen && senderId !== userId);
}

export function useThread(thread, { asStaff, showsNewest }) {
  const me = useMe().data;
  const threadId = threadIdOf(thread);
  const query = useInfiniteQuery(messagesQuery(thread));
  const { items, retry, discard } = useOutbox('message', threadId);
  const messages = listItems(query.data);

  const hasUnread = asStaff
    ? messages.some(({ fromStaff, readAt }) => !fromStaff && !readAt)
    : me.chats.some((chat) => threadIdOf(chat) === threadId && chat.unread > 0);
  useReading({ threadId, messageId: messages[0]?.id, hasUnread, asStaff, showsNewest });
  const hasUnseen = useHasUnseen(messages, me.user.id, showsNewest);

  return {
    query,
    hasUnseen,
    bubbles: bubblesOf(messages, items, me.user.id),
    userId: me.user.id,
    retry,
    discard,
  };
}
