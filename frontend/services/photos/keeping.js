import { newId } from '../device/ids';
import { encodeJpeg } from '../device/jpeg';
import { keepPhoto } from '../device/photo-files';
import { RequestError } from '../delivery/request-error';

const MOST_BYTES = 400_000;
// Quality gives way before size does, since a dial's digits need the pixels.
const ENCODINGS = [
  { side: 1600, quality: 0.8 },
  { side: 1600, quality: 0.55 },
  { side: 1280, quality: 0.5 },
  { side: 1024, quality: 0.4 },
  { side: 640, quality: 0.4 },
];

const failAs = (code) => (error) => {
  throw new RequestError({ code, message: error?.message });
};

async function shrink(asset, [encoding, ...smaller]) {
  const file = await encodeJpeg(asset, encoding);
  return file.size <= MOST_BYTES || smaller.length === 0 ? file : shrink(asset, smaller);
}

/** Re-encodes a picked image, keeps it on the phone and gives its name, which starts with the time. */
export async function keepPicture(asset) {
  const file = await shrink(asset, ENCODINGS).catch(failAs('photo_unreadable'));
  const name = `${Date.now()}-${newId()}.jpg`;
  await keepPhoto(name, file).catch(failAs('storage_full'));
  return name;
}
