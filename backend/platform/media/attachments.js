import { findRow } from '../database/queries.js';
import { Refusal } from '../refusal.js';

const unknownPhoto = () => new Refusal(404, 'unknown_photo', 'No photo with that key was uploaded by you.');
const unknownDocument = () =>
  new Refusal(404, 'unknown_document', 'No PDF with that key was uploaded by you.');

/**
 * Makes `keys` the photos of one thing, and `documentKeys` its documents, in place of any that it had. Nulls are
 * passed over. A user can add only their own uploads. Gives the documents.
 */
export async function attachPhotos(tx, viewer, { kind, subjectId }, keys, documentKeys = []) {
  const before = await tx
    .deleteFrom('attachments')
    .where('subjectId', '=', subjectId)
    .where('kind', '=', kind)
    .returning('mediaId')
    .execute();

  async function attach(key, isDocument) {
    const row = await findRow(tx, 'media', key);
    const isAllowed = row?.ownerId === viewer.id || before.some(({ mediaId }) => mediaId === key);
    if (!isAllowed || Boolean(row.name) !== isDocument) throw isDocument ? unknownDocument() : unknownPhoto();
    await tx.insertInto('attachments').values({ mediaId: key, kind, subjectId }).execute();
    return { key, name: row.name, bytes: row.bytes };
  }

  for (const key of new Set(keys.filter(Boolean))) await attach(key, false);
  const documents = [];
  for (const key of new Set(documentKeys)) documents.push(await attach(key, true));
  return documents;
}

/** An unattached photo is its uploader's alone. After that, only what it is attached to decides. */
export async function maySeePhoto({ db, photoRules }, viewer, key) {
  const attachments = await db.selectFrom('attachments').selectAll().where('mediaId', '=', key).execute();
  if (attachments.length === 0) return (await findRow(db, 'media', key))?.ownerId === viewer.id;
  for (const { kind, subjectId } of attachments) {
    if (await photoRules.get(kind)(viewer, subjectId)) return true;
  }
  return false;
}
