const FULL_SIDE = 1600;
const THUMB_SIDE = 400;
const LOADERS = ['Jpeg', 'Png', 'Webp'].flatMap((kind) => [
  `VipsForeignLoad${kind}File`,
  `VipsForeignLoad${kind}Buffer`,
]);

let loaded;

// Loaded on first use, since it adds tens of megabytes to an idle server.
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: LOADERS });
  return sharp;
}

const open = async (source, options) => (await (loaded ??= loadSharp()))(source, options);

const shrink = async (source, side) =>
  (await open(source, { failOn: 'error' }))
    .rotate()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();

export const readHeader = async (source) => (await open(source, { limitInputPixels: false })).metadata();
export const fullJpeg = (source) => shrink(source, FULL_SIDE);
export const thumbJpeg = (source) => shrink(source, THUMB_SIDE);
