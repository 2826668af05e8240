import { DAY_MS } from '@ras/rules/durations';
import { isPinned } from '@ras/rules/news';
import { sql } from 'kysely';
import { cachedByUser } from '../../platform/access/user-cache.js';
import { prepared } from '../../platform/database/queries.js';
import { to } from '../../platform/events/audiences.js';
import { publish } from '../../platform/events/log.js';
import { linksIn } from './audience.js';
import { joinedAt } from './post-cache.js';

// A mark names an edition, not a post. Notifying again starts a new edition, which no earlier mark covers.
const READ = 'news.read';
const MARKS_CARRIED = 'news.marks_carried';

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

const concernsNewcomers = (post, now) => isPinned(post, now) || (post.urgent && now < post.edition + DAY_MS);

/** Gives `readTestOf(viewer)`, which resolves to `(post) => read`. A user's marks are kept until they change. */
export function createReadTests({ db, feed }) {
  const isMark = ({ type }) => type === READ;
  const slotOf = cachedByUser(feed, isMark, async () => ({}));
  // Carrying marks over changes everyone's at once.
  let carries = 0;
  feed.listen((events) => (carries += events.filter(({ type }) => type === MARKS_CARRIED).length));

  async function reload(slot, userId) {
    const loadedAfter = carries;
    return Object.assign(slot, await loadMarks(db, userId), { loadedAfter });
  }

  return async (viewer) => {
    const slot = await slotOf(viewer.id);
    const { upTo, editions } = slot.loadedAfter === carries ? slot : await reload(slot, viewer.id);
    const joined = joinedAt(viewer);
    const now = Date.now();
    return (post) =>
      post.edition <= upTo ||
      (post.edition < joined && !concernsNewcomers(post, now)) ||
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
  for (const table of ['readMarks', 'readAllMarks', 'earlierReaders'])
    await tx.deleteFrom(table).where('userId', '=', userId).execute();
}

/** For a query with a `user` column: whether they have marked the edition, by itself or with all the rest. */
export const hasMarked =
  (edition, user = 'residencies.userId') =>
  (eb) =>
    eb.or([
      eb(user, 'in', eb.selectFrom('readMarks').select('userId').where('edition', '=', edition)),
      eb(user, 'in', eb.selectFrom('readAllMarks').select('userId').where('upTo', '>=', edition)),
    ]);

/** For a query over links: whether that user has read the post in any edition. */
export const hasSeen = (post) => (eb) =>
  eb.or([
    hasMarked(post.edition)(eb),
    eb(
      'residencies.userId',
      'in',
      eb.selectFrom('earlierReaders').select('userId').where('postId', '=', post.id),
    ),
  ]);

/** For a mark that comes after the post has moved on to another edition. */
export const noteEarlierReader = (tx, userId, post) =>
  tx
    .insertInto('earlierReaders')
    .values({ postId: post.id, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

// "Mark all read" also covers posts that were never addressed to that user.
const readersOf = (tx, post) =>
  tx
    .selectFrom('users')
    .where(hasMarked(post.edition, 'users.id'))
    .where((eb) => eb('role', '!=', 'resident').or('users.id', 'in', linksIn(tx, post).select('userId')));

const addReaders = (tx, post, table, column, value) =>
  tx
    .insertInto(table)
    .columns(['userId', column])
    .expression(readersOf(tx, post).select(['users.id', sql.lit(value).as(column)]))
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** Call it when a post gets a new edition or audience, so that who has seen it is not forgotten. */
export const rememberReaders = (tx, post) => addReaders(tx, post, 'earlierReaders', 'postId', post.id);

/** For an edition that is new only to people whom the post did not reach before. */
export async function carryMarks(tx, before, edition) {
  await addReaders(tx, before, 'readMarks', 'edition', edition);
  await publish(tx, to.servers, MARKS_CARRIED);
}
