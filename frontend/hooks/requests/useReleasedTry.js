import { useEffect } from 'react';
import { draftOf, useSetDraft } from '@/hooks/useDraft';
import { attemptKey } from '@/services/attempts';

/**
 * Release 1.0 kept an unanswered try of the request form under a key of its own, and without its content.
 * It becomes a try of `sendOnce` with the values that the form opens with, so that a resend stores nothing twice.
 */
export function useReleasedTry(draftKey, valuesNow) {
  const releasedKey = draftKey.replace(':', '-attempt:');
  const setReleased = useSetDraft(releasedKey);
  const setAttempt = useSetDraft(attemptKey(draftKey));
  useEffect(() => {
    const released = draftOf(releasedKey);
    if (!released) return;
    const { clientId, keys: fileKeys } = released;
    const values = valuesNow();
    setAttempt({ clientId, fileKeys, content: { values }, fingerprint: JSON.stringify(values) });
    setReleased(undefined);
  });
}
