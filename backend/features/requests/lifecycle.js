import { canReschedule, isMissed, nextStatuses, residentCanCancel } from '@ras/rules/requests';
import { isStaff } from '@ras/rules/roles';
import { findRow } from '../../platform/database/queries.js';
import { Refusal, forbidden } from '../../platform/refusal.js';
import { instant } from '../../platform/time.js';
import { refuseIfMovedOn } from '../../platform/versions.js';
import { moveOrder } from '../orders/api.js';
import { bookSlot, freeSlot } from './slots.js';
import { recordStep, requestChanged } from './steps.js';
import { versionOfRequest } from './views.js';

const notAllowed = (request, what) =>
  new Refusal(409, 'move_not_allowed', `A request that is ${request.status} cannot be ${what}.`);

const update = (tx, id, changes) =>
  tx
    .updateTable('requests')
    .set({ ...changes, changedAt: instant() })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

async function requestAt(tx, id, version) {
  const request = await findRow(tx, 'requests', id);
  refuseIfMovedOn(version, versionOfRequest(request));
  return request;
}

async function applyMove(tx, viewer, before, status) {
  if (status === 'cancelled' && before.slotId) await freeSlot(tx, before.slotId);
  const request = await update(tx, before.id, { status });
  await recordStep(tx, { viewer, kind: 'moved', request });
  return request;
}

export async function moveRequest(tx, { viewer, id, version, status }) {
  const byResident = !isStaff(viewer.role);
  if (byResident && status !== 'cancelled') throw forbidden('A resident can only cancel a request.');
  const request = await requestAt(tx, id, version);
  if (!nextStatuses(request.status).includes(status)) throw notAllowed(request, status);
  const visit = {
    status: request.status,
    slot: request.slotId && (await findRow(tx, 'slots', request.slotId)),
  };
  if (byResident && !residentCanCancel(visit, Date.now())) {
    throw new Refusal(409, 'visit_started', 'The visit time has come. Write to the dispatcher instead.');
  }
  if (status === 'scheduled' && isMissed(visit, Date.now())) {
    throw new Refusal(409, 'visit_missed', 'The visit time has passed. Reschedule the request first.');
  }
  if (request.orderId) await moveOrder(tx, request.orderId, status);
  return applyMove(tx, viewer, request, status);
}

/** Swaps the slot. If the new one can't be had, the whole write is undone and the old one stays. */
export async function rescheduleRequest(tx, { viewer, id, version, slotId }) {
  const before = await requestAt(tx, id, version);
  if (!canReschedule(before.status)) throw notAllowed(before, 'rescheduled');
  if (before.slotId === slotId) return before;
  const slot = slotId === null ? null : await bookSlot(tx, slotId, before.category);
  if (before.slotId) await freeSlot(tx, before.slotId);
  const request = await update(tx, id, { slotId });
  await recordStep(tx, { viewer, kind: 'rescheduled', request, slot });
  return request;
}

export async function markEmergency(tx, { id, emergency }) {
  const request = await tx
    .updateTable('requests')
    .set({ routine: Number(!emergency) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  await requestChanged(tx, request);
  return request;
}

const requestOfOrder = (tx, orderId) =>
  tx.selectFrom('requests').selectAll().where('orderId', '=', orderId).executeTakeFirstOrThrow();

export async function cancelOrderRequest(tx, orderId) {
  const request = await requestOfOrder(tx, orderId);
  if (request.status !== 'cancelled') await applyMove(tx, null, request, 'cancelled');
}

export const orderPaid = async (tx, orderId) =>
  requestChanged(tx, await requestOfOrder(tx, orderId), { kind: 'paid' });
