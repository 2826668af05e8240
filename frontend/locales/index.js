import 'intl-pluralrules';
import en from './packs/en';
import enStaff from './packs/en-staff';
import ru from './packs/ru';
import ruStaff from './packs/ru-staff';

export const resources = { ru: { ...ru, ...ruStaff }, en: { ...en, ...enStaff } };

export const loadNamespace = async (language, namespace) => resources[language][namespace];
