import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useNow } from '@/hooks/useNow';
import { nextRatingQuery, ratingsQuery, ratingSummaryQuery } from '@/services/requests/ratings';

/** When the association may next be rated, or null if now. With no answer yet the server decides on sending. */
export function useNextRatingAt() {
  const nextAt = useQuery(nextRatingQuery).data?.nextAt;
  const now = useNow();
  return nextAt && Date.parse(nextAt) > now ? nextAt : null;
}

export const useRatingSummary = () => useQuery(ratingSummaryQuery);
export const useRatings = () => useInfiniteQuery(ratingsQuery);
