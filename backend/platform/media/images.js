import { LIMITS } from '@ras/rules/limits';
import { Refusal } from '../refusal.js';

const FULL_SIDE = 1600;
const THUMB_SIDE = 400;
const LOADERS = ['Jpeg', 'Png', 'Webp'].flatMap((kind) => [
  `VipsForeignLoad${kind}File`,
  `VipsForeignLoad${kind}Buffer`,
]);

let loaded;
let turn = Promise.resolve();

// Loaded on first use, since it adds tens of megabytes to an idle server.
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: LOADERS });
  return sharp;
}

const notAPhoto = () => new Refusal(415, 'not_a_photo', 'A photo must be a whole JPEG, PNG or WebP file.');

const toJpeg = (image, side) =>
  image
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();

/** Re-encodes a photo upright and without its metadata, such as where it was taken, with a thumbnail. */
export async function cleanPhoto(source) {
  const sharp = await (loaded ??= loadSharp());
  const { width, height } = await sharp(source, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(notAPhoto()));
  if (width * height > LIMITS.photoPixels) {
    const limit = LIMITS.photoPixels / 1e6;
    throw new Refusal(413, 'too_many_pixels', `A photo may have at most ${limit} megapixels.`, { limit });
  }
  // One at a time, because a large photo can take hundreds of megabytes to decode.
  const decoding = turn.then(() => toJpeg(sharp(source, { failOn: 'error' }).rotate(), FULL_SIDE));
  turn = decoding.catch(() => {});
  const full = await decoding.catch(() => Promise.reject(notAPhoto()));
  return { full, thumb: await toJpeg(sharp(full), THUMB_SIDE) };
}
