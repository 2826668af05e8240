import { createContext, use, useMemo } from 'react';
import { saveDraft } from '@/services/drafts';
import { useDrafts } from '@/stores/drafts';
import { useSession } from '@/stores/session';

/** Holds a function that hears of each draft that a screen reads, so that a screen which fails can offer to drop them. */
export const DraftWatcher = createContext(null);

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
  const watch = use(DraftWatcher);
  // Told while drawing, since a screen that fails runs no effects.
  const watched = useMemo(() => watch?.(key) ?? key, [watch, key]);
  const draft = useDrafts((drafts) => drafts[watched]);
  const setDraft = useSetDraft(key, initial);
  return [draft ?? initial, setDraft, () => setDraft(undefined)];
}
