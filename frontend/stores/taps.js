import { create } from 'zustand';

const DOUBLE_TAP_MS = 600;

export const useTapsHeld = create(() => false);

let release;

/** Makes every button deaf for a moment, so that a second tap does nothing, whatever is under the finger by then. */
export function holdTaps() {
  clearTimeout(release);
  release = setTimeout(() => useTapsHeld.setState(false), DOUBLE_TAP_MS);
  useTapsHeld.setState(true);
}
