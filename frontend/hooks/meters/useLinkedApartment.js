import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useApartment } from '@/hooks/useApartment';

/** The selected apartment. A reminder's link names its own, which then becomes the selected one. */
export function useLinkedApartment() {
  const linkedId = useLocalSearchParams().apartment;
  const choice = useApartment();
  const { select } = choice;

  useEffect(() => {
    if (!linkedId) return;
    select(linkedId);
    router.setParams({ apartment: undefined });
  }, [linkedId, select]);

  return choice;
}
