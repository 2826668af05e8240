import { selectPage } from '../../platform/paging.js';
import { activeLinks } from '../building/api.js';
import { addressOf } from './threads.js';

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
    last: { text, photoKey, sentAt },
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
    .select(['unanswered', 'lastOrdinal', 'unreadByStaff', 'photoKey', 'sentAt'])
    .select((eb) => eb.fn('substr', ['text', eb.lit(1), eb.lit(PREVIEW_LENGTH)]).as('text'));
  const page = await selectPage(threads, position, { unanswered: 'integer', lastOrdinal: 'integer' }, 'desc');
  return { ...page, items: page.items.map(presentThread) };
}

export async function describePerson(db, { id, phone }) {
  const apartments = await activeLinks(db)
    .select(['apartments.id', 'number', 'kind'])
    .where('userId', '=', id)
    .orderBy('sortKey')
    .execute();
  return { id, phone, apartments };
}
