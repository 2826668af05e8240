import { SECOND_MS } from '@ras/rules/durations';
import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The browser's and the phone's idea of being online is only a hint, so every request is tried.
      networkMode: 'always',
      staleTime: 30 * SECOND_MS,
      refetchOnWindowFocus: false,
      retry: (failures, error) => error.status >= 500 && failures < 2,
    },
    mutations: { networkMode: 'always' },
  },
});

/** When the cache is full, the lowest goes first. */
export const PRIORITY = { low: 1, normal: 2, high: 3, essential: 4 };

/** Query options that keep the data on the phone, where it counts as fresh until an event says otherwise. */
export const keptOffline = (priority = PRIORITY.normal) => ({
  meta: { priority },
  staleTime: Infinity,
  gcTime: Infinity,
});

/** Whether the server now refuses what this query, or its state, once gave. Its data must not be shown or kept. */
export const isWithdrawn = ({ error }) => [403, 404].includes(error?.status);
