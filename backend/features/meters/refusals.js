import { MAX_RISE, formatReading, formatShort, parseReading, rangeRefusal } from '@ras/rules/reading';
import { Refusal } from '../../platform/refusal.js';

export function valueOrRefuse(text, field = 'value') {
  const value = parseReading(text);
  if (value !== null) return value;
  const message = 'A value is a number with no sign and at most three decimals, such as 125.350.';
  throw new Refusal(422, 'invalid_value', message, { field });
}

const RANGE_MESSAGES = {
  below_last: (previous) => `The value can't be less than the previous one, ${previous}.`,
  above_limit: (previous) =>
    `The value can be at most ${formatShort(MAX_RISE)} above the previous one, ${previous}.`,
};

export function outOfRange(code, previousValue, details) {
  const previous = formatReading(previousValue);
  return new Refusal(422, code, RANGE_MESSAGES[code](previous), { previous, ...details });
}

export function checkRange(value, previous, details) {
  const code = rangeRefusal(value, previous);
  if (code) throw outOfRange(code, previous, details);
}

/** The most that a value can be, given the entry after it. A correction may lie below what came before. */
export const ceilingOf = (next) =>
  !next || next.kind === 'correction' ? Infinity : (next.finalValue ?? next.value);

/** Keeps a mended value from passing the next one that was read off the same dial. */
export function checkBelowNext(value, next) {
  const limit = ceilingOf(next);
  if (value <= limit) return;
  const message = `The value can't be above the later one, ${formatReading(limit)}. Correct that one first.`;
  throw new Refusal(422, 'above_next', message, { next: formatReading(limit), period: next.period });
}

export function checkInUse(meter, details) {
  if (meter.retiredAt === null) return;
  throw new Refusal(422, 'meter_retired', 'This meter is no longer in use.', details);
}

export function checkDevice(device, generation = device.generation) {
  if (generation === device.generation) return;
  throw new Refusal(422, 'meter_replaced', 'This meter has been replaced since the value was read.');
}

export const alreadyDone = () => new Refusal(409, 'already_done', 'Someone has dealt with this already.');

export const windowClosed = ({ opensOn }, details) =>
  new Refusal(422, 'window_closed', `That period's window is closed. The next opens on ${opensOn}.`, {
    opensOn,
    ...details,
  });
