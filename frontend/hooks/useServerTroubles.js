import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { serverTroublesQuery } from '@/services/status';

/** Asked again whenever the screen is returned to, since a tab stays mounted. */
export function useServerTroubles() {
  const { data = [], refetch } = useQuery(serverTroublesQuery);
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );
  return data;
}
