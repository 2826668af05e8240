import { daysBetween } from './calendar.js';
import { UNIT, parseReading } from './reading.js';

const MONTH_DAYS = 30.4;
const LONGEST_GAP_MONTHS = 36;
const SHORTEST_TELLING_DAYS = 14;

// A month's use in a flat: a common figure, one that few families pass, and a step too small to ask about.
const BY_TYPE = {
  cold_water: { common: 6 * UNIT, most: 24 * UNIT, slack: 1.5 * UNIT },
  hot_water: { common: 4 * UNIT, most: 17 * UNIT, slack: 1.5 * UNIT },
  electricity_day: { common: 160 * UNIT, most: 650 * UNIT, slack: 30 * UNIT },
  electricity_night: { common: 60 * UNIT, most: 300 * UNIT, slack: 15 * UNIT },
};

// A month below this share of the meter's busy months, or of its type's common use, was spent away.
const AWAY_SHARE_OF_OWN = 0.45;
const AWAY_SHARE_OF_TYPE = 0.08;

// Room above the expected use, in months of use: for guests, for a short history, for each month skipped.
const ROOM = { always: 0.95, shortHistory: 0.9, perMonthSkipped: 0.35 };

function monthsAtHome({ type, usage }) {
  const rates = usage
    .filter(({ days }) => days >= SHORTEST_TELLING_DAYS)
    .map(({ use, days }) => ((parseReading(use) ?? 0) * MONTH_DAYS) / days)
    .sort((a, b) => b - a);
  const busy = rates[Math.floor(rates.length / 4)];
  const least = Math.max(busy * AWAY_SHARE_OF_OWN, BY_TYPE[type].common * AWAY_SHARE_OF_TYPE);
  // The cap keeps one wrong month from widening the limit for a year.
  return rates.filter((rate) => rate >= least).map((rate) => Math.min(rate, busy * 2));
}

/**
 * What a meter should have counted from its previous value to `date`: the `expected` use, the `most`
 * that raises no question, and how widely honest readings `spread` around the first, as a log ratio.
 */
export function usualUse(meter, date) {
  const days = daysBetween(meter.previous.date, date);
  // A starting value's date is often the day it was typed in, so a short gap proves nothing.
  const months = Math.min(Math.max(days / MONTH_DAYS, 1), LONGEST_GAP_MONTHS);
  const { common, most, slack } = BY_TYPE[meter.type];
  const rates = monthsAtHome(meter);
  if (rates.length === 0) return { expected: common * months, most: most * months, spread: 0.8 };

  const rate = rates.reduce((sum, one) => sum + one) / rates.length;
  const room = ROOM.always + ROOM.shortHistory / rates.length + ROOM.perMonthSkipped * (months - 1);
  return { expected: rate * months, most: rate * months + Math.max(rate * room, slack), spread: 0.3 };
}
