import { stemmer } from '@orama/stemmers/russian';
import { foldText } from './text.js';

const RUSSIAN_WORD = /^[^а-я\w]*([а-я]+)[^а-я\w]*$/;

export const searchableText = ({ title, body, updates, files = [] }) =>
  foldText([title, body, ...updates.map(({ text }) => text), ...files.map(({ name }) => name)].join(' '));

/** A Russian stem is the start of its word, so only the words that start with it need stemming. */
function holdsFormOf(word) {
  const letters = RUSSIAN_WORD.exec(word)?.[1];
  if (!letters) return () => false;
  const stem = stemmer(letters);
  const candidates = new RegExp(`(?:^|[^а-я])(${stem}[а-я]*)`, 'g');
  return (text) =>
    text.includes(stem) &&
    [...new Set(Array.from(text.matchAll(candidates), (match) => match[1]))].some(
      (candidate) => stemmer(candidate) === stem,
    );
}

/** Gives a test of `searchableText`: it must hold every word of the query, as typed or in another form. */
export function searchFor(query) {
  const words = [...new Set(foldText(query).split(' '))].map((word) => [word, holdsFormOf(word)]);
  return (text) => words.every(([word, holdsForm]) => text.includes(word) || holdsForm(text));
}
