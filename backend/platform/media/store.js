import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS } from '@ras/rules/durations';
import { flushFolder } from '../folders.js';
import { instant } from '../time.js';
import { documentName, readDocument } from './documents.js';
import { cleanPhoto } from './images.js';

const UNATTACHED_KEPT_MS = 30 * DAY_MS;

export const photoFolder = (dataDir) => path.join(dataDir, 'photos');
const photoFileName = (key, size) => (size === 'thumb' ? `${key}.thumb.jpg` : `${key}.jpg`);
const documentFileName = (key) => `${key}.pdf`;

/** The files in the photo folder that a row of `media` stands for. Only a document has a name. */
export const mediaFileNames = ({ id, name }) =>
  name ? [documentFileName(id)] : [photoFileName(id), photoFileName(id, 'thumb')];

export async function openPhotoStore({ config, write }) {
  const folder = photoFolder(config.dataDir);
  await mkdir(folder, { recursive: true });
  const fileOf = (key, size) => path.join(folder, photoFileName(key, size));
  const documentOf = (key) => path.join(folder, documentFileName(key));
  const pathsOf = (row) => mediaFileNames(row).map((name) => path.join(folder, name));
  const removeFiles = (row) => Promise.all(pathsOf(row).map((file) => rm(file, { force: true })));

  /** The files reach the disk before the row that names them. */
  async function keep(fields, contents) {
    const row = { id: randomUUID(), createdAt: instant(), ...fields };
    try {
      // The folder may have been deleted. Not recursive, so that a deleted data folder is still refused.
      await mkdir(folder).catch((error) => error.code === 'EEXIST' || Promise.reject(error));
      for (const [index, file] of pathsOf(row).entries())
        await writeFile(file, contents[index], { flush: true });
      await flushFolder(folder);
      await write((tx) => tx.insertInto('media').values(row).execute());
    } catch (error) {
      await removeFiles(row);
      throw error;
    }
    return row;
  }

  /** Stores a photo as `cleanPhoto` takes it, and gives its key. */
  async function save(ownerId, source) {
    const { full, thumb } = await cleanPhoto(source);
    return (await keep({ ownerId }, [full, thumb])).id;
  }

  async function saveDocument(ownerId, source, givenName) {
    const content = await readDocument(source);
    const { id, name, bytes } = await keep(
      { ownerId, name: documentName(givenName), bytes: content.length },
      [content],
    );
    return { key: id, name, bytes };
  }

  async function removeUnattached() {
    const removed = await write((tx) =>
      tx
        .deleteFrom('media')
        .where('createdAt', '<', instant(Date.now() - UNATTACHED_KEPT_MS))
        .where(({ not, exists, selectFrom }) =>
          not(exists(selectFrom('attachments').select('mediaId').whereRef('mediaId', '=', 'media.id'))),
        )
        .returning(['id', 'name'])
        .execute(),
    );
    for (const row of removed) await removeFiles(row);
  }

  return { fileOf, documentOf, save, saveDocument, removeUnattached };
}
