import { isOutageOver } from '@ras/rules/news';
import { urgentText } from '@ras/rules/news-input';
import { readSettings } from '../../platform/settings.js';
import { queueTexts } from '../../platform/texts/queue.js';
import { sendQueuedTexts } from '../../platform/texts/sending.js';
import { instant, offsetMinutes } from '../../platform/time.js';
import { linksIn } from './reach.js';
import { hasMarked } from './reads.js';
import { findPost } from './store.js';

const nonReaders = (tx, post) =>
  linksIn(tx, post.entrances)
    .select('userId')
    .where((eb) => eb.not(hasMarked(post.edition)(eb)));

async function queueNonReaders(tx, id) {
  const post = await findPost(tx, id);
  if (!post?.textsDueAt || post.textsDueAt > instant()) return;
  await queueTexts(tx, { kind: 'post', subject: id }, nonReaders(tx, post));
  await tx.updateTable('posts').set({ textsDueAt: null }).where('id', '=', id).execute();
}

async function compose(tx, id, userIds) {
  const post = await findPost(tx, id);
  if (!post?.textUnread || isOutageOver(post, Date.now())) return () => null;
  const { associationName, timeZone } = await readSettings(tx);
  const text = urgentText(post, { associationName, utcOffsetMinutes: offsetMinutes(timeZone) });
  const people = await nonReaders(tx, post).where('userId', 'in', userIds).execute();
  return (userId) => people.some((person) => person.userId === userId) && text;
}

export async function sendUrgentTexts(context) {
  const { db, write } = context;
  const due = await db.selectFrom('posts').select('id').where('textsDueAt', '<=', instant()).execute();
  for (const { id } of due) await write((tx) => queueNonReaders(tx, id));
  await sendQueuedTexts(context, 'post', compose);
}
