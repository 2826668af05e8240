import { DAY_MS } from '@ras/rules/durations';
import { isStaff } from '@ras/rules/roles';
import { sql } from 'kysely';
import { prepared } from '../database/queries.js';
import { instant } from '../time.js';
import { to } from './audiences.js';

const KEPT_MS = 30 * DAY_MS;

const parse = (row) => Object.assign(row, { data: JSON.parse(row.data) });

const insertEvent = prepared((db, { topic, staffToo, type, data, createdAt }) =>
  db.insertInto('events').values({
    seq: sql`(select coalesce(max(seq), 0) + 1 from events)`,
    topic,
    staffToo,
    type,
    data,
    createdAt,
  }),
);

/** Stores an event in the transaction of its change. Keep `data` to ids. */
export async function publish(tx, { topic, staffToo }, type, data = {}) {
  await insertEvent(tx, { topic, staffToo, type, data: JSON.stringify(data), createdAt: instant() });
}

const selectAfter = prepared((db, { after, limit }) =>
  db.selectFrom('events').selectAll().where('seq', '>', after).orderBy('seq').limit(limit),
);

export const eventsAfter = async (db, after, limit) => (await selectAfter(db, { after, limit })).map(parse);

export async function eventsFor(db, viewer, { after, upTo, limit }) {
  const followed = (eb) => eb('topic', 'in', [...viewer.topics.keys()]);
  const rows = await db
    .selectFrom('events')
    .selectAll()
    .where('seq', '>', after)
    .where('seq', '<=', upTo)
    .where((eb) => (isStaff(viewer.role) ? followed(eb).or('staffToo', '=', 1) : followed(eb)))
    .orderBy('seq')
    .limit(limit)
    .execute();
  return rows.map(parse);
}

const selectEdge = (edge) => {
  const select = prepared((db) => db.selectFrom('events').select(db.fn[edge]('seq').as('seq')));
  return async (db) => (await select(db))[0].seq ?? 0;
};
export const oldestSeq = selectEdge('min');
export const newestSeq = selectEdge('max');

export async function newestEventAt(db) {
  const event = await db
    .selectFrom('events')
    .select('createdAt')
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return event && Date.parse(event.createdAt);
}

/** The newest event always stays, since the next is numbered from it. */
export async function dropOldEvents(tx) {
  const oldestKept = await tx
    .selectFrom('events')
    .select('seq')
    .where('createdAt', '>=', instant(Date.now() - KEPT_MS))
    .orderBy('seq')
    .limit(1)
    .executeTakeFirst();
  await tx
    .deleteFrom('events')
    .where('seq', '<', oldestKept?.seq ?? (await newestSeq(tx)))
    .execute();
}

/**
 * For a restore. Apps may hold cursors from after the backup was made, so numbering jumps past any
 * that a server could have reached by now, and every older cursor is answered with a reset.
 */
export async function restartEvents(tx) {
  const seq = Math.max(await newestSeq(tx), Date.now() * 100) + 2;
  await tx.deleteFrom('events').execute();
  await tx
    .insertInto('events')
    .values({ seq, ...to.servers, type: 'feed.restarted', data: '{}', createdAt: instant() })
    .execute();
}
