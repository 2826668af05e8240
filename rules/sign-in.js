import { DAY_MS, MINUTE_MS } from './durations.js';

export const SIGN_IN = {
  codeLength: 6,
  codeLifeMs: 5 * MINUTE_MS,
  resendAfterMs: MINUTE_MS,
  wrongAttempts: 5,
  lockMs: 15 * MINUTE_MS,
  sessionLifeMs: 365 * DAY_MS,
};
