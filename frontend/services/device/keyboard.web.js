import { useEffect } from 'react';
import { create } from 'zustand';

// A browser's own bars come and go too, but they are lower than this.
const LOWEST_KEYBOARD = 150;

/** `top` is the keyboard's upper edge, or null while it is closed. */
export const useKeyboard = create(() => ({ top: null }));

const tallestAtWidth = new Map();

// Safari lets the keyboard cover the page, so the page is made as large as what is left of it.
function fitPage() {
  const { height, offsetTop, scale } = window.visualViewport;
  if (scale > 1) return;
  const tallest = Math.max(height, innerHeight, tallestAtWidth.get(innerWidth) ?? 0);
  tallestAtWidth.set(innerWidth, tallest);
  const field = document.activeElement.closest('input, textarea');
  const isOpen = Boolean(field) && tallest - height > LOWEST_KEYBOARD;
  document.body.style.height = isOpen ? `${height}px` : '';
  document.body.style.top = isOpen ? `${offsetTop}px` : '';
  const top = isOpen ? height : null;
  if (top === useKeyboard.getState().top) return;
  useKeyboard.setState({ top });
  if (isOpen) requestAnimationFrame(() => revealField(field));
}

// A form's button stands below its fields, so the field goes as high as its label allows.
const revealField = (field) => field.scrollIntoView({ block: 'start' });

export function KeyboardFrame({ children }) {
  useEffect(() => {
    const listening = new AbortController();
    for (const type of ['resize', 'scroll'])
      window.visualViewport.addEventListener(type, fitPage, { signal: listening.signal });
    fitPage();
    return () => listening.abort();
  }, []);
  return children;
}
