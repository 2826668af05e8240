// A reading's value is a whole number of thousandths everywhere but in the API and on screen.

export const UNIT = 1000;
export const MAX_RISE = 10_000 * UNIT;
export const MAX_WHOLE_DIGITS = 9;
export const MAX_DECIMAL_DIGITS = 3;

const VALUE = /^(\d*|\d{1,3}(?:\s\d{3})+)(?:[.,](\d{0,3}))?$/;

/** Thousandths for `125`, `0125,5` or `1 250.500`. Null for anything that is not a plain value. */
export function parseReading(input) {
  const text = String(input ?? '').trim();
  const match = /\d/.test(text) && VALUE.exec(text);
  if (!match) return null;
  const whole = Number(match[1].replace(/\s/g, ''));
  if (whole >= 10 ** MAX_WHOLE_DIGITS) return null;
  return whole * UNIT + Number((match[2] ?? '').padEnd(MAX_DECIMAL_DIGITS, '0'));
}

/** The API's form, with all three decimals: 125000 gives `125.000`. */
export function formatReading(value, separator = '.') {
  const digits = String(Math.abs(value)).padStart(MAX_DECIMAL_DIGITS + 1, '0');
  const whole = digits.slice(0, -MAX_DECIMAL_DIGITS);
  return `${value < 0 ? '-' : ''}${whole}${separator}${digits.slice(-MAX_DECIMAL_DIGITS)}`;
}

/** Without the zeros that end the decimals: 5100 gives `5.1`, and 2000 gives `2`. */
export const formatShort = (value, separator = '.') =>
  formatReading(value, separator).replace(/[.,]?0{1,3}$/, '');

/** Why the value can't follow `previous`: `below_last`, `above_limit`, or null when it can. */
export function rangeRefusal(value, previous) {
  if (value < previous) return 'below_last';
  return value > previous + MAX_RISE ? 'above_limit' : null;
}

/** Thousandths for a `use` from the API, which is negative after a downward correction. */
export const parseUse = (text) => Math.round(Number(text) * UNIT);
