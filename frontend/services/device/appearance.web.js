import { combinedScale } from '@/stores/text-size';

const USUAL_FONT_SIZE = 16;
const root = document.documentElement;
// Read once: asking for a style while drawing makes the browser lay the page out.
const browserScale = parseFloat(getComputedStyle(root).fontSize) / USUAL_FONT_SIZE;

export const textScale = (_window, chosen) => combinedScale(browserScale, chosen);

/** Text is sized in rem. */
export function applyTextSize(chosen) {
  root.style.fontSize = `${textScale(null, chosen) * USUAL_FONT_SIZE}px`;
}

/** The page itself names the fonts. */
export function prepareAppearance() {}

export const hideSplash = () => document.getElementById('splash')?.remove();
