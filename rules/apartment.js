import { LIMITS } from './limits.js';
import { foldText } from './text.js';

const PREFIX = /^(?:квартира|кв\.?)?\s*№?\s*/i;
const ZEROS_BEFORE_A_DIGIT = /^0+(?=\d)/;

/** The number as it is shown: `кв. 012 А` gives `12А`. Null when nothing usable is left. */
export function parseApartmentNumber(text) {
  const number = text
    .trim()
    .replace(PREFIX, '')
    .replace(ZEROS_BEFORE_A_DIGIT, '')
    .replace(/\s+/g, ' ')
    .replace(/(\d)[ -]+(?=\p{L}$)/u, '$1');
  return /\d/.test(number) && number.length <= LIMITS.apartmentNumber ? number : null;
}

/**
 * Equal for two spellings of one apartment. A Latin "a" is read as Cyrillic; no other letter is,
 * since "7b" may mean 7б or 7в.
 */
export const apartmentKey = (number) =>
  foldText(parseApartmentNumber(number) ?? number)
    .replace(/ /g, '')
    .replace(/a/g, 'а');

/** Sorts as people count: 2, 12, 12а, 100. */
export const apartmentSortKey = (number) =>
  apartmentKey(number).replace(/\d+/g, (digits) => digits.padStart(8, '0'));

/** Square metres with at most two decimals, from a number or typed text. Null when unusable. */
export function parseArea(area) {
  const text = String(area).trim().replace(',', '.');
  return /^\d{1,5}(\.\d{1,2}0*)?$/.test(text) && Number(text) > 0 ? Number(text) : null;
}
