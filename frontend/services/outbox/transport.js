import { useConnection } from '@/stores/connection';
import { http, sendJson } from '../http';
import { postPhoto } from '../photos/upload';

/** Bound to one token, so that a user's items can't leave under the next user's. */
export function createTransport({ token }) {
  let probe = null;

  // The signal may have gone since the last answer, so `verify` asks even when the app seems online.
  function reach({ verify }) {
    if (!verify && useConnection.getState().online) return undefined;
    probe ??= http.get('/health', { token }).finally(() => {
      probe = null;
    });
    return probe;
  }

  return {
    reach,
    request: (method, url, data) => sendJson(method, url, data, { token }),
    upload: (name) => postPhoto(name, token),
  };
}
