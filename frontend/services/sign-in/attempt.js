import { SIGN_IN } from '@ras/rules/sign-in';
import { NO_ATTEMPT, useSignInAttempt } from '@/stores/sign-in';
import { keepIfPossible, readIfPossible, removeKeys } from '../storage';

const KEY = 'sign-in-attempt';

/** A cheap phone may close the app while its owner reads the text message, so the attempt is stored. */
export function noteAttempt(fields) {
  useSignInAttempt.setState(fields);
  keepIfPossible(KEY, { attempt: useSignInAttempt.getState(), at: Date.now() });
}

export function forgetAttempt() {
  useSignInAttempt.setState(NO_ATTEMPT);
  return removeKeys([KEY]).catch(() => {});
}

export async function restoreAttempt() {
  const kept = await readIfPossible(KEY);
  if (!kept) return;
  if (Math.abs(Date.now() - kept.at) < SIGN_IN.codeLifeMs) useSignInAttempt.setState(kept.attempt);
  else await forgetAttempt();
}
