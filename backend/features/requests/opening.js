import { randomUUID } from 'node:crypto';
import { LIMITS } from '@ras/rules/limits';
import { isStaff } from '@ras/rules/roles';
import { sql } from 'kysely';
import { attachPhotos } from '../../platform/media/attachments.js';
import { forbidden, malformed, notFound } from '../../platform/refusal.js';
import { instant } from '../../platform/time.js';
import { visibleMessage } from '../chat/api.js';
import { bookSlot } from './slots.js';
import { recordStep } from './steps.js';

/** Gives the keys: the photo of the chat message that the request comes from, then the viewer's own. */
async function attachAll(tx, id, { viewer, messageId, photoKeys = [] }) {
  const subject = { kind: 'request', subjectId: id };
  const message = messageId ? await visibleMessage(tx, viewer, messageId) : {};
  if (!message) throw notFound();
  const keys = [...new Set([message.photoKey, ...photoKeys].filter(Boolean))];
  if (keys.length > LIMITS.requestPhotos) {
    throw malformed(`A request may have ${LIMITS.requestPhotos} photos.`, { field: 'photoKeys' });
  }
  // Only its uploader can add a photo, and one that is there already is kept.
  if (message.photoKey) await attachPhotos(tx, { id: message.senderId }, subject, [message.photoKey]);
  await attachPhotos(tx, viewer, subject, keys);
  return keys;
}

export async function openRequest(tx, fields) {
  const { viewer, apartmentId, category, description, slotId = null, orderId = null } = fields;
  const { emergency = false, asStaff = false, messageId } = fields;
  if ((emergency || asStaff || messageId) && !isStaff(viewer.role)) {
    throw forbidden('Only staff may give emergency, asStaff or messageId.');
  }
  const byStaff = asStaff || !viewer.links.has(apartmentId);
  const slot = slotId === null ? null : await bookSlot(tx, slotId, category);
  const id = randomUUID();
  const createdAt = instant();
  const request = {
    id,
    apartmentId,
    userId: viewer.id,
    byStaff: Number(byStaff),
    routine: Number(!emergency),
    category,
    description: description.trim(),
    photoKeys: JSON.stringify(await attachAll(tx, id, fields)),
    slotId,
    status: 'new',
    orderId,
    createdAt,
    changedAt: createdAt,
  };
  const number = sql`(select coalesce(max(number), 0) + 1 from requests)`;
  await tx
    .insertInto('requests')
    .values({ ...request, number })
    .execute();
  await recordStep(tx, { viewer, actor: byStaff ? 'staff' : 'resident', kind: 'opened', request, slot });
  return request;
}

export const openOrderRequest = (tx, { viewer, apartmentId, orderId, title, comment }) =>
  openRequest(tx, { viewer, apartmentId, orderId, category: 'other', description: comment || title });
