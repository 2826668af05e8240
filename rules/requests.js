import { DAY_MS, HOUR_MS } from './durations.js';

export const REQUEST_CATEGORIES = ['plumbing', 'electrical', 'other'];
export const OPEN_STATUSES = ['new', 'scheduled', 'in_progress'];
export const REQUEST_STATUSES = [...OPEN_STATUSES, 'done', 'cancelled'];

export const BOOKING_NOTICE_MS = 2 * HOUR_MS;
export const SLOT_CAPACITY_LIMIT = 100;
export const GENERAL_RATING_GAP_MS = 30 * DAY_MS;
export const STARS = [1, 2, 3, 4, 5];

const MOVES = {
  new: ['scheduled', 'cancelled'],
  scheduled: ['in_progress', 'cancelled'],
  in_progress: ['done'],
  done: [],
  cancelled: [],
};

// A status from a newer server offers no move.
export const nextStatuses = (status) => MOVES[status] ?? [];
export const canReschedule = (status) => nextStatuses(status).includes('cancelled');

const hasBegun = (slot, nowMs) => Boolean(slot) && Date.parse(slot.start) <= nowMs;

/** Nobody confirmed the visit before its time came. It needs another time before it can be confirmed. */
export const isMissed = ({ status, slot }, nowMs) => status === 'new' && hasBegun(slot, nowMs);
export const residentCanCancel = ({ status, slot }, nowMs) =>
  status === 'new' || (status === 'scheduled' && !hasBegun(slot, nowMs));

/** Slots that only touch, as 09:00–11:00 and 11:00–13:00, do not overlap. */
export const overlaps = (one, other) => one.start < other.end && other.start < one.end;

export const isSlotTooSoon = (slot, nowMs) => Date.parse(slot.start) - nowMs <= BOOKING_NOTICE_MS;

const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const timeOf = (minutes) =>
  [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');

/** The whole visits of `minutes` each that fit, back to back, between two `HH:MM` times. */
export function visitTimes({ from, until, minutes }) {
  const first = minutesOf(from);
  const count = from && until ? Math.floor((minutesOf(until) - first) / minutes) : 0;
  return Array.from({ length: count }, (_, index) => ({
    from: timeOf(first + index * minutes),
    until: timeOf(first + (index + 1) * minutes),
  }));
}
