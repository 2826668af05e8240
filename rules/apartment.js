import { LIMITS } from './limits.js';
import { foldText } from './text.js';

// A stored number starts with its kind's mark, so that it names the premises wherever it is shown.
const KINDS = {
  apartment: { mark: '', words: 'квартира|кв|жилое(?: помещение)?|apartment|apt|flat' },
  parking: {
    mark: 'м/м ',
    words:
      'машино[- ]?место|маш[./ -]*место|м[/.-]? ?место|м[/.-]?м|парковочное место|парковка|паркинг|parking(?: place| space)?',
  },
  storeroom: {
    mark: 'клад. ',
    words: 'кладовое помещение|кладов(?:ая|ка)|кладов|клад|кл|келлер|storeroom|storage',
  },
  commercial: {
    mark: 'н/п ',
    words:
      'нежил(?:ое)?(?:\\.? ?пом(?:ещение)?)?|н[/.]?п|коммерческое(?: помещение)?|помещение|помещ|пом|офис|оф|non-residential(?: premises)?|office',
  },
};
export const PREMISES_KINDS = Object.keys(KINDS);

const spellings = PREMISES_KINDS.map((kind) => {
  const word = `(?:${KINDS[kind].words})(?![а-яёa-z])\\.?`;
  return {
    kind,
    alone: new RegExp(`^${word}$`, 'i'),
    before: new RegExp(`^${word}(?: ?[:-] |[:-]| )?(.+)$`, 'i'),
    after: new RegExp(`^(.+?)[ ,(]+${word}\\)?$`, 'i'),
  };
});
const ZEROS_BEFORE_A_DIGIT = /^0+(?=\d)/;
const ROMAN = /^[IVXLХ]+$/i;
const LONGEST_SPELLING = 80;

/** The kind that a text such as `Машино-место` names by itself, or null. */
export const premisesKindIn = (text) =>
  spellings.find(({ alone }) => alone.test(foldText(text)))?.kind ?? null;

/** Takes off every word that names a kind, as in `нежилое помещение, офис 2`. The innermost one counts. */
function splitKind(text, kindSoFar) {
  const rest = text
    .replace(/^[№ ,]+/, '')
    .replace(ZEROS_BEFORE_A_DIGIT, '')
    .trim();
  for (const { kind, before, after } of /^\d+$/.test(rest) ? [] : spellings) {
    const inner = (before.exec(rest) ?? after.exec(rest))?.[1];
    if (inner) return splitKind(inner, kind);
  }
  return { kind: kindSoFar, rest };
}

/**
 * The number as it is stored: `кв. 012 А` gives `12А`, and `Машино-место № 12` gives `м/м 12`. `usualKind` is for
 * a text that names no kind itself. Null when nothing usable is left.
 */
export function parseApartmentNumber(text, usualKind = 'apartment') {
  const written = text.trim().replace(/\s+/g, ' ');
  if (written.length > LONGEST_SPELLING) return null;
  const { kind, rest } = splitKind(written, usualKind);
  const number = rest.replace(/(\d)[ -]+(?=\p{L}$)/u, '$1');
  if (number.length > LIMITS.apartmentNumber) return null;
  if (/\d/.test(number)) return KINDS[kind].mark + number;
  if (kind === 'apartment' || !ROMAN.test(number)) return null;
  return KINDS[kind].mark + number.toUpperCase().replace(/Х/g, 'X');
}

/** Parts a stored number: `м/м 12` gives `{ kind: 'parking', number: '12' }`. */
export function premisesOf(stored) {
  const kind = PREMISES_KINDS.findLast((name) => stored.startsWith(KINDS[name].mark));
  return { kind, number: stored.slice(KINDS[kind].mark.length) };
}

/**
 * Equal for two spellings of one apartment, and different for each kind of premises. A Latin "a" is read as
 * Cyrillic; no other letter is, since "7b" may mean 7б or 7в.
 */
export const apartmentKey = (number) =>
  foldText(parseApartmentNumber(number) ?? number)
    .replace(/ /g, '')
    .replace(/a/g, 'а');

/** What the keys of all premises of a kind start with. */
export const keyStartOf = (kind) => KINDS[kind].mark.trim();

/** Sorts as people count, with apartments first: 2, 12, 12а, 100, м/м 3. */
export const apartmentSortKey = (number) =>
  apartmentKey(number).replace(/\d+/g, (digits) => digits.padStart(8, '0'));

/** Equal for two spellings of one personal account, since a spreadsheet drops leading zeros. Empty for none. */
export const accountKey = (accountNo) =>
  foldText(accountNo).replace(/ /g, '').replace(ZEROS_BEFORE_A_DIGIT, '');

/** Square metres with at most two decimals, from a number or typed text. Null when unusable. */
export function parseArea(area) {
  const text = String(area).trim().replace(',', '.');
  return /^\d{1,5}(\.\d{1,2}0*)?$/.test(text) && Number(text) > 0 ? Number(text) : null;
}
