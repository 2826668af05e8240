import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { apartmentQuery, apartmentsQuery } from '@/services/building';

export function useApartmentSearch() {
  const [search, setSearch] = useState('');
  const query = useInfiniteQuery({ ...apartmentsQuery(search.trim()), placeholderData: keepPreviousData });
  return { search, setSearch, query };
}

export const useApartmentDetails = (id) => useQuery(apartmentQuery(id));
