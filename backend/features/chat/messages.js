import { randomUUID } from 'node:crypto';
import { isStaff } from '@ras/rules/roles';
import { sql } from 'kysely';
import { spendAllowance } from '../../platform/allowance.js';
import { prepared } from '../../platform/database/queries.js';
import { publish } from '../../platform/events/log.js';
import { attachPhotos } from '../../platform/media/attachments.js';
import { once } from '../../platform/once.js';
import { selectPage } from '../../platform/paging.js';
import { Refusal, notFound } from '../../platform/refusal.js';
import { instant } from '../../platform/time.js';
import { actsAsStaff, addressOf, audienceOf, maySeeMessage, threadToWriteIn } from './threads.js';

export const PHOTO_KIND = 'message';

const selectMessages = (db) =>
  db
    .selectFrom('chatMessages')
    .leftJoin('users', 'users.id', 'senderId')
    .leftJoin('apartments', 'apartments.id', 'apartmentId')
    .selectAll('chatMessages')
    .select(['phone as senderPhone', 'number as apartmentNumber']);

const selectById = prepared((db, { id }) => selectMessages(db).where('chatMessages.id', '=', id));
const findMessage = async (db, id) => (await selectById(db, { id }))[0];

export async function visibleMessage(db, viewer, id) {
  const message = await findMessage(db, id);
  return message && maySeeMessage(viewer, message) ? message : null;
}

/** Only staff learn the sender's phone. */
export function presentMessage(viewer, message) {
  const { id, ordinal, apartmentNumber, senderId, text, photoKey, sentAt, readAt, clientId } = message;
  return {
    ...{ id, ordinal, apartmentNumber, senderId, text, photoKey, sentAt, readAt, clientId },
    ...addressOf(message),
    fromStaff: message.fromStaff === 1,
    ...(isStaff(viewer.role) && { senderPhone: message.senderPhone }),
  };
}

export async function presentMessageEvent(db, id) {
  const message = await findMessage(db, id);
  return (viewer) => message && maySeeMessage(viewer, message) && presentMessage(viewer, message);
}

export async function listMessages(db, { viewer, query }, threadId, since = '') {
  const thread = selectMessages(db).where('threadId', '=', threadId).where('sentAt', '>=', since);
  const page = await selectPage(thread, query, { ordinal: 'integer' }, 'desc');
  return { ...page, items: page.items.map((message) => presentMessage(viewer, message)) };
}

async function storeMessage(tx, viewer, thread, { clientId, text = '', photoKey, asStaff }) {
  if (!text.trim() && !photoKey) throw new Refusal(422, 'empty_message', 'A message needs text or a photo.');
  await spendAllowance(tx, viewer, 'messages');
  const id = randomUUID();
  const fromStaff = Number(actsAsStaff(viewer, thread, asStaff));
  if (photoKey) await attachPhotos(tx, viewer, { kind: PHOTO_KIND, subjectId: id }, [photoKey]);
  const { ordinal } = await tx
    .insertInto('chatMessages')
    .values({
      id,
      ordinal: sql`(select coalesce(max(ordinal), 0) + 1 from "chatMessages")`,
      ...thread,
      senderId: viewer.id,
      fromStaff,
      text,
      photoKey: photoKey || null,
      sentAt: instant(),
      clientId,
    })
    .returning('ordinal')
    .executeTakeFirst();
  const fromResident = 1 - fromStaff;
  const latest = { lastOrdinal: ordinal, unanswered: fromResident };
  await tx
    .insertInto('chatThreads')
    .values({ id: thread.threadId, ...latest, unreadByStaff: fromResident })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((eb) => ({
        ...latest,
        unreadByStaff: eb('chatThreads.unreadByStaff', '+', fromResident),
      })),
    )
    .execute();
  await publish(tx, audienceOf(thread), 'message', { id });
  return { id };
}

export async function sendMessage(tx, viewer, fields) {
  const thread = await threadToWriteIn(tx, viewer, fields);
  // The receipt keeps the id alone, so that no text outlives a deleted personal thread.
  const { id } = await once(tx, { viewer, clientId: fields.clientId, purpose: 'message' }, () =>
    storeMessage(tx, viewer, thread, fields),
  );
  const message = await findMessage(tx, id);
  if (!message) throw notFound();
  // A repeat gets the first answer, and nobody had read the message then.
  return presentMessage(viewer, { ...message, readAt: null });
}
