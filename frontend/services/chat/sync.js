import { isStaff } from '@ras/rules/roles';
import { listItems, queryClient, refresh } from '../cache';
import { notificationIdOf, notificationOf } from './notifications';
import { discardMessages, messageKind, readMarkKind } from './sending';
import { inboxQuery, isOwnThread, messagesKey, messagesQuery, showMessage } from './threads';
import { reportCrash } from '../device/crash-reports';
import { prefetchPhotos } from '../photos';

function refreshCounts() {
  refresh(['me']);
  refresh(inboxQuery.queryKey);
}

function refreshThread(thread) {
  refresh(messagesKey(thread));
  refreshCounts();
}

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
    // The deleted account's phone also stands beside its messages in apartments' threads.
    'chat.forgotten'({ threadUserId }) {
      refreshThread({ threadUserId });
      refresh(['apartment'], ({ queryKey }) => queryKey[2] === 'messages');
      discardMessages((thread) => thread.threadUserId === threadUserId).catch(reportCrash);
    },
    'building.changed': () => refresh(inboxQuery.queryKey),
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
