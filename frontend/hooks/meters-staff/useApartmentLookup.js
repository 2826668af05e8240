import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { lookupQuery } from '@/services/meters/staff';

/** Finds the apartment that a caller names. When several fit, they are the `choices`. */
export function useApartmentLookup(initialText = '') {
  const [text, setText] = useState(initialText);
  const [asked, setAsked] = useState(initialText);
  const [chosen, choose] = useState(null);
  const { data: found, error, isFetching, refetch } = useQuery(lookupQuery(asked));

  return {
    text,
    apartment: found?.length === 1 ? found[0] : chosen,
    choices: found?.length > 1 ? found : [],
    isUnknown: found?.length === 0,
    error: found ? null : error,
    busy: isFetching,
    choose,
    find: () => (asked ? refetch() : setAsked(text.trim())),
    // Another number must never stand above the last apartment's meters.
    changeText(next) {
      setText(next);
      setAsked('');
      choose(null);
    },
  };
}
