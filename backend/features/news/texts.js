import { TEXT_DELAY_MS, wantsTexts } from '@ras/rules/news';
import { urgentText } from '@ras/rules/news-input';
import { readSettings } from '../../platform/settings.js';
import { queueTexts, textedAbout } from '../../platform/texts/queue.js';
import { sendQueuedTexts } from '../../platform/texts/sending.js';
import { instant, offsetMinutes } from '../../platform/time.js';
import { linksIn } from './audience.js';
import { hasSeen } from './reads.js';
import { findPost } from './store.js';

const KIND = 'post';

export const topicOf = (post) => ({ kind: KIND, subject: post.id });

export const nonReaders = (db, post) => linksIn(db, post).where((eb) => eb.not(hasSeen(post)(eb)));

/** Who would get a text if the post went to `audience`. Only those whom it reaches today can have seen it. */
export const stillToText = (db, post, audience = post) =>
  linksIn(db, audience)
    .where('userId', 'not in', linksIn(db, post).where(hasSeen(post)).select('userId'))
    .where('userId', 'not in', textedAbout(db, topicOf(post)));

// Texts are never due further ahead than the delay, unless the clock was wrong then.
const postsDue = (db) =>
  db
    .selectFrom('posts')
    .select('id')
    .where((eb) =>
      eb('textsDueAt', '<=', instant()).or('textsDueAt', '>', instant(Date.now() + TEXT_DELAY_MS)),
    );

async function queueNonReaders(tx) {
  for (const { id } of await postsDue(tx).execute()) {
    const post = await findPost(tx, id);
    if (wantsTexts(post, Date.now()))
      await queueTexts(tx, topicOf(post), nonReaders(tx, post).select('userId'));
    await tx.updateTable('posts').set({ textsDueAt: null }).where('id', '=', id).execute();
  }
}

async function compose(tx, id, userIds) {
  const post = await findPost(tx, id);
  if (!post || !wantsTexts(post, Date.now())) return () => null;
  const { associationName, timeZone } = await readSettings(tx);
  const text = urgentText(post, { associationName, utcOffsetMinutes: offsetMinutes(timeZone) });
  const people = await nonReaders(tx, post).select('userId').where('userId', 'in', userIds).execute();
  return (userId) => people.some((person) => person.userId === userId) && text;
}

export async function sendUrgentTexts(context) {
  if (await postsDue(context.db).executeTakeFirst()) await context.write(queueNonReaders);
  await sendQueuedTexts(context, KIND, compose);
}
