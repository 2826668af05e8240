import { randomUUID } from 'node:crypto';
import { canReschedule, hasVisitStarted, nextStatuses } from '@ras/rules/requests';
import { isStaff } from '@ras/rules/roles';
import { findRow } from '../../platform/database/queries.js';
import { attachPhotos } from '../../platform/media/attachments.js';
import { Refusal, forbidden } from '../../platform/refusal.js';
import { instant } from '../../platform/time.js';
import { bookSlot, freeSlot } from './slots.js';
import { recordStep, requestChanged } from './steps.js';

const notAllowed = (request, what) =>
  new Refusal(409, 'move_not_allowed', `A request that is ${request.status} cannot be ${what}.`);

const update = (tx, id, changes) =>
  tx
    .updateTable('requests')
    .set({ ...changes, changedAt: instant() })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

export async function openRequest(tx, viewer, fields) {
  const { apartmentId, category, description, slotId = null, orderId = null } = fields;
  const photoKeys = [...new Set(fields.photoKeys)];
  const slot = slotId === null ? null : await bookSlot(tx, slotId, category);
  const createdAt = instant();
  const request = {
    id: randomUUID(),
    apartmentId,
    userId: viewer.id,
    category,
    description: description.trim(),
    photoKeys: JSON.stringify(photoKeys),
    slotId,
    status: 'new',
    orderId,
    createdAt,
    changedAt: createdAt,
  };
  await tx.insertInto('requests').values(request).execute();
  await attachPhotos(tx, viewer, { kind: 'request', subjectId: request.id }, photoKeys);
  await recordStep(tx, { viewer, kind: 'opened', request, slot });
  return request;
}

async function applyMove(tx, viewer, before, status) {
  if (status === 'cancelled' && before.slotId) await freeSlot(tx, before.slotId);
  const request = await update(tx, before.id, { status });
  await recordStep(tx, { viewer, kind: 'moved', request });
  return request;
}

export async function moveRequest(context, tx, { viewer, id, status }) {
  const byResident = !isStaff(viewer.role);
  if (byResident && status !== 'cancelled') throw forbidden('A resident can only cancel a request.');
  const request = await findRow(tx, 'requests', id);
  if (!nextStatuses(request.status).includes(status)) throw notAllowed(request, status);
  if (
    byResident &&
    request.slotId &&
    hasVisitStarted(await findRow(tx, 'slots', request.slotId), Date.now())
  ) {
    throw new Refusal(409, 'visit_started', 'The visit time has come. Write to the dispatcher instead.');
  }
  if (request.orderId) await context.runHooks('moveOrder', tx, request.orderId, status);
  return applyMove(tx, viewer, request, status);
}

/** Swaps the slot. If the new one can't be had, the whole write is undone and the old one stays. */
export async function rescheduleRequest(tx, { viewer, id, slotId }) {
  const before = await findRow(tx, 'requests', id);
  if (!canReschedule(before.status)) throw notAllowed(before, 'rescheduled');
  if (before.slotId === slotId) return before;
  const slot = slotId === null ? null : await bookSlot(tx, slotId, before.category);
  if (before.slotId) await freeSlot(tx, before.slotId);
  const request = await update(tx, id, { slotId });
  await recordStep(tx, { viewer, kind: 'rescheduled', request, slot });
  return request;
}

export const openOrderRequest = (tx, { viewer, apartmentId, orderId, title, comment }) =>
  openRequest(tx, viewer, { apartmentId, orderId, category: 'other', description: comment || title });

const requestOfOrder = (tx, orderId) =>
  tx.selectFrom('requests').selectAll().where('orderId', '=', orderId).executeTakeFirstOrThrow();

export async function cancelOrderRequest(tx, orderId) {
  const request = await requestOfOrder(tx, orderId);
  if (request.status !== 'cancelled') await applyMove(tx, null, request, 'cancelled');
}

export const orderPaid = async (tx, orderId) =>
  requestChanged(tx, await requestOfOrder(tx, orderId), { kind: 'paid' });
