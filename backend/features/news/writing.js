import { randomUUID } from 'node:crypto';
import { TEXT_DELAY_MS, isPinned } from '@ras/rules/news';
import { UPDATE_LIMITS, postProblems } from '@ras/rules/news-input';
import { to } from '../../platform/events/audiences.js';
import { publish } from '../../platform/events/log.js';
import { attachPhotos } from '../../platform/media/attachments.js';
import { Refusal } from '../../platform/refusal.js';
import { instant } from '../../platform/time.js';
import { POST_EVENTS } from './board.js';
import { markRead } from './reads.js';
import { BLANK_POST, findPost, insertPost, nextStamp, requirePost, updatePost } from './store.js';

const INSTANTS = ['pinnedUntil', 'publishAt', 'startsAt', 'endsAt'];
const CONTENT = ['kind', 'title', 'body', 'imageKey', 'service', 'startsAt', 'endsAt'];
const PROBLEMS = {
  required: 'is required',
  too_long: 'is too long',
  before_start: 'must be after startsAt',
  not_urgent: 'is only for an urgent post',
};

const wantsTexts = (post) => post.state === 'published' && post.urgent && post.textUnread;
const isDue = (post) => !post.publishAt || Date.parse(post.publishAt) <= Date.now();
const setImage = (tx, viewer, { id, imageKey }) =>
  attachPhotos(tx, viewer, { kind: 'post', subjectId: id }, [imageKey]);

function withFields(before, fields) {
  const post = { ...before, ...fields };
  for (const name of INSTANTS) post[name] &&= instant(Date.parse(post[name]));
  post.entrances = post.entrances?.length ? [...new Set(post.entrances)].sort((a, b) => a - b) : null;
  if (fields.urgent === false) post.textUnread = fields.textUnread ?? false;
  const isPinnedAnew = fields.pinned && fields.pinnedUntil === undefined && !isPinned(before, Date.now());
  if (!post.pinned || isPinnedAnew) post.pinnedUntil = null;
  if (post.kind !== 'outage') Object.assign(post, { service: null, endsAt: null, restoredAt: null });
  if (post.kind === 'notice') post.startsAt = null;

  const [field, problem] = Object.entries(postProblems(post))[0] ?? [];
  if (field) throw new Refusal(422, 'invalid_post', `${field} ${PROBLEMS[problem]}.`, { field, problem });
  return post;
}

/** Adds all that follows from a change: its stamp, going out when due, a new edition, and the time for texts. */
async function settled(tx, before, changed, { notify } = {}) {
  const stamp = await nextStamp(tx);
  const post = { ...changed, stamp };
  if (post.pinned !== before.pinned || post.pinnedUntil !== before.pinnedUntil) {
    post.pinHistory = [...before.pinHistory, { stamp, pinned: post.pinned, pinnedUntil: post.pinnedUntil }];
  }
  if (post.state === 'scheduled' && isDue(post)) {
    Object.assign(post, { state: 'published', publishAt: null, publishedAt: instant(stamp), edition: stamp });
  } else if (post.state === 'published' && notify) {
    post.edition = stamp;
  }
  if (!wantsTexts(post)) post.textsDueAt = null;
  else if (!wantsTexts(before) || post.edition === stamp) post.textsDueAt = instant(stamp + TEXT_DELAY_MS);
  return post;
}

async function announce(tx, before, post, writerId) {
  const { id } = post;
  if (before.state === 'scheduled' && post.state !== 'published') {
    await publish(tx, to.staff, POST_EVENTS.planned, { id });
    return;
  }
  const mayHaveLostReaders = post.state === 'withdrawn' || `${before.entrances}` !== `${post.entrances}`;
  if (before.state === 'published' && mayHaveLostReaders) {
    await publish(tx, to.members, POST_EVENTS.withdrawn, { id, entrances: before.entrances });
  }
  if (post.state === 'withdrawn') return;
  if (post.edition === before.edition) {
    await publish(tx, to.members, POST_EVENTS.changed, { id });
    return;
  }
  await publish(tx, to.members, before.edition ? POST_EVENTS.renewed : POST_EVENTS.published, {
    id,
    writerId,
  });
  await markRead(tx, writerId, post);
}

async function save(tx, before, changed, { writerId = before.authorId, notify } = {}) {
  const post = await settled(tx, before, changed, { notify });
  await updatePost(tx, post);
  await announce(tx, before, post, writerId);
  return post;
}

export async function createPost(tx, viewer, fields) {
  const blank = { ...BLANK_POST, id: randomUUID(), authorId: viewer.id };
  const post = await settled(tx, blank, withFields(blank, fields));
  await insertPost(tx, post);
  if (post.imageKey) await setImage(tx, viewer, post);
  await announce(tx, blank, post, viewer.id);
  return post;
}

export async function editPost(tx, viewer, id, { notify, ...fields }) {
  const before = await requirePost(tx, id);
  const post = withFields(before, fields);
  if (before.state === 'published') {
    if (!isDue(post)) throw new Refusal(409, 'already_published', 'This post has been published already.');
    post.publishAt = null;
    if (CONTENT.some((name) => post[name] !== before[name])) post.editedAt = instant();
  }
  await setImage(tx, viewer, post);
  return save(tx, before, post, { writerId: viewer.id, notify });
}

export async function withdrawPost(tx, viewer, id) {
  const before = await requirePost(tx, id);
  await setImage(tx, viewer, { id });
  await save(tx, before, { ...before, state: 'withdrawn', imageKey: null });
}

/** A new end also takes back "restored", for when the service fails again. */
export async function addOutageUpdate(tx, viewer, id, { text = '', endsAt, restored = false, notify }) {
  const before = await requirePost(tx, id);
  if (before.kind !== 'outage' || before.state !== 'published') {
    throw new Refusal(409, 'not_an_outage', 'Only a published outage takes updates.');
  }
  if (!text.trim() && !endsAt && !restored) {
    throw new Refusal(422, 'empty_update', 'An update needs a text, a new end, or restored.');
  }
  const limit = UPDATE_LIMITS.perPost;
  if (before.updates.length >= limit) {
    throw new Refusal(422, 'too_many_updates', `A post takes at most ${limit} updates.`, { limit });
  }
  const post = withFields(before, endsAt ? { endsAt, restoredAt: null } : {});
  if (restored) post.restoredAt = instant();
  post.updates = [...before.updates, { at: instant(), text, endsAt: endsAt ? post.endsAt : null, restored }];
  return save(tx, before, post, { writerId: viewer.id, notify });
}

const hasLapsedPin = (post) => post.pinned && !isPinned(post, Date.now());

export const isOverdue = (post) => (post.state === 'scheduled' ? isDue(post) : hasLapsedPin(post));

/** Publishes a post whose time has come, or ends its pin, unless another instance has done so. */
export async function catchUpPost(tx, id) {
  const before = await findPost(tx, id);
  if (!before || !isOverdue(before)) return;
  await save(tx, before, hasLapsedPin(before) ? { ...before, pinned: false, pinnedUntil: null } : before);
}
