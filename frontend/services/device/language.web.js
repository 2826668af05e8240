// expo-localization also works out each locale's number formats, which is slow.
export const systemLanguages = () => navigator.languages.map((tag) => tag.split('-')[0]);

export const announceLanguage = (language) => document.documentElement.setAttribute('lang', language);
