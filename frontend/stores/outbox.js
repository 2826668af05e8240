import { create } from 'zustand';

/** The signed-in user's unsent items, oldest first. `unsentCount` leaves out silent kinds. */
export const useOutboxStore = create(() => ({ items: [], unsentCount: 0 }));
