import { useRef, useState } from 'react';
import { holdTaps } from '@/stores/taps';

/** Gives `take(subject, work)`, which does nothing while earlier work is under way, and the subject of that work. */
export function useTurn() {
  const isTaken = useRef(false);
  const [turn, setTurn] = useState(null);

  async function take(subject, work) {
    if (isTaken.current) return;
    isTaken.current = true;
    holdTaps();
    setTurn({ subject });
    await work().finally(() => {
      isTaken.current = false;
      setTurn(null);
    });
  }

  return { take, busy: turn !== null, subject: turn?.subject };
}
