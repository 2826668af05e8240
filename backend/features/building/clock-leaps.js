import { DAY_MS } from '@ras/rules/durations';
import { accessChanged } from '../../platform/access/viewers.js';
import { instant } from '../../platform/time.js';

const LEAP_MS = 7 * DAY_MS;
const STAMPS = [
  { table: 'residencies', column: 'linkedAt', user: 'userId' },
  { table: 'users', column: 'firstLinkedAt', user: 'id' },
  { table: 'users', column: 'createdAt', user: 'id' },
];

/**
 * The instant just before the clock leapt ahead of now, by the order of events. Null if they show no such leap:
 * then it is the present clock that is slow, and the stamps are right.
 */
async function startOfLeap(db, now) {
  const events = db.selectFrom('events').select(['seq', 'createdAt']).limit(1);
  const ahead = await events.where('createdAt', '>', now).orderBy('seq').executeTakeFirst();
  const before =
    ahead && (await events.where('seq', '<', ahead.seq).orderBy('seq', 'desc').executeTakeFirst());
  if (!before || Date.parse(ahead.createdAt) - Date.parse(before.createdAt) < LEAP_MS) return null;
  return instant(Date.parse(before.createdAt) + 1);
}

/** A resident sees things from the moment of their link, so one dated months ahead would hide all that is new. */
export async function redateLinksFromTheFuture({ db, write }) {
  const now = instant();
  for (const { table, column, user } of STAMPS) {
    if (!(await db.selectFrom(table).select(user).where(column, '>', now).limit(1).executeTakeFirst()))
      continue;
    const start = await startOfLeap(db, now);
    if (!start) return;
    await write(async (tx) => {
      const rows = await tx
        .updateTable(table)
        .set({ [column]: start })
        .where(column, '>', instant())
        .returning(user)
        .execute();
      for (const row of rows) await accessChanged(tx, row[user]);
    });
  }
}
