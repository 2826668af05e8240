import ErrorState from '@/components/ui/ErrorState';
import LoadingState from '@/components/ui/LoadingState';
import { isWithdrawn } from '@/services/cache';

const OFFLINE = { offline: true };

/** Draws whatever data the query holds, even after a failed refresh, unless the server has withdrawn it. */
export default function QueryState({ query, children }) {
  const { data, error, fetchStatus, refetch } = query;
  if (data !== undefined && !isWithdrawn(query)) return children(data);
  if (error || fetchStatus === 'paused') return <ErrorState error={error ?? OFFLINE} onRetry={refetch} />;
  return <LoadingState />;
}
