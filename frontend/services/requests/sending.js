import { sendJson } from '../http';
import { uploadPhoto } from '../photos';
import { refreshRequest } from './index';

const contentOf = ({ category, description, slotId, photoKeys }) =>
  JSON.stringify([category, description, slotId, photoKeys]);

/**
 * Sends the form under `attempt.clientId`. `remember` stores the attempt with its uploaded photos, so a retry,
 * even after a restart, is the same call. If an earlier try got through unanswered, the server gives that
 * request, and `isAsTyped` tells whether the form has been edited since.
 */
export async function sendRequest({ apartmentId, values, attempt, remember }) {
  const keys = { ...attempt.keys };
  for (const name of values.photos.filter((each) => !keys[each])) {
    keys[name] = await uploadPhoto(name);
    await remember({ ...attempt, keys: { ...keys } });
  }
  await remember({ ...attempt, keys });

  const body = {
    clientId: attempt.clientId,
    apartmentId,
    category: values.category,
    description: values.description.trim(),
    slotId: values.slot.id,
    photoKeys: values.photos.map((name) => keys[name]),
  };
  try {
    const request = await sendJson('POST', '/requests', body);
    refreshRequest(request);
    return { request, isAsTyped: contentOf(request) === contentOf(body) };
  } catch (error) {
    // The server drops uploads that stay unattached, so the next try uploads them again.
    if (error.code === 'unknown_photo') await remember({ ...attempt, keys: {} });
    throw error;
  }
}
