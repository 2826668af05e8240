import { canSee } from '../../platform/access/rules.js';
import { attachPhotos } from '../../platform/media/attachments.js';
import { forbidden } from '../../platform/refusal.js';
import { metersChanged } from './entries.js';
import { presentOwnEntry } from './present.js';

export const PHOTO_KIND = 'reading';

async function isOnReadingOf(tx, viewer, apartmentId, key) {
  const readings = await tx
    .selectFrom('attachments')
    .innerJoin('meterEntries', 'meterEntries.id', 'attachments.subjectId')
    .innerJoin('meters', 'meters.id', 'meterEntries.meterId')
    .select('meterEntries.createdAt')
    .where('mediaId', '=', key)
    .where('attachments.kind', '=', PHOTO_KIND)
    .where('meters.apartmentId', '=', apartmentId)
    .execute();
  return readings.some(({ createdAt }) => canSee(viewer, apartmentId, createdAt));
}

/** A photo is the viewer's own upload, or follows its value from another reading of the apartment. */
export async function setPhoto(tx, viewer, { id: subjectId, apartmentId }, key) {
  const subject = { kind: PHOTO_KIND, subjectId };
  const isMoved = key !== null && (await isOnReadingOf(tx, viewer, apartmentId, key));
  await attachPhotos(tx, viewer, subject, isMoved ? [] : [key]);
  if (isMoved)
    await tx
      .insertInto('attachments')
      .values({ mediaId: key, ...subject })
      .execute();
}

export async function changeReadingPhoto(tx, viewer, reading, photoKey) {
  if (reading.userId !== viewer.id) throw forbidden('Only the sender of a reading can change its photo.');
  await setPhoto(tx, viewer, reading, photoKey);
  const entry = await tx
    .updateTable('meterEntries')
    .set({ photoKey })
    .where('id', '=', reading.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  const meter = { id: reading.meterId, apartmentId: reading.apartmentId };
  await metersChanged(tx, meter);
  return presentOwnEntry(viewer, meter, entry);
}
