import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@ras/rules/durations';
import { GENERAL_RATING_GAP_MS, STARS } from '@ras/rules/requests';
import { sql } from 'kysely';
import { visibleRow } from '../../platform/access/rules.js';
import { to } from '../../platform/events/audiences.js';
import { publish } from '../../platform/events/log.js';
import { selectPage } from '../../platform/paging.js';
import { Refusal, forbidden } from '../../platform/refusal.js';
import { instant } from '../../platform/time.js';
import { isRatedBy, requestChanged } from '../requests/api.js';

const RECENT_MS = 30 * DAY_MS;

// A stamp in the future, left by a wrong clock, is not recent.
const withinLast = (ms) => (eb) =>
  eb.and([eb('createdAt', '>', instant(Date.now() - ms)), eb('createdAt', '<=', instant())]);

/** When the user may next rate the association as a whole, or null if they may now. */
export async function nextGeneralRatingAt(db, userId) {
  const last = await db
    .selectFrom('ratings')
    .select('createdAt')
    .where('userId', '=', userId)
    .where('requestId', 'is', null)
    .where(withinLast(GENERAL_RATING_GAP_MS))
    .executeTakeFirst();
  return last ? instant(Date.parse(last.createdAt) + GENERAL_RATING_GAP_MS) : null;
}

async function checkGeneral(tx, viewer) {
  const nextAt = await nextGeneralRatingAt(tx, viewer.id);
  if (nextAt)
    throw new Refusal(409, 'rated_recently', 'The association can be rated once in 30 days.', { nextAt });
}

async function checkRequest(tx, viewer, requestId) {
  const request = await visibleRow(tx, viewer, 'requests', requestId, { since: 'createdAt' });
  if (!isRatedBy(viewer, request)) throw forbidden('Only the author of a request can rate it.');
  if (request.status !== 'done')
    throw new Refusal(422, 'request_not_done', 'A request can be rated once it is done.');
  if (await tx.selectFrom('ratings').select('id').where('requestId', '=', requestId).executeTakeFirst()) {
    throw new Refusal(409, 'already_rated', 'This request has been rated already.');
  }
  return request;
}

export async function addRating(tx, viewer, { stars, comment = '', requestId = null }) {
  if (requestId === null) await checkGeneral(tx, viewer);
  else await requestChanged(tx, await checkRequest(tx, viewer, requestId));
  const rating = {
    id: randomUUID(),
    userId: viewer.id,
    requestId,
    stars,
    comment: comment.trim(),
    createdAt: instant(),
  };
  const ordinal = sql`(select coalesce(max(ordinal), 0) + 1 from ratings)`;
  await tx
    .insertInto('ratings')
    .values({ ...rating, ordinal })
    .execute();
  await publish(tx, to.userAndStaff(viewer.id), 'ratings.changed');
  return rating;
}

async function tally(ratings) {
  const rows = await ratings
    .select(({ fn }) => ['stars', fn.countAll().as('count')])
    .groupBy('stars')
    .execute();
  const byStars = STARS.map((stars) => rows.find((row) => row.stars === stars)?.count ?? 0);
  const count = byStars.reduce((sum, each) => sum + each);
  const total = byStars.reduce((sum, each, index) => sum + each * (index + 1), 0);
  return { count, average: count > 0 ? Math.round((total / count) * 10) / 10 : null, byStars };
}

export async function summarise(db) {
  const all = db.selectFrom('ratings');
  return {
    all: await tally(all),
    last30Days: await tally(all.where(withinLast(RECENT_MS))),
    general: await tally(all.where('requestId', 'is', null)),
    requests: await tally(all.where('requestId', 'is not', null)),
  };
}

/** A rating of the association is unnamed. */
export async function listRatings(db, position) {
  const ratings = db
    .selectFrom('ratings')
    .leftJoin('requests', 'requests.id', 'ratings.requestId')
    .leftJoin('apartments', 'apartments.id', 'requests.apartmentId')
    .selectAll('ratings')
    .select(['requests.category', 'apartments.number as apartmentNumber']);
  const { items, next } = await selectPage(ratings, position, { ordinal: 'integer' }, 'desc');
  return { items: items.map((rating) => ({ ...rating, userId: rating.requestId && rating.userId })), next };
}
