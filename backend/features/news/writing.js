import { randomUUID } from 'node:crypto';
import { eventEnd, isEventAhead, isPinned, restorationAfterEdit } from '@ras/rules/news';
import { UPDATE_LIMITS, endsBeforeItIsOut, postProblems } from '@ras/rules/news-input';
import { attachPhotos } from '../../platform/media/attachments.js';
import { Refusal } from '../../platform/refusal.js';
import { instant } from '../../platform/time.js';
import { refuseIfMovedOn } from '../../platform/versions.js';
import { chosenApartments } from './audience.js';
import { versionOfPost } from './present.js';
import { isDue, savePost } from './saving.js';
import { BLANK_POST, requirePost } from './store.js';

const INSTANTS = ['pinnedUntil', 'publishAt', 'startsAt', 'endsAt'];
const CONTENT = ['kind', 'title', 'body', 'imageKey', 'files', 'service', 'startsAt', 'endsAt'];
const PROBLEMS = {
  required: 'is required',
  too_long: 'is too long',
  before_start: 'must be after startsAt',
  over: 'must be after the post goes out. To end an outage early, mark it restored',
  not_urgent: 'is only for an urgent post',
};

const stored = (time) => time && instant(Date.parse(time));
const contentOf = (post) => JSON.stringify(CONTENT.map((name) => post[name]));

/** Unless a time is given, the pin of a meeting or an outage ends with it, and follows it when it moves. */
function pinEnd(before, post, fields) {
  const now = Date.now();
  if (!post.pinned) return null;
  if (fields.pinnedUntil !== undefined) return post.pinnedUntil;
  if (fields.pinned && !isPinned(before, now)) return isEventAhead(post, now) ? eventEnd(post) : null;
  return before.pinnedUntil && before.pinnedUntil === eventEnd(before) ? eventEnd(post) : before.pinnedUntil;
}

function withFields(before, fields) {
  const post = { ...before, ...fields };
  for (const name of INSTANTS) post[name] = stored(post[name]);
  post.entrances = post.entrances?.length ? [...new Set(post.entrances)].sort((a, b) => a - b) : null;
  if (fields.urgent === false) post.textUnread = fields.textUnread ?? false;
  if (post.kind !== 'outage') Object.assign(post, { service: null, endsAt: null });
  if (post.kind === 'notice') post.startsAt = null;
  if (fields.restoredAt === undefined) post.restoredAt = restorationAfterEdit(before, post);
  post.pinnedUntil = pinEnd(before, post, fields);

  const problems = postProblems(post);
  if (endsBeforeItIsOut(before, post, Date.now())) problems.endsAt ??= 'over';
  const [field, problem] = Object.entries(problems)[0] ?? [];
  if (field) throw new Refusal(422, 'invalid_post', `${field} ${PROBLEMS[problem]}.`, { field, problem });
  return post;
}

const attach = (tx, viewer, { id, imageKey }, fileKeys) =>
  attachPhotos(tx, viewer, { kind: 'post', subjectId: id }, [imageKey], fileKeys);

async function edited(tx, viewer, before, given) {
  const { fileKeys = before.files.map(({ key }) => key), apartmentList: _typed, ...fields } = given;
  const chosen = await chosenApartments(tx, given);
  const post = withFields(before, {
    ...fields,
    apartmentIds: chosen === undefined ? before.apartmentIds : chosen,
  });
  return { ...post, files: await attach(tx, viewer, post, fileKeys) };
}

async function postAt(tx, id, version) {
  const post = await requirePost(tx, id);
  refuseIfMovedOn(version, versionOfPost(post));
  return post;
}

export async function createPost(tx, viewer, fields) {
  const blank = { ...BLANK_POST, id: randomUUID(), authorId: viewer.id };
  return savePost(tx, blank, await edited(tx, viewer, blank, fields));
}

export async function editPost(tx, viewer, { notify, version, ...fields }, id) {
  const before = await postAt(tx, id, version);
  const isOut = before.state === 'published';
  if (isOut && !isDue(fields)) {
    throw new Refusal(409, 'already_published', 'This post has been published already.');
  }
  const post = await edited(tx, viewer, before, isOut ? { ...fields, publishAt: null } : fields);
  if (isOut && contentOf(post) !== contentOf(before)) post.editedAt = instant();
  return savePost(tx, before, post, { writerId: viewer.id, notify });
}

export async function withdrawPost(tx, viewer, id) {
  const before = await requirePost(tx, id);
  await attach(tx, viewer, { id });
  await savePost(tx, before, { ...before, state: 'withdrawn', imageKey: null, files: [] });
}

/** A note leaves the state alone. A new end takes back "restored", and so does `offAgain` with the same end. */
export async function addOutageUpdate(tx, viewer, { text = '', notify, version, ...asked }, id) {
  const before = await postAt(tx, id, version);
  if (before.kind !== 'outage' || before.state !== 'published') {
    throw new Refusal(409, 'not_an_outage', 'Only a published outage takes updates.');
  }
  const end = stored(asked.endsAt) ?? before.endsAt;
  const endsAt = end !== before.endsAt || (asked.offAgain && before.restoredAt) ? end : null;
  const restored = Boolean(asked.restored && (endsAt || !before.restoredAt));
  if (!text.trim() && !endsAt && !restored) {
    throw new Refusal(422, 'empty_update', 'An update needs a text, a new end, or restored.');
  }
  // Saying that it is over must always be possible.
  const limit = UPDATE_LIMITS.perPost;
  if (before.updates.length >= limit && (endsAt || !restored)) {
    throw new Refusal(422, 'too_many_updates', `A post takes at most ${limit} updates.`, { limit });
  }
  const at = instant();
  const restoredAt = restored ? at : endsAt ? null : before.restoredAt;
  const post = withFields(before, { endsAt: end, restoredAt });
  post.updates = [...before.updates, { at, text, endsAt, restored }];
  return savePost(tx, before, post, { writerId: viewer.id, notify });
}
