import { MINUTE_MS } from '@ras/rules/durations';
import { TEXT_DELAY_MS, isPinned, startsTexts, wantsTexts } from '@ras/rules/news';
import { to } from '../../platform/events/audiences.js';
import { publish } from '../../platform/events/log.js';
import { instant } from '../../platform/time.js';
import { audienceOf, isSameAudience, isWider } from './audience.js';
import { POST_EVENTS } from './post-cache.js';
import { carryMarks, markRead, rememberReaders } from './reads.js';
import { findPost, insertPost, nextStamp, updatePost } from './store.js';

export const isDue = (post) => !post.publishAt || Date.parse(post.publishAt) <= Date.now();

/** Who is notified of a change: `first` and `again` are everyone, `added` is those whom it didn't reach before. */
async function announcementOf(tx, before, post, notify) {
  if (post.state === 'scheduled') return isDue(post) ? 'first' : null;
  if (post.state !== 'published') return null;
  if (notify) return 'again';
  return (await isWider(tx, before, post)) ? 'added' : null;
}

// Stamps only grow, so they stay ahead of a clock that was once ahead. A post still shows its true time.
const publication = (stamp) => ({
  state: 'published',
  publishAt: null,
  ...(stamp > Date.now() + MINUTE_MS
    ? { publishedAt: instant(), orderedAt: instant(stamp) }
    : { publishedAt: instant(stamp) }),
});

/** Texts that are already waiting keep their time, however often the post changes. */
function textsDueAt(before, post, announcement) {
  const now = Date.now();
  if (post.state !== 'published' || !wantsTexts(post, now)) return null;
  const starts = startsTexts(before, post, announcement !== null, now);
  return before.textsDueAt ?? (starts ? instant(now + TEXT_DELAY_MS) : null);
}

function settled(before, changed, stamp, announcement) {
  const post = { ...changed, stamp, ...(announcement === 'first' && publication(stamp)) };
  if (announcement) post.edition = stamp;
  if (post.pinned !== before.pinned || post.pinnedUntil !== before.pinnedUntil) {
    post.pinHistory = [...before.pinHistory, { stamp, pinned: post.pinned, pinnedUntil: post.pinnedUntil }];
  }
  return { ...post, textsDueAt: textsDueAt(before, post, announcement) };
}

async function announce(tx, before, post, announcement, writerId) {
  const tell = (audience, type, data) => publish(tx, audience, POST_EVENTS[type], { id: post.id, ...data });
  if (before.state === 'scheduled' && !announcement) return tell(to.staff, 'planned');
  if (before.state === 'published' && (post.state === 'withdrawn' || !isSameAudience(before, post))) {
    await tell(to.members, 'withdrawn', audienceOf(before));
  }
  if (post.state === 'withdrawn') return undefined;
  if (!announcement) return tell(to.members, 'changed');

  if (announcement === 'added') {
    await carryMarks(tx, before, post.edition);
    for (const type of ['changed', 'published'])
      await tell(to.members, type, { earlier: audienceOf(before) });
  } else {
    await tell(to.members, announcement === 'first' ? 'published' : 'renewed', { writerId });
  }
  return markRead(tx, writerId, post);
}

/** Stores a change with all that follows from it: going out when due, a new edition, texts and events. */
export async function savePost(tx, before, changed, { writerId = before.authorId, notify } = {}) {
  const announcement = await announcementOf(tx, before, changed, notify);
  const post = settled(before, changed, await nextStamp(tx), announcement);
  await (before.stamp ? updatePost : insertPost)(tx, post);
  if (before.edition && (announcement || !isSameAudience(before, post))) await rememberReaders(tx, before);
  await announce(tx, before, post, announcement, writerId);
  return post;
}

export const hasLapsedPin = (post) => post.pinned && !isPinned(post, Date.now());

// Each of these looks again, since another instance may have done it.

export async function publishIfDue(tx, id) {
  const post = await findPost(tx, id);
  if (post?.state === 'scheduled' && isDue(post)) await savePost(tx, post, post);
}

export async function endLapsedPin(tx, id) {
  const post = await findPost(tx, id);
  if (post && hasLapsedPin(post)) await savePost(tx, post, { ...post, pinned: false, pinnedUntil: null });
}
