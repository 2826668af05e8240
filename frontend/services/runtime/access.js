import { ROLES } from '@ras/rules/roles';
import { queryClient, refresh } from '../cache';
import { saveCache } from '../cache/persistence';
import { reportCrash } from '../device/crash-reports';
import { clearDocuments } from '../device/documents-kept';
import { clearImageCache } from '../device/image-cache';
import { isMeQuery, onMeChange } from '../me';
import { forgetNotifications } from '../push/delivery';

const linksOf = (me) => me.apartments.map(({ id, entrance, linkedAt }) => `${id} ${entrance} ${linkedAt}`);

const hasMoreAccess = (me, other) =>
  ROLES.indexOf(me.user.role) > ROLES.indexOf(other.user.role) ||
  linksOf(me).some((link) => !linksOf(other).includes(link));

const isNotMe = (query) => !isMeQuery(query);

// News, photos and threads don't name the link that gave them, so all of it goes and the rest comes back.
function forgetWhatWasSeen() {
  queryClient.removeQueries({ predicate: (query) => isNotMe(query) && query.getObserversCount() === 0 });
  Promise.all([
    clearImageCache(),
    clearDocuments(),
    queryClient.resetQueries({ predicate: isNotMe }),
    saveCache(),
    forgetNotifications(),
  ]).catch(reportCrash);
}

/** Clears the phone when the user loses an apartment or a role, and refetches when they gain one. */
export function followAccess() {
  return onMeChange((me, previous) => {
    if (!previous) return;
    const hasLost = hasMoreAccess(previous, me);
    if (hasLost) forgetWhatWasSeen();
    if (hasLost || hasMoreAccess(me, previous)) refresh([], isNotMe);
  });
}
