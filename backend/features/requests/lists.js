import { apartmentKey } from '@ras/rules/apartment';
import { DAY_MS } from '@ras/rules/durations';
import { OPEN_STATUSES, REQUEST_STATUSES } from '@ras/rules/requests';
import { visibleSince } from '../../platform/access/rules.js';
import { selectPage } from '../../platform/paging.js';
import { instant } from '../../platform/time.js';
import { withPhones } from './phones.js';
import { presentRequests, selectRequests } from './views.js';

const NEWEST_FIRST = [{ 'requests.number': 'integer' }, 'desc'];
const IN_TURN = [{ 'requests.routine': 'integer', 'requests.number': 'integer' }, 'asc'];
const ASK_FOR_RATING_MS = 14 * DAY_MS;

async function listPage(db, viewer, query, position, order) {
  const page = await selectPage(query, position, ...order);
  const items = await presentRequests(db, viewer, page.items);
  return { ...page, items: await withPhones(db, viewer, items) };
}

const awaitsRatingBy = (eb, viewer) =>
  eb.and([
    eb('requests.status', '=', 'done'),
    eb.or([eb('requests.userId', '=', viewer.id), eb('requests.byStaff', '=', 1)]),
    eb('requests.changedAt', '>', instant(Date.now() - ASK_FOR_RATING_MS)),
    eb('ratings.id', 'is', null),
  ]);

/** With `current`, only what Home shows: open requests, and lately done ones that the viewer may rate. */
export function listForApartment(db, viewer, apartmentId, { current, ...position }) {
  const visible = selectRequests(db)
    .where('requests.apartmentId', '=', apartmentId)
    .where('requests.createdAt', '>=', visibleSince(viewer, apartmentId));
  const query = current
    ? visible.where((eb) => eb.or([eb('requests.status', 'in', OPEN_STATUSES), awaitsRatingBy(eb, viewer)]))
    : visible;
  return listPage(db, viewer, query, position, NEWEST_FIRST);
}

export async function listInSlot(db, viewer, { id, capacity }) {
  const holders = selectRequests(db)
    .where('requests.slotId', '=', id)
    .where('requests.status', '!=', 'cancelled');
  return (await listPage(db, viewer, holders, { limit: capacity }, IN_TURN)).items;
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

/** A caller says either the request's number or the apartment's. */
function numbered(search) {
  const number = Number(/^[№#]?\s*(\d{1,9})$/.exec(search)?.[1] ?? 0);
  return (eb) => {
    const apartment = eb.selectFrom('apartments').select('id').where('numberKey', '=', apartmentKey(search));
    return eb.or([eb('requests.number', '=', number), eb('requests.apartmentId', 'in', apartment)]);
  };
}

/** Open requests come emergencies first and then longest waiting; closed and found ones, newest first. */
export async function listBoard(db, viewer, { status, q = '', ...position }) {
  const search = q.trim();
  const all = selectRequests(db);
  const query = search ? all.where(numbered(search)) : all.where('requests.status', '=', status);
  const order = !search && OPEN_STATUSES.includes(status) ? IN_TURN : NEWEST_FIRST;
  const page = await listPage(db, viewer, query, position, order);
  return { ...page, counts: await countByStatus(db) };
}

export async function openNumbersOf(db, userId) {
  const rows = await db
    .selectFrom('requests')
    .select('number')
    .where('status', 'in', OPEN_STATUSES)
    .where((eb) => eb.and({ userId, byStaff: 0 }))
    .orderBy('number')
    .execute();
  return rows.map(({ number }) => number);
}
