import { useQuery } from '@tanstack/react-query';
import { metersQuery } from '@/services/meters';

/** Asked for afresh each time, since the period that staff act on changes with time alone. */
export const useApartmentMeters = (apartmentId) =>
  useQuery({ ...metersQuery(apartmentId), refetchOnMount: 'always' });
