import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { listItems } from '@/services/cache';
import { boardQuery } from '@/services/meters/staff';

/** The board with its filter. With no `period` chosen, the server picks it. */
export function useReadingsBoard() {
  const [filter, keepFilter] = useState({ period: undefined, show: 'missing', q: '' });
  const query = useInfiniteQuery({ ...boardQuery(filter), placeholderData: keepPreviousData });
  // When a list can't be loaded, the last summary keeps the way back to the others.
  const [summary, keepSummary] = useState();
  const loaded = query.data?.pages[0];
  if (loaded && loaded !== summary) keepSummary(loaded);
  const period = filter.period ?? summary?.window.period;
  return {
    query,
    summary,
    hasFigures: Boolean(loaded) || summary?.window.period === period,
    apartments: listItems(query.data),
    filter: { ...filter, period },
    setFilter: (changes) => keepFilter((old) => ({ ...old, ...changes })),
  };
}
