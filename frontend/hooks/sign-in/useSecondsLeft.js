import { SECOND_MS } from '@ras/rules/durations';
import { useNow } from '@/hooks/useNow';

export function useSecondsLeft(wait) {
  const now = useNow(SECOND_MS);
  if (!wait) return 0;
  return Math.max(0, Math.min(wait.seconds, Math.ceil((wait.until - now) / SECOND_MS)));
}
