import { useRef } from 'react';
import { newId } from '@/services/device/ids';

/** Gives the same id while the same fields are tried again, so a lost answer doubles nothing, and hides no edit. */
export function useClientId() {
  const last = useRef(null);
  return (fields) => {
    const content = JSON.stringify(fields);
    if (last.current?.content !== content) last.current = { content, clientId: newId() };
    return last.current.clientId;
  };
}
