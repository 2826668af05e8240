const LONG_WORD = /[а-яё]{10,}/gi;
const VOWEL = '[аеёиоуыэюя]';
const CONSONANT = '[б-джзк-нп-тф-щ]';
// In compounds such as «электроэнергия», э begins the second root.
const SYLLABLE_END = new RegExp(`(?!э)${VOWEL}(?:${CONSONANT}[ьъ]?|й)?(?=${CONSONANT}+${VOWEL}|э)`, 'gi');
const SHORTEST_PART = 3;

export const hasLongWord = (text) => typeof text === 'string' && text.search(LONG_WORD) >= 0;

function hyphenated(word) {
  return word.replace(SYLLABLE_END, (ending, at) => {
    const end = at + ending.length;
    return Math.min(end, word.length - end) < SHORTEST_PART ? ending : `${ending}\u00ad`;
  });
}

/** Marks where long Russian words may break, so that large text doesn't cut them at any letter. */
export const withSoftHyphens = (text) => text.replace(LONG_WORD, hyphenated);
