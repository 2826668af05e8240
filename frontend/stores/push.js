import { create } from 'zustand';

/**
 * `permission` is 'granted', 'undecided', 'denied' or 'unavailable', and null until it has been read.
 * `destination` is the `{ url, userId }` to open as soon as that user is signed in.
 */
export const usePush = create(() => ({ permission: null, destination: null }));
