import { DAY_MS, HOUR_MS } from './durations.js';

export const REQUEST_CATEGORIES = ['plumbing', 'electrical', 'other'];
export const OPEN_STATUSES = ['new', 'scheduled', 'in_progress'];
export const REQUEST_STATUSES = [...OPEN_STATUSES, 'done', 'cancelled'];

export const BOOKING_NOTICE_MS = 2 * HOUR_MS;
export const SLOT_CAPACITY_LIMIT = 100;
export const GENERAL_RATING_GAP_MS = 30 * DAY_MS;

const MOVES = {
  new: ['scheduled', 'cancelled'],
  scheduled: ['in_progress', 'cancelled'],
  in_progress: ['done'],
  done: [],
  cancelled: [],
};

export const nextStatuses = (status) => MOVES[status];
export const canReschedule = (status) => MOVES[status].includes('cancelled');

export const hasVisitStarted = (slot, nowMs) => Boolean(slot) && Date.parse(slot.start) <= nowMs;
export const residentCanCancel = ({ status, slot }, nowMs) =>
  MOVES[status].includes('cancelled') && !hasVisitStarted(slot, nowMs);

export const isSlotTooSoon = (slot, nowMs) => Date.parse(slot.start) - nowMs <= BOOKING_NOTICE_MS;
