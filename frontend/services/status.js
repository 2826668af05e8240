import { MINUTE_MS } from '@ras/rules/durations';
import { getJson } from './http';

const statusKeys = { troubles: ['status', 'troubles'] };

// Trouble comes with time and sends no event, and a desk keeps the Staff tab open all day.
export const serverTroublesQuery = {
  queryKey: statusKeys.troubles,
  queryFn: async () => (await getJson('/status')).troubles,
  refetchInterval: 10 * MINUTE_MS,
};
