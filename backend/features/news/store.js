import { findRow, prepared } from '../../platform/database/queries.js';
import { notFound } from '../../platform/refusal.js';

export const postFromRow = (row) => ({
  ...row,
  urgent: row.urgent === 1,
  pinned: row.pinned === 1,
  textUnread: row.textUnread === 1,
  entrances: row.entrances && JSON.parse(row.entrances),
  apartmentIds: row.apartmentIds && JSON.parse(row.apartmentIds),
  files: JSON.parse(row.files),
  pinHistory: JSON.parse(row.pinHistory),
  updates: JSON.parse(row.updates),
});

export const rowOfPost = (post) => ({
  ...post,
  urgent: Number(post.urgent),
  pinned: Number(post.pinned),
  textUnread: Number(post.textUnread),
  entrances: post.entrances && JSON.stringify(post.entrances),
  apartmentIds: post.apartmentIds && JSON.stringify(post.apartmentIds),
  files: JSON.stringify(post.files),
  pinHistory: JSON.stringify(post.pinHistory),
  updates: JSON.stringify(post.updates),
});

export const BLANK_POST = {
  state: 'scheduled',
  kind: 'notice',
  imageKey: null,
  urgent: false,
  entrances: null,
  apartmentIds: null,
  files: [],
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
  orderedAt: null,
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
