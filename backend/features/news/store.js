import { isPinned } from '@ras/rules/news';
import { findRow, prepared } from '../../platform/database/queries.js';
import { notFound } from '../../platform/refusal.js';

export const postFromRow = (row) => ({
  ...row,
  urgent: row.urgent === 1,
  pinned: row.pinned === 1,
  textUnread: row.textUnread === 1,
  entrances: row.entrances && JSON.parse(row.entrances),
  pinHistory: JSON.parse(row.pinHistory),
  updates: JSON.parse(row.updates),
});

export const rowOfPost = (post) => ({
  ...post,
  urgent: Number(post.urgent),
  pinned: Number(post.pinned),
  textUnread: Number(post.textUnread),
  entrances: post.entrances && JSON.stringify(post.entrances),
  pinHistory: JSON.stringify(post.pinHistory),
  updates: JSON.stringify(post.updates),
});

export const BLANK_POST = {
  state: 'scheduled',
  kind: 'notice',
  imageKey: null,
  urgent: false,
  entrances: null,
  pinned: false,
  pinnedUntil: null,
  pinHistory: [],
  service: null,
  startsAt: null,
  endsAt: null,
  restoredAt: null,
  updates: [],
  publishAt: null,
  publishedAt: null,
  editedAt: null,
  textUnread: false,
  textsDueAt: null,
  edition: null,
};

const selectLastStamp = prepared((db) => db.selectFrom('posts').select(db.fn.max('stamp').as('stamp')));

/** The time in epoch milliseconds, moved on where needed so that every change has a greater one than the last. */
export async function nextStamp(tx) {
  const [{ stamp }] = await selectLastStamp(tx);
  return Math.max(Date.now(), stamp + 1);
}

export async function findPost(tx, id) {
  const row = await findRow(tx, 'posts', id);
  return row && row.state !== 'withdrawn' ? postFromRow(row) : null;
}

export const requirePost = async (tx, id) => (await findPost(tx, id)) ?? Promise.reject(notFound());

export const insertPost = (tx, post) => tx.insertInto('posts').values(rowOfPost(post)).execute();

export const updatePost = (tx, post) =>
  tx.updateTable('posts').set(rowOfPost(post)).where('id', '=', post.id).execute();

/** What every reader is shown, but for `pinned`, which also depends on the time. */
export const timelessFields = (post) => ({
  id: post.id,
  kind: post.kind,
  title: post.title,
  body: post.body,
  imageKey: post.imageKey,
  urgent: post.urgent,
  entrances: post.entrances,
  pinnedUntil: post.pinnedUntil,
  publishedAt: post.publishedAt,
  editedAt: post.editedAt,
  edition: post.edition,
  authorId: post.authorId,
  updates: post.updates,
  ...(post.kind !== 'notice' && { startsAt: post.startsAt }),
  ...(post.kind === 'outage' && { service: post.service, endsAt: post.endsAt, restoredAt: post.restoredAt }),
});

export const presentPost = (post) => ({ ...timelessFields(post), pinned: isPinned(post, Date.now()) });

export const presentToManager = (post) => ({
  ...presentPost(post),
  publishAt: post.publishAt,
  textUnread: post.textUnread,
});
