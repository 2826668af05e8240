import { http } from '../http';
import { openBlobStore } from './blob-store.web';

const MOST_IMAGES = 200;

const store = openBlobStore('images');
const uris = new Map();

async function removeLeastRecent() {
  if ((await store.keys()).length <= MOST_IMAGES) return;
  const newestFirst = (await store.values()).sort((a, b) => b.usedAt - a.usedAt);
  await Promise.all(newestFirst.slice(MOST_IMAGES).map(({ key }) => store.remove(key)));
}

async function loadBlob(path, { token, userId }) {
  const key = `${userId} ${path}`;
  const kept = await store.get(key);
  const blob = kept?.blob ?? (await http.get(path, { token, responseType: 'blob' })).data;
  // With no room to keep it, the image is still shown.
  await store
    .put(key, { key, blob, usedAt: Date.now() })
    .then(() => kept || removeLeastRecent())
    .catch(() => {});
  return blob;
}

export const keepImage = loadBlob;

/** An `<img>` can't send the token, so the bytes are fetched and handed over as an object URL. */
export async function remoteImage(path, session) {
  const key = `${session.userId} ${path}`;
  if (!uris.has(key)) uris.set(key, URL.createObjectURL(await loadBlob(path, session)));
  return { uri: uris.get(key) };
}

export function clearImageCache() {
  uris.forEach((uri) => URL.revokeObjectURL(uri));
  uris.clear();
  return store.clear();
}
