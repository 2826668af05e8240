import { getJson } from '../http';

export const hasApartmentsQuery = {
  queryKey: ['building', 'has-apartments'],
  queryFn: async () => (await getJson('/apartments', { limit: 1 })).items.length > 0,
};
