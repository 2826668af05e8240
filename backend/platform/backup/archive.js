import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { constants, createGunzip, createGzip } from 'node:zlib';
import tar from 'tar-stream';
import { flushFolder } from '../folders.js';

export const UNFINISHED = '.unfinished';

/** Streams what `fill(add)` adds into a .tar.gz, which gets its name only once it is whole and on disk. */
export async function writeArchive(file, fill, signal) {
  const draft = `${file}.${randomUUID()}${UNFINISHED}`;
  const pack = tar.pack();
  const addEntry = promisify(pack.entry.bind(pack));
  const written = pipeline(
    pack,
    createGzip({ level: constants.Z_BEST_SPEED }),
    createWriteStream(draft, { mode: 0o600, flush: true }),
    { signal },
  );
  const filled = fill((name, content) => addEntry({ name, mode: 0o600 }, content)).then(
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
