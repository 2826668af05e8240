import { readdirSync } from 'node:fs';
import { resources } from '@/locales';

const FORMS = { ru: ['few', 'many', 'one', 'other'], en: ['one', 'other'] };
const PLURAL = /_(one|few|many|other)$/;

const flatten = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const keysOf = (language) => flatten(resources[language]).map(([key]) => key);
const stemsOf = (language) => new Set(keysOf(language).map((key) => key.replace(PLURAL, '')));
const missingFrom = (set, wanted) => [...wanted].filter((key) => !set.has(key));

test('both languages have the same keys', () => {
  expect(missingFrom(stemsOf('ru'), stemsOf('en'))).toEqual([]);
  expect(missingFrom(stemsOf('en'), stemsOf('ru'))).toEqual([]);
});

test.each(['ru', 'en'])('every plural in %s has all its forms', (language) => {
  const keys = keysOf(language);
  const wanted = keys
    .filter((key) => PLURAL.test(key))
    .flatMap((key) => FORMS[language].map((form) => key.replace(PLURAL, `_${form}`)));
  expect(missingFrom(new Set(keys), wanted)).toEqual([]);
});

test.each(['ru', 'en'])('every file of %s is in a pack', (language) => {
  const files = readdirSync(`${__dirname}/${language}`).map((file) => file.replace('.js', ''));
  expect(Object.keys(resources[language]).sort()).toEqual(files.sort());
});
