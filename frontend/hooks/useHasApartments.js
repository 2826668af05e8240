import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { hasApartmentsQuery } from '@/services/building-setup';

/** False for a building that has yet to be set up, undefined until that is known. */
export function useHasApartments() {
  const { data, refetch } = useQuery(hasApartmentsQuery);
  useFocusEffect(
    useCallback(() => {
      if (data === false) refetch();
    }, [data, refetch]),
  );
  return data;
}
