import { create } from 'zustand';

export const DEFAULT_PREFERENCES = { apartmentId: null, mutedCategories: [], askedToNotify: false };

export const usePreferences = create(() => DEFAULT_PREFERENCES);
