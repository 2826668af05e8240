import { sumOf } from '@ras/rules/lists';
import { refresh, updateCached } from '../cache';
import { discardItems, enqueue, markStep, uploadStep } from '../outbox';
import { showMessage, threadIdOf } from './threads';

export const messageKind = {
  usesSocket: true,
  steps: [
    uploadStep(),
    {
      name: 'send',
      run: async ({ id, payload, progress: { photoKey } }, { transport }) => ({
        message: await transport.sendFrame({ type: 'message', clientId: id, ...payload, photoKey }),
      }),
    },
  ],
  afterStep: ({ progress: { message } }) => message && showMessage(message),
};

export const readMarkKind = {
  silent: true,
  supersedes: () => true,
  steps: [markStep(({ messageId, asStaff }) => ({ url: `/messages/${messageId}/read`, body: { asStaff } }))],
  afterStep: () => refresh(['me']),
};

export const sendMessage = (thread, { text, photo, asStaff }) =>
  enqueue({ kind: 'message', lane: threadIdOf(thread), payload: { ...thread, text, asStaff }, photo });

function withThreadRead(me, threadId) {
  const chats = me.chats.map((chat) => (threadIdOf(chat) === threadId ? { ...chat, unread: 0 } : chat));
  return { ...me, chats, unreadMessages: sumOf(chats, 'unread') };
}

export async function markRead({ threadId, messageId, asStaff }) {
  const lane = `${asStaff ? 'staff-read' : 'read'}:${threadId}`;
  await enqueue({ kind: 'chatRead', lane, payload: { messageId, asStaff } });
  if (!asStaff) updateCached(['me'], (me) => withThreadRead(me, threadId));
}

export const discardMessages = (isThreadGone) =>
  discardItems('message', ({ payload }) => isThreadGone(payload));
