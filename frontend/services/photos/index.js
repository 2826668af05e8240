import { isCurrentToken, useSession } from '@/stores/session';
import { queryClient } from '../cache';
import { keepImage, remoteImage } from '../device/image-cache';
import { photoExists, photoUri } from '../device/photo-files';
import { refusal } from '../delivery/request-error';

export { uploadPhoto } from './upload';

const pathOf = (key, size) => `/media/${encodeURIComponent(key)}${size === 'thumb' ? '?size=thumb' : ''}`;

async function localImage(name) {
  if (!(await photoExists(name))) throw refusal(404, { code: 'photo_missing' });
  return { uri: await photoUri(name) };
}

/** The `source` for expo-image of a photo on the phone (`name`) or on the server (`photoKey`). */
export const photoSourceQuery = ({ name, photoKey, size }) => ({
  queryKey: name ? ['photo', 'local', name] : ['photo', 'remote', photoKey, size],
  queryFn: () => (name ? localImage(name) : remoteImage(pathOf(photoKey, size), useSession.getState())),
  staleTime: Infinity,
});

/** Downloads server photos for offline use, one at a time and small ones first. */
export async function prefetchPhotos(keys, sizes = ['thumb', 'full']) {
  const session = useSession.getState();
  for (const path of sizes.flatMap((size) => keys.filter(Boolean).map((key) => pathOf(key, size)))) {
    if (!isCurrentToken(session.token)) return;
    await queryClient.prefetchQuery({
      queryKey: ['photo', 'kept', path],
      queryFn: () => keepImage(path, session).then(() => true),
      staleTime: Infinity,
      gcTime: Infinity,
    });
  }
}
