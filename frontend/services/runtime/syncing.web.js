import { RESIDENT_NAMESPACES } from '@/locales/namespaces';
import { reportCrash } from '../device/crash-reports';
import { loadSharedCode } from '../device/shared-code';
import i18n from '../i18n';

let loading;

/** A browser fetches the features' services and strings only for someone who is signed in. */
export const loadSyncing = () =>
  (loading ??= Promise.all([
    loadSharedCode('home').then(() => import('./session-sync')),
    i18n.loadNamespaces(RESIDENT_NAMESPACES),
  ]));

export function startSessionSync(session) {
  let sync;
  let isStopped = false;
  loadSyncing().then(([loaded]) => {
    if (!isStopped) sync = loaded.startSessionSync(session);
  }, reportCrash);

  return {
    stop() {
      isStopped = true;
      sync?.stop();
    },
  };
}
