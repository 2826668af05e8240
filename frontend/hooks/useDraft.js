import { saveDraft } from '@/services/drafts';
import { useDrafts } from '@/stores/drafts';
import { useSession } from '@/stores/session';

export const draftOf = (key) => useDrafts.getState()[key];

/** The setter of `useDraft` alone, for a component that needn't follow the draft. */
export function useSetDraft(key, initial) {
  const userId = useSession((session) => session.userId);
  return (next) => {
    if (!userId || userId !== useSession.getState().userId) return;
    saveDraft(userId, key, typeof next === 'function' ? next(draftOf(key) ?? initial) : next);
  };
}

/** Like `useState`, but kept for this user across restarts. Gives `[draft, setDraft, clearDraft]`. */
export function useDraft(key, initial) {
  const draft = useDrafts((drafts) => drafts[key]);
  const setDraft = useSetDraft(key, initial);
  return [draft ?? initial, setDraft, () => setDraft(undefined)];
}
