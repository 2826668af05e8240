import { useDrafts } from '@/stores/drafts';
import { useSession } from '@/stores/session';
import { isTemporary } from './delivery/request-error';
import { newId } from './device/ids';
import { saveDraft } from './drafts';
import { sendJson } from './http';
import { uploadPhoto } from './photos/upload';

export const attemptKey = (draftKey) => `${draftKey}:unanswered`;

export const forgetAttempt = (draftKey) =>
  saveDraft(useSession.getState().userId, attemptKey(draftKey), undefined);

export const attemptOf = ({ content, typed = content, clientId = newId() }, fileKeys = {}) => ({
  clientId,
  fingerprint: JSON.stringify(typed),
  content,
  fileKeys,
});

/**
 * The one resend policy. Calls `send(content, { clientId, upload })` and gives `{ result }`. A try that gets no
 * answer is kept, across restarts too, and repeated as it was while the user has `typed` the same. Once they have
 * typed something else, it gives `{ earlier: { content, result } }` if that try was stored, and sends nothing new.
 */
export async function sendOnce(draftKey, thisTry, send) {
  const { userId } = useSession.getState();
  const key = attemptKey(draftKey);
  let attempt = useDrafts.getState()[key];
  const fresh = attemptOf(thisTry, attempt?.fileKeys);
  const { fingerprint } = fresh;

  function keep(next) {
    attempt = next;
    return userId === useSession.getState().userId && saveDraft(userId, key, next);
  }

  async function upload(name, uploadFile = uploadPhoto) {
    const fileKey = attempt.fileKeys[name] ?? (await uploadFile(name));
    await keep({ ...attempt, fileKeys: { ...attempt.fileKeys, [name]: fileKey } });
    return fileKey;
  }

  async function canBeRepeated() {
    if (attempt.fingerprint === fingerprint && !attempt.isClosed) return true;
    await keep({ ...attempt, isClosed: true });
    return (await sendJson('POST', '/attempts/close', { clientId: attempt.clientId })).stored;
  }

  if (!attempt || !(await canBeRepeated())) await keep(fresh);
  try {
    const result = await send(attempt.content, { clientId: attempt.clientId, upload });
    if (attempt.fingerprint !== fingerprint) return { earlier: { content: attempt.content, result } };
    keep(undefined);
    return { result };
  } catch (error) {
    if (!isTemporary(error)) keep(undefined);
    throw error;
  }
}
