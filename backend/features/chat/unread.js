import { sumOf } from '@ras/rules/lists';
import { isStaff } from '@ras/rules/roles';
import { prepared } from '../../platform/database/queries.js';
import { to } from '../../platform/events/audiences.js';
import { publish } from '../../platform/events/log.js';
import { instant } from '../../platform/time.js';
import { actsAsStaff, addressOf, apartmentThread, audienceOf, ownSince, personalThread } from './threads.js';

/** Gives no row for a thread in which nobody has written. */
const selectUnread = prepared((db, { userId, threadId, since }) => {
  const mark = db
    .selectFrom('chatReadMarks')
    .select('ordinal')
    .where('userId', '=', userId)
    .where('threadId', '=', threadId);
  const visible = db.selectFrom('chatMessages').where('threadId', '=', threadId).where('sentAt', '>=', since);
  const unread = visible
    .select(db.fn.countAll().as('count'))
    .where('ordinal', '>', (eb) => eb.fn.coalesce(mark, eb.lit(0)))
    .where('senderId', '!=', userId);
  return db
    .selectFrom('chatThreads')
    .select([unread.as('unread'), visible.select('ordinal').orderBy('ordinal', 'desc').limit(1).as('newest')])
    .where('id', '=', threadId);
});

const selectUnreadByStaff = prepared((db) =>
  db.selectFrom('chatThreads').select(db.fn.countAll().as('count')).where('unreadByStaff', '>', 0),
);

/** The viewer's own threads for `GET /me`. A personal one stays listed after a link, so its answers aren't lost. */
export async function describeUnread(db, viewer) {
  const threads = [...viewer.links.keys()].map(apartmentThread);
  // Staff with no apartment have no Chat tab, and find their earlier personal thread in the inbox.
  if (threads.length > 0 || !isStaff(viewer.role)) threads.push(personalThread(viewer.id));
  const chats = [];
  for (const thread of threads) {
    const [row] = await selectUnread(db, { ...thread, userId: viewer.id, since: ownSince(viewer, thread) });
    const chat = { ...addressOf(thread), unread: row?.unread ?? 0, empty: !row?.newest };
    if (row || thread.apartmentId) chats.push(chat);
  }
  return {
    chats,
    unreadMessages: sumOf(chats, 'unread'),
    ...(isStaff(viewer.role) && { unreadInbox: (await selectUnreadByStaff(db))[0].count }),
  };
}

const moveOwnMark = (tx, userId, { threadId, ordinal }) =>
  tx
    .insertInto('chatReadMarks')
    .values({ userId, threadId, ordinal })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'threadId'])
        .doUpdateSet({ ordinal })
        .where('chatReadMarks.ordinal', '<', ordinal),
    )
    .returning('ordinal')
    .executeTakeFirst();

/**
 * Marks a thread read up to `message`. Each resident has a mark of their own, while staff share one.
 * A message's `readAt` is when the other side first read it.
 */
export async function markRead(tx, viewer, message, asStaff) {
  const byStaff = actsAsStaff(viewer, message, asStaff);
  const { numUpdatedRows } = await tx
    .updateTable('chatMessages')
    .set({ readAt: instant() })
    .where('threadId', '=', message.threadId)
    .where('ordinal', '<=', message.ordinal)
    .where('sentAt', '>=', byStaff ? '' : ownSince(viewer, message))
    .where('fromStaff', '=', Number(!byStaff))
    .where('readAt', 'is', null)
    .executeTakeFirst();
  const newlyRead = Number(numUpdatedRows);
  if (byStaff) {
    await tx
      .updateTable('chatThreads')
      .set((eb) => ({ unreadByStaff: eb('unreadByStaff', '-', newlyRead) }))
      .where('id', '=', message.threadId)
      .execute();
  }
  const markMoved = !byStaff && (await moveOwnMark(tx, viewer.id, message));
  if (newlyRead > 0 || markMoved) {
    await publish(
      tx,
      newlyRead > 0 ? audienceOf(message) : to.user(viewer.id),
      'chat.read',
      addressOf(message),
    );
  }
}
