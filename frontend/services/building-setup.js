import { getJson } from './http';

export const hasApartmentsQuery = {
  queryKey: ['has-apartments'],
  queryFn: async () => (await getJson('/apartments', { limit: 1 })).items.length > 0,
};
