import { useDrafts } from '@/stores/drafts';
import { useSession } from '@/stores/session';
import { draftsWritten, saveDraft } from '../drafts';

// Android may close the app while the camera is open. This draft remembers which picker was waiting.
const KEY = 'awaited-photo';

let isAwaitedHere = false;

export async function whileAwaitingPicture({ pickerId, url }, pick) {
  const { userId } = useSession.getState();
  isAwaitedHere = true;
  saveDraft(userId, KEY, { pickerId, url });
  await draftsWritten();
  try {
    return await pick();
  } finally {
    isAwaitedHere = false;
    saveDraft(userId, KEY, undefined);
  }
}

const interruption = () => (isAwaitedHere ? undefined : useDrafts.getState()[KEY]);

/** The address of the form that was interrupted. It is given once. */
export function takeInterruptedScreen(userId) {
  const { pickerId, url } = interruption() ?? {};
  if (url) saveDraft(userId, KEY, { pickerId });
  return url;
}

/** Whether this is the picker that was interrupted. It is true once. */
export function takeInterruption(pickerId) {
  if (!pickerId || interruption()?.pickerId !== pickerId) return false;
  saveDraft(useSession.getState().userId, KEY, undefined);
  return true;
}
