import { to } from '../../platform/events/audiences.js';
import { publish } from '../../platform/events/log.js';
import { PHOTO_KIND } from './messages.js';

export async function removePersonalThread(tx, userId, audience) {
  const personal = tx.selectFrom('chatMessages').select('id').where('threadId', '=', userId);
  await tx
    .deleteFrom('attachments')
    .where('kind', '=', PHOTO_KIND)
    .where('subjectId', 'in', personal)
    .execute();
  await tx.deleteFrom('chatMessages').where('threadId', '=', userId).execute();
  await tx.deleteFrom('chatThreads').where('id', '=', userId).execute();
  await tx.deleteFrom('chatReadMarks').where('threadId', '=', userId).execute();
  await publish(tx, audience, 'chat.forgotten', { threadUserId: userId });
}

/** What the user wrote in an apartment's thread stays, with no phone behind it. */
export async function forgetUser(tx, userId) {
  await removePersonalThread(tx, userId, to.staff);
  await tx.deleteFrom('chatReadMarks').where('userId', '=', userId).execute();
}
