import { useQuery } from '@tanstack/react-query';
import { hasApartmentsQuery } from '@/services/building/setup';

/** False for a building that has yet to be set up, undefined until that is known. */
export const useHasApartments = () => useQuery(hasApartmentsQuery).data;
