import { MINUTE_MS } from '@ras/rules/durations';
import { instant } from '../../platform/time.js';

/** A later stamp comes from a clock that ran ahead, and counts for nothing. The minute allows for a clock being set. */
export const latestBelievable = () => instant(Date.now() + MINUTE_MS);
