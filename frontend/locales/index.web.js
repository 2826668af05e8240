import common from './ru/common';
import home from './ru/home';
import { STAFF_NAMESPACES } from './namespaces';
import push from './ru/push';
import signIn from './ru/signIn';

// A browser starts with the Russian of the first screens, and fetches the rest when it needs it.
const FETCH = {
  ru: { resident: () => import('./packs/ru'), staff: () => import('./packs/ru-staff') },
  en: { resident: () => import('./packs/en'), staff: () => import('./packs/en-staff') },
};

export const resources = { ru: { common, home, push, signIn } };

export async function loadNamespace(language, namespace) {
  const pack = await FETCH[language][STAFF_NAMESPACES.includes(namespace) ? 'staff' : 'resident']();
  return pack.default[namespace];
}
