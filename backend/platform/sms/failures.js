import { DAY_MS } from '@ras/rules/durations';
import { timeOrderedId } from '../database/queries.js';
import { instant } from '../time.js';

const unmended = (query) => query.where('mended', '=', 0);

async function noteFailure(tx, code) {
  await tx
    .deleteFrom('textFailures')
    .where('failedAt', '<', instant(Date.now() - DAY_MS))
    .execute();
  await tx
    .insertInto('textFailures')
    .values({ id: timeOrderedId(), failedAt: instant(), code, mended: 0 })
    .execute();
}

export async function noteTextSent({ db, write }) {
  if (await unmended(db.selectFrom('textFailures').select('id')).limit(1).executeTakeFirst())
    await write((tx) => unmended(tx.updateTable('textFailures').set({ mended: 1 })).execute());
}

/** The same sender, with its failures kept in the database, where the manager and `ras status` see them. */
export function recordingFailures(context, sms) {
  // A text's outcome stands even when the database is away.
  const unrecorded = (err) => context.log.warn({ err }, "could not record a text's outcome");
  return {
    ...sms,
    async send(message) {
      try {
        await sms.send(message);
      } catch (error) {
        await context.write((tx) => noteFailure(tx, error.code)).catch(unrecorded);
        throw error;
      }
      await noteTextSent(context).catch(unrecorded);
    },
  };
}

/** `isFailing` lasts from a failure until a text goes out. `failures` counts the last day's. */
export async function describeTexts({ db, config }) {
  const now = Date.now();
  const all = db.selectFrom('textFailures');
  const { count } = await all
    .select(db.fn.countAll().as('count'))
    .where('failedAt', '>', instant(now - DAY_MS))
    .where('failedAt', '<=', instant(now))
    .executeTakeFirst();
  const last = await all
    .selectAll()
    .orderBy('mended')
    .orderBy('failedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    isSetUp: config.sms !== 'log',
    isFailing: last?.mended === 0,
    failures: count,
    lastFailure: last ? { at: last.failedAt, code: last.code } : null,
  };
}
