import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 300;

/** The value as it was when it last stood still, for asking the server only once typing pauses. */
export function useDebounced(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
