import { mkdir, readFile, rename, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { crc32 } from 'node:zlib';
import { flushFolder, ifMissing, namesIn } from '../folders.js';
import { photoFolder } from '../media/store.js';
import { UNFINISHED, readArchive } from './archive.js';
import { removeFiles } from './folder.js';
import { photoOfEntry } from './format.js';

// Each night rereads about this many old copies, so that one that has rotted is replaced in time.
const RECHECKED_FILES = 300;
const DRAFT = `photo${UNFINISHED}`;
const PHOTO_NAME = /^[0-9a-f-]{36}\./;

const readIfThere = (folder, name) => readFile(path.join(folder, name)).catch(ifMissing(null));

/** Gives null if the copy is missing or damaged. */
export async function readSharedPhoto(backupDir, name, checksum) {
  const bytes = await readIfThere(photoFolder(backupDir), name);
  return bytes && crc32(bytes) === checksum ? bytes : null;
}

/** One backup's dealings with the photos that it shares with the `earlier` ones, each given with its `manifest`. */
export function sharedPhotos({ dataDir, backupDir, earlier, room, signal }) {
  const source = photoFolder(dataDir);
  const folder = photoFolder(backupDir);
  const checksums = {};
  const added = [];
  let present;

  const knownChecksum = (name) =>
    earlier.find(({ manifest }) => manifest?.sharedPhotos?.[name] !== undefined)?.manifest.sharedPhotos[name];

  async function put(name, bytes) {
    await room.claim(bytes.length);
    await writeFile(path.join(folder, DRAFT), bytes, { mode: 0o600, flush: true });
    await rename(path.join(folder, DRAFT), path.join(folder, name));
    if (!present.has(name)) added.push(name);
    checksums[name] = crc32(bytes);
  }

  async function keepOldCopies(names) {
    for (const name of names) {
      const checksum = knownChecksum(name);
      if (checksum === undefined || !present.has(name)) continue;
      const isRechecked = Math.random() < RECHECKED_FILES / names.length;
      if (!isRechecked || (await readSharedPhoto(backupDir, name, checksum))) checksums[name] = checksum;
    }
  }

  async function copy(names) {
    let bytesToCome = 0;
    for (const name of names.filter((other) => !present.has(other))) {
      signal?.throwIfAborted();
      bytesToCome += (await stat(path.join(source, name)).catch(ifMissing({ size: 0 }))).size;
    }
    await room.expect(bytesToCome);
    for (const name of names) {
      signal?.throwIfAborted();
      const isUnlisted = knownChecksum(name) === undefined;
      const bytes = (await readIfThere(source, name)) ?? (isUnlisted && (await readIfThere(folder, name)));
      if (bytes) await put(name, bytes);
    }
  }

  // The first release kept the photos inside each backup, and those are about to be rotated out.
  async function salvage(names) {
    const searchedFor = new Set(earlier.flatMap(({ manifest }) => manifest?.missingFiles ?? []));
    const wanted = new Set(names.filter((name) => !searchedFor.has(name)));
    for (const { file, kind, manifest } of earlier) {
      if (wanted.size === 0 || !kind || !manifest || manifest.sharedPhotos) continue;
      try {
        for await (const { name, content } of readArchive(file)) {
          signal?.throwIfAborted();
          if (wanted.delete(photoOfEntry(name))) await put(photoOfEntry(name), content);
        }
      } catch (error) {
        // A damaged old backup has nothing more to give, and must not stop new ones.
        if (error.code === 'ENOSPC' || error.syscall || signal?.aborted) throw error;
      }
    }
  }

  return {
    /** Sees that each named file has a copy, and gives the manifest's `sharedPhotos` and `missingFiles`. */
    async store(names) {
      const lacking = () => names.filter((name) => checksums[name] === undefined);
      await mkdir(folder, { recursive: true, mode: 0o700 });
      present = await namesIn(folder);
      await keepOldCopies(names);
      await copy(lacking());
      await salvage(lacking());
      await flushFolder(folder);
      return { sharedPhotos: checksums, missingFiles: lacking() };
    },

    undo: () => removeFiles(folder, [DRAFT, ...added]),
  };
}

/** Removes the copies that none of these manifests names. */
export async function dropUnsharedPhotos(backupDir, manifests) {
  const folder = photoFolder(backupDir);
  const isNamed = (name) => manifests.some((manifest) => manifest?.sharedPhotos?.[name] !== undefined);
  await removeFiles(
    folder,
    [...(await namesIn(folder))].filter((name) => PHOTO_NAME.test(name) && !isNamed(name)),
  );
}
