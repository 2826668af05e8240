import { DAY_MS } from '@ras/rules/durations';
import { OPEN_STATUSES, REQUEST_STATUSES } from '@ras/rules/requests';
import { isStaff } from '@ras/rules/roles';
import { visibleSince } from '../../platform/access/rules.js';
import { selectPage } from '../../platform/paging.js';
import { instant } from '../../platform/time.js';

const BY_AGE = { 'requests.createdAt': 'string', 'requests.id': 'string' };
const ASK_FOR_RATING_MS = 14 * DAY_MS;

const selectRequests = (db) =>
  db
    .selectFrom('requests')
    .innerJoin('apartments', 'apartments.id', 'requests.apartmentId')
    .innerJoin('users', 'users.id', 'requests.userId')
    .leftJoin('slots', 'slots.id', 'requests.slotId')
    .leftJoin('ratings', 'ratings.requestId', 'requests.id')
    .selectAll('requests')
    .select([
      'apartments.number as apartmentNumber',
      'users.phone',
      'slots.start',
      'slots.end',
      'ratings.stars',
    ]);

async function present(context, db, viewer, rows) {
  const orderIds = rows.map((row) => row.orderId).filter(Boolean);
  const [orders] = orderIds.length > 0 ? await context.runHooks('describeOrders', db, orderIds) : [];
  return rows.map(({ photoKeys, start, end, phone, stars, ...row }) => {
    const isAuthor = row.userId === viewer.id;
    return {
      ...row,
      photoKeys: JSON.parse(photoKeys),
      slot: row.slotId && { start, end },
      order: row.orderId && orders.get(row.orderId),
      canRate: isAuthor && row.status === 'done' && stars === null,
      stars: isAuthor ? stars : null,
      ...(isStaff(viewer.role) && { phone }),
    };
  });
}

async function historyOf(db, viewer, id) {
  const steps = await db
    .selectFrom('requestSteps')
    .leftJoin('users', 'users.id', 'requestSteps.userId')
    .select(['kind', 'status', 'slotStart', 'slotEnd', 'userId', 'actor', 'at', 'phone'])
    .where('requestId', '=', id)
    .orderBy('position')
    .execute();
  return steps.map(({ slotStart, slotEnd, phone, ...step }) => ({
    ...step,
    slot: slotStart && { start: slotStart, end: slotEnd },
    ...(isStaff(viewer.role) && { phone }),
  }));
}

export async function describeRequest(context, db, viewer, id) {
  const [request] = await present(
    context,
    db,
    viewer,
    await selectRequests(db).where('requests.id', '=', id).execute(),
  );
  return { ...request, history: await historyOf(db, viewer, id) };
}

/** What an event tells of a request: enough to word a notification. */
export async function outlineRequest(db, id) {
  const row = await selectRequests(db).where('requests.id', '=', id).executeTakeFirstOrThrow();
  const { apartmentId, apartmentNumber, category, description, status, orderId, createdAt, start, end } = row;
  const slot = row.slotId && { start, end };
  return { id, apartmentId, apartmentNumber, category, description, status, orderId, createdAt, slot };
}

async function listPage(context, viewer, query, position, direction) {
  const page = await selectPage(query, position, BY_AGE, direction);
  return { ...page, items: await present(context, context.db, viewer, page.items) };
}

const awaitsRatingBy = (eb, viewer) =>
  eb.and([
    eb('requests.status', '=', 'done'),
    eb('requests.userId', '=', viewer.id),
    eb('requests.changedAt', '>', instant(Date.now() - ASK_FOR_RATING_MS)),
    eb('ratings.id', 'is', null),
  ]);

/** With `current`, only what Home shows: open requests, and the viewer's lately done ones that have no rating. */
export function listForApartment(context, viewer, apartmentId, { current, ...position }) {
  const visible = selectRequests(context.db)
    .where('requests.apartmentId', '=', apartmentId)
    .where('requests.createdAt', '>=', visibleSince(viewer, apartmentId));
  const query = current
    ? visible.where((eb) => eb.or([eb('requests.status', 'in', OPEN_STATUSES), awaitsRatingBy(eb, viewer)]))
    : visible;
  return listPage(context, viewer, query, position, 'desc');
}

async function countByStatus(db) {
  const rows = await db
    .selectFrom('requests')
    .select(({ fn }) => ['status', fn.countAll().as('count')])
    .groupBy('status')
    .execute();
  const countOf = (status) => rows.find((row) => row.status === status)?.count ?? 0;
  return Object.fromEntries(REQUEST_STATUSES.map((status) => [status, countOf(status)]));
}

/** Open requests come longest waiting first, and closed ones newest first. */
export async function listBoard(context, viewer, { status, ...position }) {
  const query = selectRequests(context.db).where('requests.status', '=', status);
  const page = await listPage(
    context,
    viewer,
    query,
    position,
    OPEN_STATUSES.includes(status) ? 'asc' : 'desc',
  );
  return { ...page, counts: await countByStatus(context.db) };
}
