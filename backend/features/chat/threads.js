import { isStaff } from '@ras/rules/roles';
import { canSee, visibleRow } from '../../platform/access/rules.js';
import { findRow } from '../../platform/database/queries.js';
import { to } from '../../platform/events/audiences.js';
import { forbidden, malformed, notFound } from '../../platform/refusal.js';

// A thread is `{ threadId, apartmentId }`, as each of its messages has them. A personal one has no apartment.
export const apartmentThread = (apartmentId) => ({ threadId: apartmentId, apartmentId });
export const personalThread = (userId) => ({ threadId: userId, apartmentId: null });

/** How the API names a thread. */
export const addressOf = ({ threadId, apartmentId }) => ({
  apartmentId,
  threadUserId: apartmentId ? null : threadId,
});

export const audienceOf = ({ threadId, apartmentId }) =>
  apartmentId ? to.apartment(apartmentId) : to.userAndStaff(threadId);

const isOwnThread = (viewer, { threadId }) => threadId === viewer.id || viewer.links.has(threadId);

/** The instant from which one of the viewer's own threads is theirs as a resident. */
export const ownSince = (viewer, { apartmentId }) => viewer.links.get(apartmentId)?.linkedAt ?? '';

export const maySeeMessage = (viewer, message) =>
  message.apartmentId
    ? canSee(viewer, message.apartmentId, message.sentAt)
    : isStaff(viewer.role) || message.threadId === viewer.id;

/** In a thread of their own, a staff member is a resident unless they say otherwise. */
export function actsAsStaff(viewer, thread, asStaff) {
  if (asStaff && !isStaff(viewer.role)) throw forbidden('Only staff may write for the association.');
  return Boolean(asStaff) || !isOwnThread(viewer, thread);
}

export async function livingUser(db, id) {
  const user = await findRow(db, 'users', id);
  return user?.phone ? user : null;
}

/** The thread that a new message names, if the viewer may write there. */
export async function threadToWriteIn(tx, viewer, { apartmentId, threadUserId }) {
  if (apartmentId != null) {
    if (threadUserId != null) throw malformed('Give apartmentId or threadUserId, not both.');
    await visibleRow(tx, viewer, 'apartments', apartmentId);
    return apartmentThread(apartmentId);
  }
  if (threadUserId == null && isStaff(viewer.role) && !(await findRow(tx, 'chatThreads', viewer.id))) {
    throw malformed('Staff must give apartmentId or threadUserId.');
  }
  const userId = threadUserId ?? viewer.id;
  const isAllowed = userId === viewer.id || isStaff(viewer.role);
  if (!isAllowed || !(await livingUser(tx, userId))) throw notFound();
  return personalThread(userId);
}
