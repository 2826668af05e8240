import { saveDraft } from '@/services/drafts';
import { useDrafts } from '@/stores/drafts';
import { useSession } from '@/stores/session';

/** Like `useState`, but kept for this user across restarts. Gives `[draft, setDraft, clearDraft]`. */
export function useDraft(key, initial) {
  const userId = useSession((session) => session.userId);
  const draft = useDrafts((drafts) => drafts[key]);

  function setDraft(next) {
    if (!userId || userId !== useSession.getState().userId) return;
    saveDraft(userId, key, typeof next === 'function' ? next(useDrafts.getState()[key] ?? initial) : next);
  }

  return [draft ?? initial, setDraft, () => setDraft(undefined)];
}
