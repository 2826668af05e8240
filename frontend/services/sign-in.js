import { SECOND_MS } from '@ras/rules/durations';
import { NO_ATTEMPT, useSignInAttempt } from '@/stores/sign-in';
import { requestCode, signInWithCode } from './auth';
import { serverNow } from './clock';

const waitOf = (seconds) => ({ seconds, until: serverNow() + seconds * SECOND_MS });

export const isLockout = (error) => error.code === 'locked' || error.details?.attemptsLeft === 0;

function noteLock(phone, error) {
  if (isLockout(error)) useSignInAttempt.setState({ phone, lock: waitOf(error.details.retryAfterSeconds) });
}

export async function sendCode(phone) {
  const { resendInSeconds } = await requestCode(phone).catch((error) => {
    // The code sent a moment ago still works, so the user goes on to enter it.
    if (error.code === 'resend_too_soon') return { resendInSeconds: error.details.retryAfterSeconds };
    noteLock(phone, error);
    throw error;
  });
  useSignInAttempt.setState({ phone, resend: waitOf(resendInSeconds), lock: null });
}

export async function enterCode(phone, code) {
  await signInWithCode(phone, code).catch((error) => {
    noteLock(phone, error);
    throw error;
  });
  useSignInAttempt.setState(NO_ATTEMPT);
}
