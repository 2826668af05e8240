import { useEffect } from 'react';
import { draftOf } from '@/hooks/useDraft';
import { attemptKey, attemptOf } from '@/services/attempts';
import { saveDraft } from '@/services/drafts';
import { useSession } from '@/stores/session';

/**
 * Turns a try that release 1.0 left unanswered into one of `sendOnce`, so that a resend stores nothing twice.
 * `tryWith(edits)` gives what the form would send. Where the old try lacks its fields, the draft stands in for them.
 */
export function useReleasedTry(draftKey, tryWith, fromReleased = (fields) => fields) {
  useEffect(() => {
    const places = draftKey ? [draftKey, `${draftKey}:attempt`, draftKey.replace(':', '-attempt:')] : [];
    const place = places.find((key) => draftOf(key)?.clientId);
    if (!place) return;
    const { userId } = useSession.getState();
    const { clientId, keys: fileKeys, content } = draftOf(place);
    const { clientId: _inDraft, ...edits } = draftOf(draftKey) ?? {};
    const [now, earlier] = [edits, { ...edits, ...(content && fromReleased(JSON.parse(content))) }].map(
      tryWith,
    );
    const isSame = Object.entries(now.content.values).every(
      ([name, value]) => JSON.stringify(value) === JSON.stringify(earlier.content.values[name]),
    );
    saveDraft(userId, attemptKey(draftKey), attemptOf({ ...(isSame ? now : earlier), clientId }, fileKeys));
    saveDraft(userId, place, place === draftKey ? edits : undefined);
  });
}
