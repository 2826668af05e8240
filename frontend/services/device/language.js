import { getLocales } from 'expo-localization';

/** The system's languages, most wanted first. */
export const systemLanguages = () => getLocales().map((locale) => locale.languageCode);

export function announceLanguage() {}
