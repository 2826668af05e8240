import { foldText } from '@ras/rules/text';

const LONGEST_PHRASE = 200;

/** The form in which headings and keywords are matched: `Сумма, руб.` and `amountKop` become plain words. */
export const wordsOf = (text) =>
  foldText(text.slice(0, LONGEST_PHRASE).replace(/([a-z]{2})([A-Z])/g, '$1 $2'))
    .replace(/₽/g, ' руб ')
    .replace(/[^\p{L}\p{N}$€%]+/gu, ' ')
    .trim();

/** A pattern that matches any one of the phrases in full. Each phrase is a regular expression's source. */
export const anyOf = (...phrases) => new RegExp(`^(?:${phrases.join('|')})$`);

/** The first key of `vocabulary` whose pattern matches the text's words. */
export function keywordOf(vocabulary, text) {
  const words = wordsOf(text);
  return Object.keys(vocabulary).find((key) => vocabulary[key].test(words));
}

/** A pattern that finds any one of the phrases among a text's words. */
export const holding = (...phrases) => new RegExp(`(?<=^| )(?:${phrases.join('|')})(?= |$)`);

/** The words that are left when all that the patterns find is taken out. */
export const without = (words, ...patterns) =>
  patterns
    .reduce((rest, pattern) => rest.split(pattern).join(' '), words)
    .replace(/ +/g, ' ')
    .trim();
