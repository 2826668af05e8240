import { create } from 'zustand';

/**
 * The sign-in under way. It stays out of the address bar, since it holds a phone number. `text` is `sent`,
 * `doubtful` (it failed, but may arrive) or `none` (the code came some other way).
 */
export const NO_ATTEMPT = { phone: null, text: 'none', resend: null, lock: null };

export const useSignInAttempt = create(() => NO_ATTEMPT);
