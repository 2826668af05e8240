import { isMissed } from '@ras/rules/requests';
import { versionOf } from '../../platform/versions.js';
import { describeOrders } from '../orders/api.js';

/** A move or a new time is decided on these two, so either's change outdates it. */
export const versionOfRequest = ({ status, slotId }) => versionOf(status, slotId);

/** A request is rated by its author or, when staff opened it, by whichever other resident is first. */
export const isRatedBy = (viewer, { userId, byStaff, apartmentId }) =>
  byStaff ? viewer.links.has(apartmentId) && userId !== viewer.id : userId === viewer.id;

export const selectRequests = (db) =>
  db
    .selectFrom('requests')
    .innerJoin('apartments', 'apartments.id', 'requests.apartmentId')
    .innerJoin('users', 'users.id', 'requests.userId')
    .leftJoin('slots', 'slots.id', 'requests.slotId')
    .leftJoin('ratings', 'ratings.requestId', 'requests.id')
    .selectAll('requests')
    .select(['apartments.number as apartmentNumber', 'users.phone', 'slots.start', 'slots.end'])
    .select(['ratings.stars', 'ratings.userId as raterId']);

const slotOf = ({ slotId, start, end }) => slotId && { start, end };

function present(viewer, row, orders) {
  const { photoKeys, routine, byStaff, phone, stars, raterId, ...request } = row;
  const slot = slotOf(row);
  return {
    ...request,
    byStaff: byStaff === 1,
    authorGone: byStaff === 0 && phone === null,
    photoKeys: JSON.parse(photoKeys),
    emergency: routine === 0,
    slot,
    missed: isMissed({ status: row.status, slot }, Date.now()),
    order: row.orderId && orders.get(row.orderId),
    canRate: row.status === 'done' && stars === null && isRatedBy(viewer, row),
    stars: raterId === viewer.id ? stars : null,
    version: versionOfRequest(row),
  };
}

export async function presentRequests(db, viewer, rows) {
  const orderIds = rows.map((row) => row.orderId).filter(Boolean);
  const orders = orderIds.length > 0 ? await describeOrders(db, orderIds) : new Map();
  return rows.map((row) => present(viewer, row, orders));
}

async function historyOf(db, id) {
  const steps = await db
    .selectFrom('requestSteps')
    .select(['kind', 'status', 'slotStart', 'slotEnd', 'userId', 'actor', 'at'])
    .where('requestId', '=', id)
    .orderBy('position')
    .execute();
  return steps.map(({ slotStart, slotEnd, ...step }) => ({
    ...step,
    slot: slotStart && { start: slotStart, end: slotEnd },
  }));
}

const findRequest = (db, id) => selectRequests(db).where('requests.id', '=', id).executeTakeFirstOrThrow();

export async function describeRequest(db, viewer, id) {
  const [request] = await presentRequests(db, viewer, [await findRequest(db, id)]);
  return { ...request, history: await historyOf(db, id) };
}

/** What an event tells of a request: enough to word a notification. */
export async function outlineRequest(db, id) {
  const row = await findRequest(db, id);
  const { number, apartmentId, apartmentNumber, category, description, status, orderId, createdAt } = row;
  return {
    ...{ id, number, apartmentId, apartmentNumber, category, description, status, orderId, createdAt },
    emergency: row.routine === 0,
    slot: slotOf(row),
  };
}
