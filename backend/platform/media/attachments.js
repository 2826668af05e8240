import { findRow } from '../database/queries.js';
import { Refusal } from '../refusal.js';

/**
 * Makes `keys` the photos of one thing, in place of any that it had. Nulls are passed over.
 * A user can add only their own uploads.
 */
export async function attachPhotos(tx, viewer, { kind, subjectId }, keys) {
  const before = await tx
    .deleteFrom('attachments')
    .where('subjectId', '=', subjectId)
    .where('kind', '=', kind)
    .returning('mediaId')
    .execute();
  for (const key of new Set(keys.filter(Boolean))) {
    const kept = before.some(({ mediaId }) => mediaId === key);
    if (!kept && (await findRow(tx, 'media', key))?.ownerId !== viewer.id) {
      throw new Refusal(404, 'unknown_photo', 'No photo with that key was uploaded by you.');
    }
    await tx.insertInto('attachments').values({ mediaId: key, kind, subjectId }).execute();
  }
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
