// A dial is one value typed into two boxes: `whole` for the black digits and `decimals` for the red ones.
// `isGuessed` says that the place of the decimal mark was worked out, not typed.

const MARK = /[.,]/;

export function dialOf(text) {
  const at = text.search(MARK);
  return at < 0 ? { whole: text, decimals: '' } : { whole: text.slice(0, at), decimals: text.slice(at + 1) };
}

export const textOfDial = ({ whole, decimals }, mark) => (decimals ? whole + mark + decimals : whole);

function typeWhole(dial, typed, { wholeDigits, decimalDigits }) {
  if (MARK.test(typed)) return { ...dialOf(typed), box: 'decimals' };
  const isWholeDial = /^0\d+$/.test(typed) && typed.length === wholeDigits + decimalDigits;
  if (isWholeDial && decimalDigits > 0 && typed.length > dial.whole.length) {
    const [whole, decimals] = [typed.slice(0, wholeDigits), typed.slice(wholeDigits)];
    return { whole, decimals, box: 'decimals', isGuessed: true };
  }
  // The red digits go with a number that was erased or typed over, and stay while one digit is mended.
  // Typing over a selection leaves one digit, however short the old number was.
  const isNewNumber = dial.whole !== '' && (typed.length <= 1 || typed.length < dial.whole.length - 1);
  return { whole: typed, decimals: isNewNumber ? '' : dial.decimals, box: 'whole' };
}

function typeDecimals({ whole, isGuessed }, typed) {
  // A mark that is typed overrules the guess: all that came before it was black.
  if (isGuessed && MARK.test(typed)) return { ...dialOf(whole + typed), box: 'decimals' };
  return { whole, decimals: typed.replace(/^[.,]/, ''), box: 'decimals', isGuessed };
}

/** The dial once the text of one `box` has become `typed`, with the `box` that takes the next key. */
export const typeInDial = (dial, box, typed, meter) =>
  box === 'whole' ? typeWhole(dial, typed, meter) : typeDecimals(dial, typed);
