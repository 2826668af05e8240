import { premisesOf } from '@ras/rules/apartment';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { loadNamespace, resources } from '@/locales';
import { announceLanguage, systemLanguages } from './device/language';
import { keepIfPossible, readIfPossible } from './storage';

const KEY = 'language';

export const LANGUAGES = [
  { value: 'ru', label: 'Русский' },
  { value: 'en', label: 'English' },
];

const isSpoken = (language) => LANGUAGES.some(({ value }) => value === language);

const i18n = createInstance();
i18n.on('languageChanged', announceLanguage);
i18n
  .use(initReactI18next)
  .use({ type: 'backend', init() {}, read: (language, namespace) => loadNamespace(language, namespace) });

const started = i18n.init({
  lng: systemLanguages().find(isSpoken) ?? 'ru',
  fallbackLng: 'ru',
  resources,
  partialBundledLanguages: true,
  ns: Object.keys(resources.ru),
  defaultNS: 'common',
  fallbackNS: 'common',
  // React escapes what it draws.
  interpolation: { escapeValue: false },
  showSupportNotice: false,
});

// A stored number tells its kind, as `м/м 12` does.
for (const length of ['long', 'short']) {
  i18n.services.formatter.add(`${length}Premises`, (stored, lng) => {
    const { kind, number } = premisesOf(String(stored ?? ''));
    return `${i18n.getResource(lng, 'common', `premises.${kind}.${length}`)} ${number}`;
  });
}

let ready;

/** Settles once the strings of the chosen language are at hand. */
export const startLanguage = () =>
  (ready ??= Promise.all([readIfPossible(KEY), started]).then(([chosen]) =>
    isSpoken(chosen) ? i18n.changeLanguage(chosen) : undefined,
  ));

export async function chooseLanguage(language) {
  await keepIfPossible(KEY, language);
  await i18n.changeLanguage(language);
}

export default i18n;
