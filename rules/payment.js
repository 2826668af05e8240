import { MINUTE_MS } from './durations.js';

/** A pending payment blocks another for this long, and is then cancelled. */
export const PAYMENT_HOLD_MS = 15 * MINUTE_MS;
