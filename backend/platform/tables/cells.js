const INVISIBLE = /\p{Cf}/gu;
const BLANKS = /[\s\p{Cc}]+/gu;
// How people keep a spreadsheet from dropping leading zeros: ="0012" and '0012.
const KEPT_AS_TEXT = /^="(.*)"$|^'([+\d].*)$/;
const DASHES_ONLY = /^[-\u2010-\u2015\u2212]+$/;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
const MOST_SHARED = 20_000;
const PLAIN = /^[\w.,]*$/;

/** What a cell of dashes becomes. It says "nothing", where an empty cell may have been forgotten. */
export const DASH = '-';
export const OPENING_ROWS = 100;
export const MOST_COLUMNS = 500;

export function cleanCell(cell) {
  if (PLAIN.test(cell)) return cell;
  const narrow = cell.replace(FULL_WIDTH, (sign) => sign.normalize('NFKC'));
  const text = narrow.normalize('NFC').replace(INVISIBLE, '').replace(BLANKS, ' ').trim();
  return DASHES_ONLY.test(text) ? DASH : text.replace(KEPT_AS_TEXT, '$1$2');
}

/** Makes `toText` give one string for equal cells. A large table repeats few months and names a great many times. */
export function sharing(toText) {
  const texts = new Map();
  return (cell) => {
    const known = texts.get(cell);
    if (known !== undefined) return known;
    if (texts.size === MOST_SHARED) texts.clear();
    return texts.set(cell, toText(cell)).get(cell);
  };
}
