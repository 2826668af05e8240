import { SECOND_MS } from '@ras/rules/durations';
import { SIGN_IN } from '@ras/rules/sign-in';
import { NO_ATTEMPT, useSignInAttempt } from '@/stores/sign-in';
import { requestCode, signInWithCode } from '../auth';
import { serverNow } from '../clock';
import { forgetAttempt, noteAttempt } from './attempt';

const waitOf = (seconds) => ({ seconds, until: serverNow() + seconds * SECOND_MS });

export const isLockout = (error) => error.code === 'locked' || error.details?.attemptsLeft === 0;

function refuse(phone, error) {
  if (isLockout(error)) noteAttempt({ phone, lock: waitOf(error.details.retryAfterSeconds) });
  throw error;
}

/** Succeeds whenever a code may be on its way, and gives what is known of its text: `sent` or `doubtful`. */
export async function sendCode(phone) {
  const earlier = useSignInAttempt.getState();
  const { text = 'sent', resendInSeconds } = await requestCode(phone).catch((error) => {
    if (error.details?.mayArrive)
      return { text: 'doubtful', resendInSeconds: SIGN_IN.resendAfterMs / SECOND_MS };
    if (error.code !== 'resend_too_soon') return refuse(phone, error);
    const wasDoubtful = earlier.phone === phone && earlier.text === 'doubtful';
    return { text: wasDoubtful ? 'doubtful' : 'sent', resendInSeconds: error.details.retryAfterSeconds };
  });
  noteAttempt({ phone, text, resend: waitOf(resendInSeconds), lock: null });
  return text;
}

/** For a code that came earlier, or that the association read out. */
export const skipSending = (phone) => noteAttempt({ ...NO_ATTEMPT, phone });

// A code works once, so the server calls a right one wrong if only the answer to its first try was lost.
let unansweredCode;

export async function enterCode(phone, code) {
  await signInWithCode(phone, code).catch((error) => {
    if (error.offline) unansweredCode = code;
    if (error.code === 'wrong_code' && code === unansweredCode) error.code = 'code_maybe_used';
    refuse(phone, error);
  });
  await forgetAttempt();
}
