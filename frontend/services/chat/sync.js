import { isStaff } from '@ras/rules/roles';
import { listItems, queryClient, refresh } from '../cache';
import { reportCrash } from '../device/crash-reports';
import { prefetchPhotos } from '../photos';
import { chatKeys } from './keys';
import { notificationIdOf, notificationOf } from './notifications';
import { refreshCounts, refreshPeople, refreshThread } from './office';
import { discardMessages, messageKind, readMarkKind } from './sending';
import { isOwnThread, messagesQuery, showMessage } from './threads';

const holdsMessageOf = (userId) => (query) =>
  query.state.data?.pages?.some(({ items }) => items.some(({ senderId }) => senderId === userId));

async function keepOffline(thread) {
  const query = messagesQuery(thread);
  await queryClient.prefetchInfiniteQuery(query);
  const photoKeys = listItems(queryClient.getQueryData(query.queryKey)).map(({ photoKey }) => photoKey);
  await prefetchPhotos(photoKeys, ['thumb']);
}

export default {
  events: {
    message(message) {
      showMessage(message);
      refreshCounts();
    },
    'chat.read': refreshThread,
    'chat.closed': refreshThread,
    'chat.blocked': refreshPeople,
    // The deleted account's phone also stands beside its messages in apartments' threads.
    'chat.forgotten'({ threadUserId }) {
      refreshThread({ threadUserId });
      refresh([], holdsMessageOf(threadUserId));
      discardMessages((thread) => thread.threadUserId === threadUserId).catch(reportCrash);
    },
    'building.changed': () => refresh(chatKeys.inbox),
  },
  notifications: {
    message: notificationOf,
    'chat.forgotten': ({ threadUserId }) => ({ withdraw: notificationIdOf(threadUserId) }),
  },
  outbox: { message: messageKind, chatRead: readMarkKind },
  prefetch: ({ me }) =>
    Promise.all([
      ...me.chats.map(keepOffline),
      !isStaff(me.user.role) && discardMessages((thread) => !isOwnThread(me, thread)),
    ]),
};
