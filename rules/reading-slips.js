import { usualDial } from './meter-kinds.js';
import { UNIT } from './reading.js';

// Each function undoes one kind of slip. It gives what may have been meant, with a weight that says
// how often people make that very slip.

const DIGITS = [...'0123456789'];
const LOOK_ALIKE = new Set(['08', '06', '09', '17', '27', '38', '39', '49', '56', '58', '68', '69', '89']);
const COMMON_DIAL_LENGTHS = [4, 5, 6];

const splice = (text, at, count, insert = '') => text.slice(0, at) + insert + text.slice(at + count);
const places = (text) => [...text].map((_, at) => at);

function movedSeparator(value, { type, unit, decimalDigits }) {
  const typedWhole = value % UNIT === 0;
  const isDials = (shift) => shift === decimalDigits || shift === usualDial(type, unit).decimalDigits;
  return [1, 2, 3].flatMap((shift) => [
    {
      code: typedWhole ? 'missing_separator' : 'misplaced_separator',
      value: Math.floor(value / 10 ** shift),
      weight: typedWhole && isDials(shift) ? 2000 : 4,
    },
    { code: 'misplaced_separator', value: value * 10 ** shift, weight: typedWhole ? 0.1 : 4 },
  ]);
}

function wrongDigits(value) {
  const decimals = value % UNIT;
  const whole = String((value - decimals) / UNIT);
  const meant = (code, text, weight) => ({ code, value: Number(text) * UNIT + decimals, weight });
  const confusable = (a, b) => Math.abs(a - b) === 1 || LOOK_ALIKE.has(a < b ? a + b : b + a);
  return [
    ...places(whole).map((at) =>
      meant('extra_digit', splice(whole, at, 1), whole[at] === whole[at + 1] ? 6 : 1),
    ),
    ...places(whole.slice(1)).map((at) =>
      meant('swapped_digits', splice(whole, at, 2, whole[at + 1] + whole[at]), 6),
    ),
    ...places(`0${whole}`).flatMap((at) =>
      DIGITS.map((digit) => meant('missing_digit', splice(whole, at, 0, digit), 1)),
    ),
    ...places(whole).flatMap((at) =>
      DIGITS.map((digit) =>
        meant('misread_digit', splice(whole, at, 1, digit), confusable(digit, whole[at]) ? 2 : 0.5),
      ),
    ),
  ];
}

/** The first running total, from `previous` on, at which a dial of that length shows `value`. */
export function runningTotal(value, previous, wholeDigits) {
  const turn = 10 ** wholeDigits * UNIT;
  return value >= turn ? value : value + Math.max(Math.ceil((previous - value) / turn), 0) * turn;
}

// A register seldom gives the dial's length, so a first turn of any common length is considered too.
function rolledOver(value, previous, { wholeDigits }) {
  const firstTurns = COMMON_DIAL_LENGTHS.filter((length) => value < 10 ** length * UNIT).map((length) => ({
    code: 'rollover',
    value: value + 10 ** length * UNIT,
    weight: 20,
  }));
  return [
    { code: 'rollover', value: runningTotal(value, previous, wholeDigits), weight: 2000 },
    ...firstTurns,
  ];
}

/** Every value that one slip could have turned into `value`. */
export function possibleMeanings(value, previous, meter) {
  const retyped = [...movedSeparator(value, meter), ...wrongDigits(value)].map((meaning) => ({
    ...meaning,
    value: runningTotal(meaning.value, previous, meter.wholeDigits),
  }));
  return [...rolledOver(value, previous, meter), ...retyped].filter((meaning) => meaning.value !== value);
}
