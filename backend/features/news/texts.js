import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@ras/rules/durations';
import { isOutageOver } from '@ras/rules/news';
import { urgentText } from '@ras/rules/news-input';
import { insertMany } from '../../platform/database/queries.js';
import { instant, offsetMinutes } from '../../platform/time.js';
import { linksIn } from './reach.js';
import { hasMarked } from './reads.js';
import { findPost } from './store.js';

// People are claimed a few at a time, so that a read or a withdrawal still stops the rest.
const BATCH = 20;
// The server starts listening only after its jobs have run once. The next run goes on from here.
const RUN_MS = 5 * SECOND_MS;
const RETRY_AFTER_MS = 5 * MINUTE_MS;
const RETRY_FOR_MS = HOUR_MS;

const textsOf = (eb, post) => eb.selectFrom('urgentTexts').select('userId').where('postId', '=', post.id);

const stillToText = (tx, post) =>
  linksIn(tx, post.entrances)
    .select(['userId', 'phone'])
    .distinct()
    .where((eb) => eb.not(hasMarked(post.edition)(eb)))
    .where('users.id', 'not in', textsOf(tx, post))
    .limit(BATCH)
    .execute();

async function finishRound(tx, post) {
  const mayRetry = Date.now() < post.stamp + RETRY_FOR_MS;
  const unsent = tx.deleteFrom('urgentTexts').where('postId', '=', post.id).where('outcome', '=', 'unsent');
  const retries = mayRetry ? await unsent.returning('userId').execute() : [];
  const textsDueAt = retries.length > 0 ? instant(Date.now() + RETRY_AFTER_MS) : null;
  await tx.updateTable('posts').set({ textsDueAt }).where('id', '=', post.id).execute();
}

/** A text is recorded before it is sent, so neither a crash nor a second instance can send it twice. */
async function claimBatch(tx, id) {
  const post = await findPost(tx, id);
  if (!post?.textsDueAt || post.textsDueAt > instant()) return null;
  const people = isOutageOver(post, Date.now()) ? [] : await stillToText(tx, post);
  if (people.length === 0) {
    await finishRound(tx, post);
    return null;
  }
  await insertMany(
    tx,
    'urgentTexts',
    people.map(({ userId }) => ({ postId: id, userId, outcome: 'sent' })),
  );
  return { post, people };
}

export async function sendUrgentTexts({ db, write, sms, settings }) {
  const stopAt = performance.now() + RUN_MS;
  const due = await db.selectFrom('posts').select('id').where('textsDueAt', '<=', instant()).execute();

  async function send(postId, { userId, phone }, text) {
    try {
      await sms.send({ phone, text });
    } catch ({ notSent }) {
      await write((tx) =>
        tx
          .updateTable('urgentTexts')
          .set({ outcome: notSent ? 'unsent' : 'unknown' })
          .where('postId', '=', postId)
          .where('userId', '=', userId)
          .execute(),
      );
    }
  }

  for (const { id } of due) {
    do {
      const batch = await write((tx) => claimBatch(tx, id));
      if (!batch) break;
      const { associationName, timeZone } = await settings();
      const text = urgentText(batch.post, { associationName, utcOffsetMinutes: offsetMinutes(timeZone) });
      await Promise.all(batch.people.map((person) => send(id, person, text)));
    } while (performance.now() < stopAt);
  }
}
