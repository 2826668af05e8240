import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';
import tar from 'tar-stream';
import { flushFolder } from '../folders.js';

export const UNFINISHED = '.unfinished';

/**
 * Streams what `fill(add)` adds into a .tar.gz, which gets its name only once it is whole and on disk.
 * `room` comes from `roomForBackup`.
 */
export async function writeArchive(file, fill, { signal, room } = {}) {
  const draft = `${file}.${randomUUID()}${UNFINISHED}`;
  // Opened first, so that a failure can't come before the draft exists and leave it behind.
  const output = (await open(draft, 'wx', 0o600)).createWriteStream({ flush: true });
  const pack = tar.pack();
  // An entry is a stream of its own, which fails along with the archive.
  const add = (name, content) =>
    new Promise((resolve, reject) => {
      pack
        .entry({ name, mode: 0o600 }, content, (error) => (error ? reject(error) : resolve()))
        .on('error', reject);
    });

  async function* rationed(chunks) {
    for await (const chunk of chunks) {
      await room?.claim(chunk.length);
      yield chunk;
    }
  }

  const written = pipeline(pack, createGzip({ level: constants.Z_BEST_SPEED }), rationed, output, { signal });
  const filled = fill(add).then(
    () => pack.finalize(),
    (error) => pack.destroy(error),
  );
  try {
    await written;
    await rename(draft, file);
    await flushFolder(path.dirname(file));
  } finally {
    await filled;
    await rm(draft, { force: true });
  }
}

/** Yields `{ name, content }` in order, and throws at the end if gzip's checksum does not hold. */
export async function* readArchive(file) {
  const extract = tar.extract();
  const read = pipeline(createReadStream(file), createGunzip(), extract);
  // The loop below reports the same failure.
  read.catch(() => {});
  for await (const entry of extract) yield { name: entry.header.name, content: await buffer(entry) };
  await read;
}
