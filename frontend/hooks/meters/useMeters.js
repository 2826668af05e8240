import { useQuery } from '@tanstack/react-query';
import { useNow } from '@/hooks/useNow';
import { useOutbox } from '@/hooks/useOutbox';
import { apartmentStanding } from '@/services/meters/standing';
import { metersQuery } from '@/services/meters';
import { READING_KIND } from '@/services/delivery/reading-kind';

/** The query of an apartment's meters, whose `data` is where each stands with the outbox taken in. */
export function useMeters(apartmentId) {
  const { data, error, fetchStatus, refetch } = useQuery(metersQuery(apartmentId));
  const { items } = useOutbox(READING_KIND);
  const now = useNow();
  return { data: data && { ...apartmentStanding(data, items, now), now }, error, fetchStatus, refetch };
}
