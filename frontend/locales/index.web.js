import ru from './packs/ru';

// A browser fetches English and the staff's strings only when it needs them.
const FETCH = {
  ru: { staff: () => import('./packs/ru-staff') },
  en: { resident: () => import('./packs/en'), staff: () => import('./packs/en-staff') },
};

export const resources = { ru: { ...ru } };

export async function loadNamespace(language, namespace) {
  const pack = await FETCH[language][namespace in ru ? 'resident' : 'staff']();
  return pack.default[namespace];
}
