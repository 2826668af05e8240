import { refusal } from '../request-error.js';

export const hasPhoto = (item) => Boolean(item.photo);

/** An upload of a file that is gone fails like a lost connection, and would be retried for ever. */
export async function uploadKeptPhoto(name, { transport, files }) {
  if (!(await files.exists(name))) throw refusal(422, { code: 'photo_missing' });
  return transport.upload(name);
}

/** Uploads the item's photo, if it has one, and saves `progress.photoKey`. */
export const uploadStep = ({ trailing = false } = {}) => ({
  name: 'upload',
  trailing,
  when: hasPhoto,
  run: async (item, tools) => ({ photoKey: await uploadKeptPhoto(item.photo, tools) }),
});
