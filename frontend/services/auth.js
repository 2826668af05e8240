import { useSession } from '@/stores/session';
import { removeDrafts } from './drafts';
import { http } from './http';
import { outboxPrefix } from './delivery/outbox/records';
import { beginSession, endSession } from './session';
import { revokeSoon } from './sign-in/revoking';
import { removeUnder } from './storage';

export async function requestCode(phone) {
  return (await http.post('/auth/code', { phone })).data;
}

export async function signInWithCode(phone, code) {
  const { data } = await http.post('/auth/verify', { phone, code });
  await beginSession(data);
  return data;
}

/** Works offline too: the server hears of it at the next connection. */
export async function signOut() {
  const { userId, token } = useSession.getState();
  await Promise.all([revokeSoon(token), removeDrafts(userId), endSession()]);
}

export async function deleteAccount() {
  const { userId } = useSession.getState();
  await http.delete('/me').catch((error) => {
    // The server closes the socket first, which can end the session before its answer is read.
    if (error.code !== 'session_ended' || !error.details.succeeded) throw error;
  });
  await Promise.all([removeDrafts(userId), removeUnder(outboxPrefix(userId)), endSession()]);
}
