import { MINUTE_MS } from '@ras/rules/durations';
import { isPinned, placeOf } from '@ras/rules/news';
import { many, moment, string, whole } from '../../platform/http/answers.js';
import { flag, object, orNull } from '../../platform/http/schemas.js';
import { instant } from '../../platform/time.js';
import { versionOf } from '../../platform/versions.js';
import { apartmentListOf } from './audience.js';

const TIMELESS = {
  id: string,
  kind: string,
  title: string,
  body: string,
  imageKey: orNull(string),
  files: many(object({ key: string, name: string, bytes: whole })),
  urgent: flag,
  entrances: orNull(many(whole)),
  isForChosen: flag,
  'apartmentIds?': { ...orNull(many(string)), description: 'For staff only' },
  pinnedUntil: orNull(moment),
  publishedAt: orNull(moment),
  'orderedAt?': { ...moment, description: 'Where present, the feed is ordered by it and not by publishedAt' },
  editedAt: orNull(moment),
  edition: orNull(whole),
  authorId: string,
  updates: many(object({ at: moment, text: string, endsAt: orNull(moment), restored: flag })),
  'startsAt?': orNull(moment),
  'service?': string,
  'endsAt?': moment,
  'restoredAt?': orNull(moment),
};

export const MANAGED_FIELDS = {
  ...TIMELESS,
  pinned: flag,
  publishAt: orNull(moment),
  textUnread: flag,
  fileKeys: many(string),
  apartmentList: orNull(string),
  version: string,
};

export const timelessAnswer = object(TIMELESS);
export const postAnswer = object({ ...TIMELESS, pinned: flag, read: flag });
export const managedAnswer = object(MANAGED_FIELDS);

/** A post that went out while the clock ran ahead keeps its place, but is not dated in the future. */
function datesOf(post) {
  if (Date.parse(post.publishedAt) > Date.now() + MINUTE_MS)
    return { publishedAt: instant(), orderedAt: placeOf(post) };
  return { publishedAt: post.publishedAt, ...(post.orderedAt && { orderedAt: post.orderedAt }) };
}

/** What a reader is shown, but for `pinned`, which depends on the time. Only staff learn whom else it is for. */
export const timelessFields = (post, toStaff) => ({
  id: post.id,
  kind: post.kind,
  title: post.title,
  body: post.body,
  imageKey: post.imageKey,
  files: post.files,
  urgent: post.urgent,
  entrances: post.entrances,
  isForChosen: post.apartmentIds !== null,
  ...(toStaff && { apartmentIds: post.apartmentIds }),
  pinnedUntil: post.pinnedUntil,
  ...datesOf(post),
  editedAt: post.editedAt,
  edition: post.edition,
  authorId: post.authorId,
  updates: post.updates,
  ...(post.kind !== 'notice' && { startsAt: post.startsAt }),
  ...(post.kind === 'outage' && { service: post.service, endsAt: post.endsAt, restoredAt: post.restoredAt }),
});

export const presentPost = (post, toStaff) => ({
  ...timelessFields(post, toStaff),
  pinned: isPinned(post, Date.now()),
});

export const versionOfPost = (post) => versionOf(post.stamp);

export const presentToManager = async (db, post) => ({
  ...presentPost(post, true),
  publishAt: post.publishAt,
  textUnread: post.textUnread,
  fileKeys: post.files.map(({ key }) => key),
  apartmentList: post.apartmentIds && (await apartmentListOf(db, post.apartmentIds)),
  version: versionOfPost(post),
});
