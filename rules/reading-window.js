import { addDays, addMonths, dayOfMonth, monthNumber, monthOf } from './calendar.js';
import { isManager } from './roles.js';

// `days` is `{ meterWindowStart, meterWindowEnd }`, as the settings hold them.

export const monthsBetween = (from, to) => monthNumber(to) - monthNumber(from);

/** The first and last day, both included, on which a period's readings are taken. */
export function windowOf(period, { meterWindowStart, meterWindowEnd }) {
  const nextMonth = addMonths(period, 1);
  const lastDay = dayOfMonth(meterWindowStart > meterWindowEnd ? nextMonth : period, meterWindowEnd);
  // A short month can pull the next opening onto the last day, and only one period may be open.
  const eveOfNext = addDays(dayOfMonth(nextMonth, meterWindowStart), -1);
  return {
    period,
    opensOn: dayOfMonth(period, meterWindowStart),
    closesOn: lastDay < eveOfNext ? lastDay : eveOfNext,
  };
}

/** The day on which a value that staff enter today for a period is taken to have been read. */
export const readingDay = (period, today, days) => [today, windowOf(period, days).closesOn].sort()[0];

/**
 * Where a day stands among the windows.
 * - `period`: the open one, else the calendar month. A reading that names none is for this one.
 * - `latest`: the last one to have opened.
 * - `coming`: the open one, else the next to open.
 * - `opensOn`: the next opening day.
 */
export function periodsOn(today, days) {
  const month = monthOf(today);
  const latest = today >= windowOf(month, days).opensOn ? month : addMonths(month, -1);
  const open = today <= windowOf(latest, days).closesOn;
  const next = windowOf(addMonths(latest, 1), days);
  return {
    open,
    period: open ? latest : month,
    latest,
    coming: open ? latest : next.period,
    opensOn: next.opensOn,
  };
}

/** Whether staff may fill a period's gaps: any of them until the next window opens, and a manager after that too. */
export const mayFill = (role, period, latest) => period === latest || (period < latest && isManager(role));

/** The open or next window among those that the server sent as instants. Null past the last of them. */
export function windowAt(nowMs, windows) {
  const window = windows.find(({ closesAt }) => nowMs < Date.parse(closesAt));
  return window ? { ...window, open: nowMs >= Date.parse(window.opensAt) } : null;
}
