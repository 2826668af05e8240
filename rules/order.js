import { addDays } from './calendar.js';
import { DAY_MS } from './durations.js';

/** An order that is still unpaid after this long is cancelled. */
export const ORDER_HOLD_MS = DAY_MS;

/** One ruble, the least that card payments take, to a million. */
export const PRICE_KOP = { least: 100, most: 100_000_000 };

const DAYS_AHEAD = 366;

export const lastOrderDate = (today) => addDays(today, DAYS_AHEAD);
