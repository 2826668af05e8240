import { SIGN_IN } from '@ras/rules/sign-in';
import { NO_ATTEMPT, useSignInAttempt } from '@/stores/sign-in';
import { readJson, removeKeys, writeJson } from '../storage';

const KEY = 'sign-in-attempt';

// If storage fails, the worst is that the number has to be typed again.
const ignore = () => {};

/** A cheap phone may close the app while its owner reads the text message, so the attempt is stored. */
export function noteAttempt(fields) {
  useSignInAttempt.setState(fields);
  writeJson(KEY, { attempt: useSignInAttempt.getState(), at: Date.now() }).catch(ignore);
}

export function forgetAttempt() {
  useSignInAttempt.setState(NO_ATTEMPT);
  return removeKeys([KEY]).catch(ignore);
}

export async function restoreAttempt() {
  const kept = await readJson(KEY).catch(ignore);
  if (!kept) return;
  if (Math.abs(Date.now() - kept.at) < SIGN_IN.codeLifeMs) useSignInAttempt.setState(kept.attempt);
  else await forgetAttempt();
}
