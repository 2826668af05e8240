import { openBlobStore } from './blob-store.web';

const store = openBlobStore('photos');
const uris = new Map();

export const keepPhoto = (name, blob) => store.put(name, blob);
export const photoExists = async (name) => Boolean(await store.get(name));
export const photoAsPart = async (name) => new File([await store.get(name)], name, { type: 'image/jpeg' });
export const listPhotos = () => store.keys();

export async function photoUri(name) {
  if (!uris.has(name)) uris.set(name, URL.createObjectURL(await store.get(name)));
  return uris.get(name);
}

export function removePhoto(name) {
  URL.revokeObjectURL(uris.get(name));
  uris.delete(name);
  return store.remove(name);
}
