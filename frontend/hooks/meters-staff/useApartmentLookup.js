import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { findApartment } from '@/services/meters/staff';

/** Finds the apartment that a caller names. `apartment` is undefined before a search, and null when none matched. */
export function useApartmentLookup(initialText = '') {
  const [text, setText] = useState(initialText);
  const { mutate, reset, data, error, isPending } = useMutation({
    mutationFn: findApartment,
  });
  useEffect(() => {
    if (initialText) mutate(initialText);
  }, [initialText, mutate]);

  return {
    text,
    apartment: data,
    error,
    busy: isPending,
    find: () => text.trim() && mutate(text),
    // Another number must never stand above the last apartment's meters.
    changeText(next) {
      setText(next);
      reset();
    },
  };
}
