import { createMutex } from '@ras/rules/support/mutex';
import { SIGNED_OUT, useSession } from '@/stores/session';
import { putCached } from './cache';
import { openCache, saveCache, setCursor, wipeCache } from './cache/persistence';
import { restoreClock } from './clock';
import { clearCredentials, loadCredentials, saveCredentials } from './device/credentials';
import { restoreDrafts } from './drafts';
import { meQuery } from './me';
import { restorePreferences } from './preferences';
import { restoreAttempt } from './sign-in/attempt';
import { revokeEndedTokens } from './sign-in/revoking';

const inTurn = createMutex();

const loadUserData = (userId) =>
  Promise.all([openCache(userId), restorePreferences(userId), restoreDrafts(userId)]);

/** Fails, and leaves the session loading, while the phone's keychain is locked. */
export function restoreSession() {
  return inTurn(async () => {
    if (useSession.getState().status !== 'loading') return;
    const [credentials] = await Promise.all([loadCredentials(), restoreClock()]);
    revokeEndedTokens();
    if (!credentials) {
      await Promise.all([wipeCache(), restoreAttempt()]);
      return useSession.setState(SIGNED_OUT);
    }
    await loadUserData(credentials.userId);
    useSession.setState({ status: 'signedIn', ...credentials });
  });
}

export function beginSession({ token, user, me, seq = null }) {
  return inTurn(async () => {
    await wipeCache();
    await saveCredentials({ token, userId: user.id });
    await loadUserData(user.id);
    putCached(meQuery, me);
    setCursor(seq);
    await saveCache();
    useSession.setState({ status: 'signedIn', token, userId: user.id });
  });
}

export function endSession() {
  useSession.setState(SIGNED_OUT);
  return Promise.all([wipeCache(), inTurn(clearCredentials)]);
}
