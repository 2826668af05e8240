import ErrorState from '@/components/ui/ErrorState';
import LoadingState from '@/components/ui/LoadingState';

const OFFLINE = { offline: true };
const WITHDRAWN = [403, 404];

/** Draws whatever data the query holds, even after a failed refresh, unless the server has withdrawn it. */
export default function QueryState({ query, children }) {
  const { data, error, fetchStatus, refetch } = query;
  if (data !== undefined && !WITHDRAWN.includes(error?.status)) return children(data);
  if (error || fetchStatus === 'paused') return <ErrorState error={error ?? OFFLINE} onRetry={refetch} />;
  return <LoadingState />;
}
