import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { listItems } from '@/services/cache';
import { boardQuery } from '@/services/meters/staff';

/** The board with its filter. With no `period` chosen, the server picks it. */
export function useReadingsBoard() {
  const [filter, keepFilter] = useState({ period: undefined, show: 'missing', q: '' });
  const query = useInfiniteQuery({ ...boardQuery(filter), placeholderData: keepPreviousData });
  const summary = query.data?.pages[0];
  return {
    query,
    summary,
    apartments: listItems(query.data),
    filter: { ...filter, period: filter.period ?? summary?.window.period },
    setFilter: (changes) => keepFilter((old) => ({ ...old, ...changes })),
  };
}
