import { useSession } from '@/stores/session';
import { photoAsPart, photoExists } from '../device/photo-files';
import { postFile } from '../http';
import { uploadKeptPhoto } from '../delivery/outbox/upload-step';

export async function postPhoto(name, token) {
  return (await postFile('/media', await photoAsPart(name), { token })).key;
}

/** Uploads a kept photo now, for a form that needs a connection anyway, and gives its key. */
export function uploadPhoto(name) {
  const { token } = useSession.getState();
  const transport = { upload: () => postPhoto(name, token) };
  return uploadKeptPhoto(name, { transport, files: { exists: photoExists } });
}
