import { DAY_MS } from './durations.js';

// Calendar dates are `YYYY-MM-DD` strings with no zone; months are their first day.

const parts = (date) => date.split('-').map(Number);
const dateAt = (year, month, day) => new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);

export const isDate = (text) => /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && dateAt(...parts(text)) === text;
export const monthOf = (date) => `${date.slice(0, 7)}-01`;

export function addDays(date, days) {
  const [year, month, day] = parts(date);
  return dateAt(year, month, day + days);
}

/** Months since the start of the year 0. */
export const monthNumber = (date) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;

/** The first day of the month that lies `months` after the date's own. */
export function addMonths(date, months) {
  const month = monthNumber(date) + months;
  return `${String(Math.floor(month / 12)).padStart(4, '0')}-${String((month % 12) + 1).padStart(2, '0')}-01`;
}

/** That day of the date's month, or its last day when the month is shorter. */
export function dayOfMonth(date, day) {
  const [year, month] = parts(date);
  const wanted = dateAt(year, month, day);
  const last = dateAt(year, month + 1, 0);
  return wanted < last ? wanted : last;
}

// A meter may have stood for decades, and its next verification may be sixteen years away.
const PLAUSIBLE_YEARS = { back: 40, ahead: 20 };

/** The range outside which a typed date can only be a slip. */
export const plausibleDates = (today) => ({
  first: addMonths(today, -12 * PLAUSIBLE_YEARS.back),
  last: addMonths(today, 12 * PLAUSIBLE_YEARS.ahead),
});

export function isPlausibleDate(text, today) {
  const { first, last } = plausibleDates(today);
  return isDate(text) && text >= first && text <= last;
}

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** The seven dates of the date's week, from Monday. */
export function weekOf(date) {
  const sinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return Array.from({ length: 7 }, (_, day) => addDays(date, day - sinceMonday));
}
