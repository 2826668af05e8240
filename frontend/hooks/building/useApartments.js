import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDebounced } from '@/hooks/useDebounced';
import { apartmentQuery, apartmentsQuery } from '@/services/building';

export function useApartmentSearch() {
  const [search, setSearch] = useState('');
  const wanted = useDebounced(search.trim());
  const query = useInfiniteQuery({ ...apartmentsQuery(wanted), placeholderData: keepPreviousData });
  return { search, setSearch, query };
}

export const useApartmentDetails = (id) => useQuery(apartmentQuery(id));
