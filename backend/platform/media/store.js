import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS } from '@ras/rules/durations';
import { flushFolder } from '../folders.js';
import { instant } from '../time.js';
import { cleanPhoto } from './images.js';

const UNATTACHED_KEPT_MS = 30 * DAY_MS;

export const photoFolder = (dataDir) => path.join(dataDir, 'photos');
export const photoFileName = (key, size) => (size === 'thumb' ? `${key}.thumb.jpg` : `${key}.jpg`);
export const documentFileName = (key) => `${key}.pdf`;

/** The files in the photo folder that a row of `media` stands for. Only a document has a name. */
export const mediaFileNames = ({ id, name }) =>
  name ? [documentFileName(id)] : [photoFileName(id), photoFileName(id, 'thumb')];

export async function openPhotoStore({ config, write }) {
  const folder = photoFolder(config.dataDir);
  await mkdir(folder, { recursive: true });
  const fileOf = (key, size) => path.join(folder, photoFileName(key, size));
  const removeFiles = (key) =>
    Promise.all(['full', 'thumb'].map((size) => rm(fileOf(key, size), { force: true })));

  /** Stores a photo as `cleanPhoto` takes it. The files reach the disk before the row that names them. */
  async function save(ownerId, source) {
    const images = await cleanPhoto(source);
    const key = randomUUID();
    try {
      for (const size of ['full', 'thumb']) await writeFile(fileOf(key, size), images[size], { flush: true });
      await flushFolder(folder);
      await write((tx) =>
        tx.insertInto('media').values({ id: key, ownerId, createdAt: instant() }).execute(),
      );
    } catch (error) {
      await removeFiles(key);
      throw error;
    }
    return key;
  }

  async function removeUnattached() {
    const removed = await write((tx) =>
      tx
        .deleteFrom('media')
        .where('createdAt', '<', instant(Date.now() - UNATTACHED_KEPT_MS))
        .where(({ not, exists, selectFrom }) =>
          not(exists(selectFrom('attachments').select('mediaId').whereRef('mediaId', '=', 'media.id'))),
        )
        .returning('id')
        .execute(),
    );
    for (const { id } of removed) await removeFiles(id);
  }

  return { fileOf, save, removeUnattached };
}
