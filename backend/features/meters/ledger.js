// A meter's log holds readings, corrections and replacements. Nothing in it is overwritten: an entry that
// a later one supersedes only stops standing. Every value and use is worked out here, from those that stand.
import { addMonths, daysBetween } from '@ras/rules/calendar';

/** The period that holds a meter's starting value, and any correction of it. */
export const startPeriod = (meter) => addMonths(meter.firstPeriod, -1);

/** Whether the month has been given a value since this rejected reading came. */
export const isOvertaken = (reading, month) =>
  month.entries.some(({ position }) => position > reading.position);

const startOf = (meter) => ({
  source: 'start',
  value: meter.startValue,
  date: meter.startDate,
  period: startPeriod(meter),
  createdAt: meter.createdAt,
});

function monthFrom(opening, period, entries) {
  let [base, closing, dialStart, onOldDials] = [opening, opening, opening.value, 0];
  for (const entry of entries) {
    if (entry.kind === 'replacement') {
      onOldDials += entry.finalValue - dialStart;
      dialStart = entry.value;
    }
    if (entry.kind !== 'reading') base = entry;
    closing = entry;
  }
  return {
    period,
    entries,
    opening,
    base,
    closing,
    onPresentDial: entries.slice(entries.findLastIndex(({ kind }) => kind === 'replacement') + 1),
    sent: entries.some(({ kind }) => kind !== 'replacement'),
    use: entries.length > 0 ? onOldDials + closing.value - dialStart : null,
    days: daysBetween(opening.date, closing.date),
  };
}

const inLogOrder = (a, b) => (a.period === b.period ? a.position - b.position : a.period < b.period ? -1 : 1);

/**
 * Folds a meter's standing entries into months. Each has its `opening` and `closing` value, the `base` that
 * a reading is checked against, and its `use`. Entries before `from` only give the first month its opening.
 */
export function ledgerOf(meter, standing, from) {
  const entries = standing.toSorted(inLogOrder);
  const start = startOf(meter);
  const valueBefore = (period) => entries.findLast((entry) => entry.period < period) ?? start;
  function month(period) {
    const own = entries.filter((entry) => entry.period === period);
    if (period >= meter.firstPeriod) return monthFrom(valueBefore(period), period, own);
    // Nothing was counted yet: a correction here mends the starting value, and makes no use.
    return { ...monthFrom(valueBefore(meter.firstPeriod), period, []), onPresentDial: own };
  }
  return {
    month,
    last: entries.at(-1) ?? start,
    firstAfter: (period) => entries.find((entry) => entry.period > period),
    monthsBefore: (period) =>
      [...new Set(entries.map((entry) => entry.period))]
        .filter((one) => one >= from && one >= meter.firstPeriod && one < period)
        .map(month),
  };
}
