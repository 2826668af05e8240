import { isCurrentToken, useSession } from '@/stores/session';
import { removeDrafts } from './drafts';
import { apartFromSession, http } from './http';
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
  const { userId, token } = useSession.getState();
  // The server ends the session by closing the socket before it answers.
  const ask = () => http.delete('/me', apartFromSession(token));
  await ask().catch(async (error) => {
    if (!error.offline) throw error;
    // A refused token means that only the answer was lost.
    await ask().catch((again) => again.status === 401 || Promise.reject(again));
  });
  await Promise.all([
    removeDrafts(userId),
    removeUnder(outboxPrefix(userId)),
    isCurrentToken(token) && endSession(),
  ]);
}
