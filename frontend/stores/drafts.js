import { create } from 'zustand';

/** The signed-in user's drafts, by key. */
export const useDrafts = create(() => ({}));
