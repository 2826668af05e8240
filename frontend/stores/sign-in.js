import { create } from 'zustand';

/** The sign-in under way. It stays out of the address bar, since it holds a phone number. */
export const NO_ATTEMPT = { phone: null, resend: null, lock: null };

export const useSignInAttempt = create(() => NO_ATTEMPT);
