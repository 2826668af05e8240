import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { MINUTE_MS } from '@ras/rules/durations';
import { LIMITS } from '@ras/rules/limits';
import { createMutex } from '@ras/rules/support/mutex';
import { inLargeMemoryTurn } from '../large-memory.js';
import { Refusal } from '../refusal.js';
import { fullJpeg, readHeader, thumbJpeg } from './jpeg.js';

const DECODER = fileURLToPath(new URL('./decoding-process.js', import.meta.url));
// The app shrinks its photos to less than this before it sends them.
const SMALL_PIXELS = 3_000_000;
const MOST_DECODED_BYTES = 4 * LIMITS.photoPixels;

const inSmallPhotoTurn = createMutex();

const notAPhoto = () => new Refusal(415, 'not_a_photo', 'A photo must be a whole JPEG, PNG or WebP file.');

function decodedBytesPerPixel({ format, chromaSubsampling, depth, channels }) {
  if (format !== 'jpeg') return channels * (depth === 'ushort' ? 2 : 1);
  // 4:2:2 is reported as 4:2:0 too, and takes the more of the two.
  return chromaSubsampling === '4:2:0' ? 4 : 2 * channels;
}

/** A progressive or interlaced file is decoded whole, so one with unusually rich colour has a lower limit. */
const mostPixels = (header) =>
  Math.min(
    LIMITS.photoPixels,
    header.isProgressive ? MOST_DECODED_BYTES / decodedBytesPerPixel(header) : Infinity,
  );

function checkSize(header) {
  const { width, height } = header;
  const megapixels = Math.floor(mostPixels(header) / 1e6);
  if (width * height > megapixels * 1e6) {
    const message = `A photo of this kind may have at most ${megapixels} megapixels.`;
    throw new Refusal(413, 'too_many_pixels', message, { limit: megapixels });
  }
  // Shrinking holds many whole rows, so a long strip takes far more memory than its pixels suggest.
  if (Math.max(width, height) > LIMITS.photoSide) {
    const limit = LIMITS.photoSide;
    throw new Refusal(413, 'side_too_long', `A photo's side may be at most ${limit} pixels.`, { limit });
  }
}

// The allocator keeps much of what a large photo took, and only a process that ends gives it all back.
async function decodeApart(path) {
  const options = { encoding: 'buffer', maxBuffer: LIMITS.photoBytes, timeout: MINUTE_MS };
  const { stdout } = await promisify(execFile)(process.execPath, [DECODER, path], options).catch((error) => {
    throw error.code === 1 ? notAPhoto() : error;
  });
  return stdout;
}

/**
 * Re-encodes a photo upright and without its metadata, such as where it was taken, with a thumbnail.
 * `source` is a path, or the bytes of a small photo.
 */
export async function cleanPhoto(source) {
  const refuse = () => Promise.reject(notAPhoto());
  const header = await readHeader(source).catch(refuse);
  checkSize(header);
  const full = await (header.width * header.height > SMALL_PIXELS
    ? inLargeMemoryTurn(() => decodeApart(source))
    : inSmallPhotoTurn(() => fullJpeg(source).catch(refuse)));
  return { full, thumb: await thumbJpeg(full) };
}
