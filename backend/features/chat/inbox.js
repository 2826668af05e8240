import { findRow } from '../../platform/database/queries.js';
import { to } from '../../platform/events/audiences.js';
import { publish } from '../../platform/events/log.js';
import { selectPage } from '../../platform/paging.js';
import { Refusal, notFound } from '../../platform/refusal.js';
import { addressOf } from './threads.js';
import { markRead } from './unread.js';

const PREVIEW_LENGTH = 140;

function presentThread(row) {
  const { apartmentNumber, phone, text, photoKey, sentAt } = row;
  return {
    id: row.threadId,
    ...addressOf(row),
    apartmentNumber,
    phone,
    unanswered: row.unanswered === 1,
    unread: row.unreadByStaff,
    last: { text, photoKey, sentAt, fromStaff: row.fromStaff === 1 },
  };
}

/** Unanswered threads first, and in each group the latest first. */
export async function listInbox(db, position) {
  const threads = db
    .selectFrom('chatThreads')
    .leftJoin('chatMessages', 'ordinal', 'lastOrdinal')
    .leftJoin('apartments', 'apartments.id', 'chatThreads.id')
    .leftJoin('users', 'users.id', 'chatThreads.id')
    .select(['threadId', 'apartmentId', 'number as apartmentNumber', 'phone'])
    .select(['unanswered', 'lastOrdinal', 'unreadByStaff', 'photoKey', 'sentAt', 'fromStaff'])
    .select((eb) => eb.fn('substr', ['text', eb.lit(1), eb.lit(PREVIEW_LENGTH)]).as('text'));
  const page = await selectPage(threads, position, { unanswered: 'integer', lastOrdinal: 'integer' }, 'desc');
  return { ...page, items: page.items.map(presentThread) };
}

export const isUnanswered = async (db, threadId) =>
  (await findRow(db, 'chatThreads', threadId))?.unanswered === 1;

/** `message` is the last that the staff member saw, so that a question which came since is not closed unseen. */
export async function closeThread(tx, viewer, message) {
  const thread = await findRow(tx, 'chatThreads', message.threadId);
  if (!thread) throw notFound();
  if (!thread.unanswered) return;
  if (thread.lastOrdinal > message.ordinal) {
    throw new Refusal(409, 'newer_message', 'A newer message has come. Read it first.');
  }
  await markRead(tx, viewer, message, true);
  await tx.updateTable('chatThreads').set({ unanswered: 0 }).where('id', '=', thread.id).execute();
  await publish(tx, to.staff, 'chat.closed', addressOf(message));
}
