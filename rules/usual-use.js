import { daysBetween } from './calendar.js';
import { METER_KINDS, unitOf } from './meter-kinds.js';
import { UNIT, parseUse } from './reading.js';

const MONTH_DAYS = 30.4;
const LONGEST_GAP_MONTHS = 36;
const SHORTEST_TELLING_MONTHS = 0.45;

// A month below this share of the meter's busy months, or of its kind's common use, was spent away.
const AWAY_SHARE_OF_OWN = 0.45;
const AWAY_SHARE_OF_KIND = 0.08;

// Room above the expected use, in months of use: for guests, for a short history, for each month skipped.
const ROOM = { always: 0.95, shortHistory: 0.9, perMonthSkipped: 0.35 };
// The heating is switched on by the weather, so even a summer month may hold this much of a month's use.
const LEAST_MONTHS_IN_SEASON = { expected: 0.1, most: 0.5 };

function useOfKind(meter) {
  const { use, units } = METER_KINDS[meter.type];
  const scale = (units[unitOf(meter)]?.per ?? 1) * UNIT;
  return { common: use.common * scale, most: use.most * scale, slack: use.slack * scale };
}

/** How many months of use lie in the `days` up to a date. */
function monthsOfUse({ type }, days, until) {
  const { season } = METER_KINDS[type];
  if (!season || !until) return days / MONTH_DAYS;
  // Counted in months from the start of the year, which is near enough and far quicker than dates.
  const end = Number(until.slice(5, 7)) - 1 + Math.min(Number(until.slice(8)) / MONTH_DAYS, 1);
  const start = end - days / MONTH_DAYS;
  let months = 0;
  for (let month = Math.floor(start); month < end; month += 1) {
    months += season.at(month % 12) * (Math.min(month + 1, end) - Math.max(month, start));
  }
  return months;
}

function monthsAtHome(meter, common) {
  const rates = meter.usage
    .map(({ use, days, date }) => ({
      use: Math.max(parseUse(use), 0),
      months: monthsOfUse(meter, days, date),
    }))
    .filter(({ months }) => months >= SHORTEST_TELLING_MONTHS)
    .map(({ use, months }) => use / months)
    .sort((a, b) => b - a);
  const busy = rates[Math.floor(rates.length / 4)];
  const least = Math.max(busy * AWAY_SHARE_OF_OWN, common * AWAY_SHARE_OF_KIND);
  // The cap keeps one wrong month from widening the limit for a year.
  return rates.filter((rate) => rate >= least).map((rate) => Math.min(rate, busy * 2));
}

/**
 * What a meter should have counted from its previous value to `date`: the `expected` use, the `most`
 * that raises no question, and how widely honest readings `spread` around the first, as a log ratio.
 */
export function usualUse(meter, date) {
  const gap = daysBetween(meter.previous.date, date);
  // A starting value's date is often the day it was typed in, so a short gap proves nothing.
  const days = Math.min(Math.max(gap, MONTH_DAYS), LONGEST_GAP_MONTHS * MONTH_DAYS);
  const inSeason = monthsOfUse(meter, days, date);
  const months = Math.max(inSeason, LEAST_MONTHS_IN_SEASON.expected);
  const { common, most, slack } = useOfKind(meter);
  const rates = monthsAtHome(meter, common);
  if (rates.length === 0) {
    const mostMonths = Math.max(inSeason, LEAST_MONTHS_IN_SEASON.most);
    return { expected: common * months, most: most * mostMonths, spread: 0.8 };
  }

  const rate = rates.reduce((sum, one) => sum + one) / rates.length;
  const skipped = Math.max(months - 1, 0);
  const room = ROOM.always + ROOM.shortHistory / rates.length + ROOM.perMonthSkipped * skipped;
  return { expected: rate * months, most: rate * months + Math.max(rate * room, slack), spread: 0.3 };
}
