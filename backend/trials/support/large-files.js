import { addMonths } from '@ras/rules/calendar';
import { LIMITS } from '@ras/rules/limits';
import sharp from 'sharp';

// A 50-megapixel phone camera's frame.
const [WIDTH, HEIGHT] = [8160, 6120];
const FAST_PNG = { compressionLevel: 1 };
const FULL_COLOUR = { chromaSubsampling: '4:4:4' };

export const blankImage = (width, height, channels = 3) =>
  sharp({
    create: { width, height, channels, background: { r: 0, g: 128, b: 128, alpha: 0.5 } },
    limitInputPixels: false,
  });

const frame = (channels) => blankImage(WIDTH, HEIGHT, channels);

/** Each is as large as its kind may be. The first three are one of each format. */
export const LARGEST_PHOTOS = {
  'progressive JPEG': () => frame().jpeg({ progressive: true }),
  'turned PNG': () => frame(4).withMetadata({ orientation: 6 }).png(FAST_PNG),
  WebP: () => frame(4).webp({ effort: 0 }),
  'turned JPEG': () => frame().withMetadata({ orientation: 6 }).jpeg(),
  'interlaced PNG': () => frame(4).png({ progressive: true, ...FAST_PNG }),
  'interlaced 16-bit PNG': () =>
    blankImage(6600, 5000)
      .toColourspace('rgb16')
      .png({ progressive: true, ...FAST_PNG }),
  'widest 16-bit PNG': () => blankImage(LIMITS.photoSide, 3050, 4).toColourspace('rgb16').png(FAST_PNG),
  'progressive 4:4:4 JPEG': () => blankImage(6600, 5000).jpeg({ progressive: true, ...FULL_COLOUR }),
  'progressive CMYK JPEG': () =>
    blankImage(5000, 5000)
      .toColourspace('cmyk')
      .jpeg({ progressive: true, ...FULL_COLOUR }),
  // More than 256 colours, or the decoder would keep one byte for each pixel in place of four.
  'lossless WebP': () =>
    sharp({ create: { width: 24, height: 18, channels: 3, noise: { type: 'gaussian', sigma: 60 } } })
      .resize(WIDTH, HEIGHT, { kernel: 'nearest' })
      .webp({ lossless: true, effort: 1 }),
};

/** Image formats ignore whatever follows their end. */
export const paddedTo = (length, bytes) => Buffer.concat([bytes], length);

function tableOfLimitSize(heading, rowAt) {
  const rows = [heading];
  let room = LIMITS.importBytes - heading.length - 1;
  for (let row = rowAt(0); row.length < room; row = rowAt(rows.length - 1)) {
    rows.push(row);
    room -= row.length + 1;
  }
  return { file: rows.join('\n') + '\n'.repeat(room + 1), rows: rows.length - 1 };
}

export const BILL_LINES = ['maintenance', 'electricity', 'water', 'heating', 'other'];

export const largestBillTable = (apartments) =>
  tableOfLimitSize('apartment,month,category,amount', (at) => {
    const bill = Math.floor(at / BILL_LINES.length);
    const month = addMonths('2026-12-01', -Math.floor(bill / apartments));
    return [(bill % apartments) + 1, month, BILL_LINES[at % BILL_LINES.length], 100_000 + at].join();
  });

export const ROWS_AN_APARTMENT = 5;

export const largestRegister = () =>
  tableOfLimitSize('apartment,area,phone,meter,serial,value,date', (at) =>
    [
      Math.floor(at / ROWS_AN_APARTMENT) + 1,
      54.3,
      `+${79_000_000_000 + at}`,
      'cold_water',
      `S${at}`,
      1,
      '2026-12-20',
    ].join(),
  );
