// A meter's log holds readings, corrections, replacements and handovers. Nothing in it is overwritten: an entry
// that a later one supersedes only stops standing. Every value and use is worked out here, from those that stand.
import { addMonths, daysBetween } from '@ras/rules/calendar';
import { groupBy } from '@ras/rules/lists';
import { instant } from '../../platform/time.js';

/** Kinds that note where a dial stood when its device or owner changed. They are not the month's value. */
export const MARKS = ['replacement', 'handover'];
export const isMark = ({ kind }) => MARKS.includes(kind);
/** The source of a correction made before its month's window, which is not the month's value either. */
export const INTERIM = 'interim';

const isMonthsValue = (entry) => !isMark(entry) && entry.source !== INTERIM;

export const typedAt = (entry) => entry.enteredAt ?? entry.createdAt;

/** A stamp in the future comes from a wrong clock, and beats nothing. */
export const isTypedAfter = (entry, moment) => typedAt(entry) > moment && typedAt(entry) <= instant();

/** The period that holds a meter's starting value, and any correction of it. */
export const startPeriod = (meter) => addMonths(meter.firstPeriod, -1);

/** Whether the month has been given a newer value, or another device, since this rejected reading came. */
export const isOvertaken = (reading, entries) =>
  entries.some(
    (entry) => entry.position > reading.position && (isMark(entry) || !isTypedAfter(reading, typedAt(entry))),
  );

const startOf = (meter) => ({
  source: 'start',
  value: meter.startValue,
  date: meter.startDate,
  period: startPeriod(meter),
  createdAt: meter.createdAt,
});

function monthFrom(opening, period, entries) {
  let [base, closing, dialStart, onOldDials, useBefore] = [opening, opening, opening.value, 0, 0];
  for (const entry of entries) {
    if (entry.kind === 'replacement') {
      onOldDials += entry.finalValue - dialStart;
      dialStart = entry.value;
    }
    if (entry.kind !== 'reading') [base, useBefore] = [entry, onOldDials + entry.value - dialStart];
    closing = entry;
  }
  return {
    period,
    entries,
    opening,
    base,
    closing,
    useBefore,
    sinceMark: entries.slice(entries.findLastIndex(isMark) + 1),
    sent: entries.some(isMonthsValue),
    use: entries.length > 0 ? onOldDials + closing.value - dialStart : null,
    days: daysBetween(opening.date, closing.date),
  };
}

const inLogOrder = (a, b) => (a.period === b.period ? a.position - b.position : a.period < b.period ? -1 : 1);

/**
 * Folds a meter's standing entries into months. Each has its `opening` and `closing` value, the `base` that a
 * reading is checked against with the `useBefore` it, and its `use`. Entries before `from` only give the
 * first month its opening. `undecided` are the rejected readings that staff have not dealt with.
 */
export function ledgerOf(meter, standing, from, undecided = []) {
  const entries = standing.toSorted(inLogOrder);
  const start = startOf(meter);
  const valueBefore = (period) => entries.findLast((entry) => entry.period < period) ?? start;
  const byPeriod = groupBy(entries, 'period');
  const entriesIn = (period) => byPeriod.get(period) ?? [];
  const after = (period) =>
    entries.filter((entry) => entry.period > period && entry.period >= meter.firstPeriod);
  const monthsWhere = (test) =>
    [...byPeriod.keys()].filter((one) => one >= meter.firstPeriod && test(one)).map(month);

  function month(period) {
    if (period >= meter.firstPeriod) return monthFrom(valueBefore(period), period, entriesIn(period));
    // Nothing was counted yet: a correction here mends the starting value, and makes no use.
    return { ...monthFrom(valueBefore(meter.firstPeriod), period, []), sinceMark: entriesIn(period) };
  }

  return {
    month,
    after,
    last: entries.at(-1) ?? start,
    monthsBefore: (period) => monthsWhere((one) => one >= from && one < period),
    monthsAfter: (period) => monthsWhere((one) => one > period),

    /** The last period before this one that has a value, or else the starting value's. */
    lastSentBefore: (period) =>
      (entries.findLast((entry) => entry.period < period && isMonthsValue(entry)) ?? start).period,

    /** The device that a value for this period is read off. */
    deviceIn(period) {
      const since = after(period).filter(({ kind }) => kind === 'replacement');
      return { serial: since[0]?.oldSerial ?? meter.serial, generation: meter.generation - since.length };
    },

    /** The late or disputed reading that waits for a manager, or null. */
    waitingIn: (period) =>
      undecided
        .filter((reading) => reading.period === period && !isOvertaken(reading, entriesIn(period)))
        .sort(inLogOrder)
        .reduce((kept, one) => (kept && isTypedAfter(kept, typedAt(one)) ? kept : one), null),
  };
}
