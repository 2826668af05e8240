import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 300;

/** The value as it was when it last stood still, for work that can wait until typing pauses. */
export function useDebounced(value, pauseMs = TYPING_PAUSE_MS) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return settled;
}
