// Money is whole kopecks. Text becomes kopecks and back by moving digits, never through a fraction.

/** A hundred million rubles: the sum of a whole import stays an exact number. */
export const MAX_KOPECKS = 10_000_000_000;

const NO_BREAK_SPACE = '\u00a0';
const SEPARATORS = { ru: [NO_BREAK_SPACE, ','], en: [',', '.'] };

/** `460971` gives `4 609,71` in Russian and `4,609.71` in English. */
export function formatAmount(kopecks, language) {
  const [group, point] = SEPARATORS[language];
  const digits = String(Math.abs(kopecks)).padStart(3, '0');
  const rubles = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, group);
  return `${kopecks < 0 ? '−' : ''}${rubles}${point}${digits.slice(-2)}`;
}

export const formatRubles = (kopecks, language) => `${formatAmount(kopecks, language)}${NO_BREAK_SPACE}₽`;

const LONGEST_AMOUNT = 40;
const RUBLE_MARK = /₽|руб(?:л(?:ь|я|ей))?\.?|rub(?:les?)?\.?|rur|[рp]\.?$/;
const KOPECK_MARK = /(?:коп(?:е(?:ек|йк[аи]))?|kop(?:ecks?)?|к)\.?$/;
const RUBLES_AND_KOPECKS = /^(.*\d) ?(?:руб|р)\.? ?(\d\d?) ?(?:коп|к)\.?$/;
const NEGATIVE = /^-(.+)$|^(.+)-$|^\((.+)\)$/;
const EXPONENT = /^[\d.,]+[eе][+-]?\d+$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

// Each gives the whole part, with its group marks, and the fraction.
const NUMBER_FORMS = [
  /^(\d+)$/,
  /^(\d*)[.,](\d+)$/,
  /^(\d{1,3}(?:[ '’]\d{3})+)(?:[.,](\d+))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d+))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d+))?$/,
  // Payment orders and 1C write 3500-50 and 3500=50.
  /^(\d+|\d{1,3}(?: \d{3})+)[-=](\d\d)$/,
];

function takeUnitMark(text) {
  const both = RUBLES_AND_KOPECKS.exec(text);
  if (both) return { rest: `${both[1]},${both[2].padStart(2, '0')}`, mark: 'rubles' };
  if (KOPECK_MARK.test(text)) return { rest: text.replace(KOPECK_MARK, ''), mark: 'kopecks' };
  return { rest: text.replace(RUBLE_MARK, ''), mark: RUBLE_MARK.test(text) ? 'rubles' : null };
}

function takeSign(text) {
  const negative = NEGATIVE.exec(text);
  const number = negative ? (negative[1] ?? negative[2] ?? negative[3]) : text.replace(/^\+/, '');
  return { number: number.trim(), isNegative: Boolean(negative) };
}

/**
 * Reads an amount as people write it. `unit` is `rubles`, `kopecks`, or null where kopecks are only
 * assumed; then even `3500,00` looks too much like rubles to be taken.
 *
 * Gives `{ kopecks }`, or `{ problem }`: `invalid`, `exponent`, `ambiguous` (1.234), `too_precise`,
 * `too_large`, `looks_like_rubles` or `looks_like_kopecks`.
 */
export function parseAmount(text, unit) {
  const plain = text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .trim();
  if (plain.length > LONGEST_AMOUNT) return { problem: 'invalid' };

  const { rest, mark } = takeUnitMark(plain);
  const { number, isNegative } = takeSign(rest.trim());
  if (EXPONENT.test(number)) return { problem: 'exponent' };
  const form = NUMBER_FORMS.find((pattern) => pattern.test(number));
  if (!form) return { problem: 'invalid' };
  if (mark && mark !== (unit ?? 'kopecks')) return { problem: `looks_like_${mark}` };
  if (THOUSANDS_OR_DECIMALS.test(number)) return { problem: 'ambiguous' };

  const [, whole, fraction = ''] = form.exec(number);
  const places = unit === 'rubles' ? 2 : 0;
  const losesDigits = /[1-9]/.test(fraction.slice(places));
  if (losesDigits && unit === 'rubles') return { problem: 'too_precise' };
  if (losesDigits || (fraction && !unit)) return { problem: 'looks_like_rubles' };

  const size = Number(whole.replace(/\D/g, '') + fraction.slice(0, places).padEnd(places, '0'));
  if (size > MAX_KOPECKS) return { problem: 'too_large' };
  return { kopecks: isNegative && size > 0 ? -size : size };
}
