import { isPinned } from '@ras/rules/news';
import { cachedByUser } from '../../platform/access/user-cache.js';
import { prepared } from '../../platform/database/queries.js';
import { to } from '../../platform/events/audiences.js';
import { publish } from '../../platform/events/log.js';
import { joinedAt } from './board.js';

// A mark names an edition, not a post. Notifying again starts a new edition, which no earlier mark covers.
const READ = 'news.read';

const selectMarks = prepared((db, { userId }) =>
  db.selectFrom('readMarks').select('edition').where('userId', '=', userId).orderBy('edition'),
);
const selectReadAll = prepared((db, { userId }) =>
  db.selectFrom('readAllMarks').select('upTo').where('userId', '=', userId),
);

async function loadMarks(db, userId) {
  const marks = await selectMarks(db, { userId });
  const [readAll] = await selectReadAll(db, { userId });
  return { upTo: readAll?.upTo ?? 0, editions: Float64Array.from(marks, (mark) => mark.edition) };
}

function holds(sorted, value) {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sorted[middle] < value) low = middle + 1;
    else high = middle;
  }
  return sorted[low] === value;
}

/** Gives `readTestOf(viewer)`, which resolves to `(post) => read`. A user's marks are kept until they change. */
export function createReadTests({ db, feed }) {
  const isMark = ({ type }) => type === READ;
  const marksOf = cachedByUser(feed, isMark, (userId) => loadMarks(db, userId));

  return async (viewer) => {
    const { upTo, editions } = await marksOf(viewer.id);
    const joined = Date.parse(joinedAt(viewer));
    const now = Date.now();
    return (post) =>
      post.edition <= upTo ||
      (post.edition < joined && !isPinned(post, now)) ||
      holds(editions, post.edition);
  };
}

export async function markRead(tx, userId, { id, edition }) {
  const added = await tx
    .insertInto('readMarks')
    .values({ userId, edition })
    .onConflict((conflict) => conflict.doNothing())
    .returning('edition')
    .executeTakeFirst();
  if (added) await publish(tx, to.user(userId), READ, { userId, id, edition });
}

export async function markAllRead(tx, userId, upTo) {
  const moved = await tx
    .insertInto('readAllMarks')
    .values({ userId, upTo })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet({ upTo }).where('readAllMarks.upTo', '<', upTo),
    )
    .returning('upTo')
    .executeTakeFirst();
  if (!moved) return;
  await tx.deleteFrom('readMarks').where('userId', '=', userId).where('edition', '<=', upTo).execute();
  await publish(tx, to.user(userId), READ, { userId, upTo });
}

export async function forgetReader(tx, userId) {
  for (const table of ['readMarks', 'readAllMarks'])
    await tx.deleteFrom(table).where('userId', '=', userId).execute();
}

/** For a query over `users`: whether that user has marked the edition, by itself or with all the rest. */
export const hasMarked = (edition) => (eb) =>
  eb.or([
    eb('users.id', 'in', eb.selectFrom('readMarks').select('userId').where('edition', '=', edition)),
    eb('users.id', 'in', eb.selectFrom('readAllMarks').select('userId').where('upTo', '>=', edition)),
  ]);
