import { SECOND_MS } from '@ras/rules/durations';
import { SIGNED_OUT, useSession } from '@/stores/session';
import { followFreshness } from '../cache/freshness';
import { followCache } from '../cache/persistence';
import { keepContacts } from '../contacts';
import { cancelBackgroundWork, defineBackgroundWork } from '../device/background';
import { reportCrash } from '../device/crash-reports';
import { clearDocuments } from '../device/documents-kept';
import { isForeground } from '../device/foreground';
import { clearImageCache } from '../device/image-cache';
import { keepStorage, prepareInstall } from '../device/install';
import { draftsWritten } from '../drafts';
import { onRefusedToken } from '../http';
import { startLanguage } from '../i18n';
import { removeUnusedPhotos } from '../photos/cleanup';
import { clearPush } from '../push/upkeep';
import { endSession, restoreSession } from '../session';
import { restoreTextSize } from '../text-size';
import { startSessionSync } from './syncing';

const KEYCHAIN_TRIES = 3;
const CLEANUP_DELAY_MS = 10 * SECOND_MS;

let readyToDraw = null;
let sync = null;
let cleanup = null;

function clearPhone() {
  const photos = draftsWritten().then(() => removeUnusedPhotos({ spareRecent: false }));
  return Promise.allSettled([
    clearPush(),
    clearImageCache(),
    clearDocuments(),
    cancelBackgroundWork(),
    photos,
  ]);
}

function followSession(session, previous) {
  if (session.status === previous.status && session.token === previous.token) return;
  clearTimeout(cleanup);
  sync?.stop();
  sync = session.status === 'signedIn' ? startSessionSync(session) : null;
  if (sync) cleanup = setTimeout(() => removeUnusedPhotos().catch(reportCrash), CLEANUP_DELAY_MS);
  if (sync) keepStorage();
  if (session.status === 'signedOut') clearPhone();
}

// Screens are drawn as soon as the session is known.
const restoreWhenReady = () => readyToDraw.then(restoreSession);

/**
 * A keychain that can't be read is usually a locked phone, so the session stays loading until the app is
 * opened. If it fails even then, the user is offered sign-in, and the token and the outbox are left alone.
 */
export async function startApp(triesLeft = KEYCHAIN_TRIES) {
  startRuntime();
  try {
    await restoreWhenReady();
  } catch (error) {
    if (!isForeground()) return;
    if (triesLeft > 1) setTimeout(() => startApp(triesLeft - 1), SECOND_MS);
    else {
      reportCrash(error);
      useSession.setState(SIGNED_OUT);
    }
  }
}

async function syncInBackground() {
  await restoreWhenReady();
  await sync?.syncOnce();
}

/** Connects the services to each other. The entry file calls it, since a background task draws no screen. */
export function startRuntime({ firstScreen } = {}) {
  if (readyToDraw) return;
  readyToDraw = Promise.allSettled([startLanguage(), restoreTextSize(), firstScreen]);
  prepareInstall();
  keepContacts();
  followFreshness();
  followCache();
  onRefusedToken(endSession);
  useSession.subscribe(followSession);
  defineBackgroundWork(syncInBackground);
}
