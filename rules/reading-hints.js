import { monthUseAt } from './meter.js';
import { METER_KINDS } from './meter-kinds.js';
import { possibleMeanings, runningTotal } from './reading-slips.js';
import { UNIT, formatReading, parseReading, parseUse, rangeRefusal } from './reading.js';
import { usualUse } from './usual-use.js';

// A meter here is an item of `GET /apartments/:id/meters`. Only these fields are read: `id`, `type`,
// `unit`, `wholeDigits`, `decimalDigits`, `previous: { value, date }`, `useBefore`,
// `usage: [{ use, days, date }]` and `current: { value }`.

const SWAPPED_METERS_WEIGHT = 40;
const BUSY_ROLLOVER_SCORE = 5;
// Any use from nothing up to the limit stays possible: people do go away.
const LEAST_FIT = 0.03;
// A wrong suggestion is one tap from being sent, so it must well outweigh the other explanations together.
const CONVINCING_SHARE = 0.7;

/** Gives a function that says how well a value suits the meter: 0 when it would be questioned, at best 1. */
function fitTo(meter, date) {
  const previous = parseReading(meter.previous.value);
  const { expected, most, spread } = usualUse(meter, date);
  return (value) => {
    if (rangeRefusal(value, previous) || value - previous > most) return 0;
    const deviation = Math.log((value - previous) / expected) / spread;
    return Math.max(Math.exp(-(deviation ** 2) / 2), LEAST_FIT);
  };
}

function swappedMeters({ value, date, meter, neighbours }, fit) {
  return neighbours
    .filter(
      ({ id, type }) =>
        id !== meter.id && [meter.type, ...METER_KINDS[meter.type].confusedWith].includes(type),
    )
    .map((other) => {
      const theirs = parseReading(other.current?.value);
      const fitThere = fitTo(other, date);
      const traded = theirs !== null && theirs !== value && fit(theirs) > 0;
      // A neighbour that already has a fitting value of its own is the less likely source.
      const settled = theirs !== null && !traded && theirs !== value && fitThere(theirs) > 0;
      const weight = SWAPPED_METERS_WEIGHT * (traded ? 10 : 1) * (settled ? 0.05 : 1);
      return {
        code: 'swapped_meters',
        value: traded ? theirs : undefined,
        otherMeterId: other.id,
        score: weight * fitThere(value),
      };
    });
}

function mostConvincing(explanations) {
  const possible = explanations.filter(({ score }) => score > 0).sort((a, b) => b.score - a.score);
  const total = (some) => some.reduce((sum, { score }) => sum + score, 0);
  // Explanations that differ only in the decimals back each other up.
  const agrees = (a, b) => a.value === b.value || Math.abs(a.value - b.value) < UNIT;
  return possible.find(
    (one) => total(possible.filter((other) => agrees(one, other))) > total(possible) * CONVINCING_SHARE,
  );
}

// However busy the month, a resident whose dial has turned over must be offered a value that is accepted.
function forcedRollover(value, previous, meter, date) {
  const total = runningTotal(value, previous, meter.wholeDigits);
  const turnedBefore = runningTotal(0, previous, meter.wholeDigits) - previous > total - previous;
  const withinType = total - previous <= usualUse({ ...meter, usage: [] }, date).most;
  const offered = total !== value && !rangeRefusal(total, previous) && (turnedBefore || withinType);
  return offered ? [{ code: 'rollover', value: total, score: BUSY_ROLLOVER_SCORE }] : [];
}

// 64 after 64.250 is the same dial, read without its last digits.
const isPreviousCutShort = (value, previous) =>
  value < previous && [10, 100, UNIT].some((step) => value === previous - (previous % step));

/** Whether the value would be in order had the previous one been a slip or an estimate. */
function mayBeTrue(value, previous, meter, date) {
  const lastUse = parseUse(meter.usage.at(-1)?.use ?? '0') + parseUse(meter.useBefore ?? '0');
  return value < previous && previous - value <= Math.max(lastUse, usualUse(meter, date).expected);
}

/** Whether `readingHints` has nothing to ask or explain, whatever the other meters show. */
export const isUsualValue = ({ value, date, meter }) =>
  !METER_KINDS[meter.type] || fitTo(meter, date)(value) > 0;

/**
 * The question to ask about `value` (thousandths) read on `date`, as the API's `warnings`: none, or one
 * `{ code, suggestion?, otherMeterId? }`. A suggestion always passes the range rules. `neighbours` are
 * the apartment's meters.
 */
export function readingHints({ value, date, meter, neighbours = [] }) {
  if (isUsualValue({ value, date, meter })) return [];

  const fit = fitTo(meter, date);
  const previous = parseReading(meter.previous.value);
  if (isPreviousCutShort(value, previous))
    return [{ code: 'no_change', suggestion: formatReading(previous) }];
  // Any higher value that we offered would be invented, and billed.
  const meanings = mayBeTrue(value, previous, meter, date) ? [] : possibleMeanings(value, previous, meter);
  const rollover = forcedRollover(value, previous, meter, date);
  const best =
    mostConvincing([
      ...meanings.map((one) => ({
        ...one,
        score: one.weight * fit(one.value),
      })),
      ...swappedMeters({ value, date, meter, neighbours }, fit),
      ...rollover,
    ]) ?? rollover[0];
  if (!best) return value < previous ? [] : [{ code: 'high_use' }];

  return [
    {
      code: best.code,
      ...(best.value !== undefined && { suggestion: formatReading(best.value) }),
      ...(best.otherMeterId && { otherMeterId: best.otherMeterId }),
    },
  ];
}

/** All that a form needs to know of typed text: its `value` and `use`, the `refusal` code if any, and `warnings`. */
export function checkReading({ text, date, meter, neighbours }) {
  const value = parseReading(text);
  if (value === null) return { value, use: null, refusal: 'invalid_value', warnings: [] };
  const previous = parseReading(meter.previous.value);
  return {
    value,
    use: monthUseAt(meter, value),
    refusal: rangeRefusal(value, previous),
    warnings: readingHints({ value, date, meter, neighbours }),
  };
}
