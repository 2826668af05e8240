import { sumOf } from '@ras/rules/lists';
import { updateCached } from '../cache';
import { RequestError } from '../delivery/request-error';
import { meQuery, refreshMe } from '../me';
import { discardItems, enqueue, markStep, uploadStep } from '../outbox';
import { showMessage, threadIdOf } from './threads';

const sendStep = {
  name: 'send',
  run: async ({ id, payload, progress: { photoKey } }, { transport }) => ({
    message: await transport.request('POST', '/messages', { clientId: id, ...payload, photoKey }),
  }),
};

/** The outbox waits out a 429 in silence. A spent allowance lasts until tomorrow, so the user is told. */
const refusingPastAllowance = (step) => ({
  ...step,
  run: (item, tools) =>
    step.run(item, tools).catch((error) => {
      if (error.code !== 'daily_allowance') throw error;
      throw new RequestError({ status: 422, code: `daily_${error.details.kind}`, details: error.details });
    }),
});

export const messageKind = {
  steps: [uploadStep(), sendStep].map(refusingPastAllowance),
  afterStep: ({ progress: { message } }) => message && showMessage(message),
};

export const readMarkKind = {
  silent: true,
  supersedes: () => true,
  steps: [markStep(({ messageId, asStaff }) => ({ url: `/messages/${messageId}/read`, body: { asStaff } }))],
  afterStep: refreshMe,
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
  if (!asStaff) updateCached(meQuery.queryKey, (me) => withThreadRead(me, threadId));
}

export const discardMessages = (isThreadGone) =>
  discardItems('message', ({ payload }) => isThreadGone(payload));
