import { create } from 'zustand';

/** The screens are laid out for text up to twice its usual size, the phone's own setting included. */
export const TEXT_SIZES = [1, 1.25, 1.5, 2];

export const useTextSize = create(() => TEXT_SIZES[0]);

/** The app's setting adds to the system's up to the largest size, and never takes from it. */
export const combinedScale = (system, chosen) =>
  Math.max(system, Math.min(system * chosen, TEXT_SIZES.at(-1)));
