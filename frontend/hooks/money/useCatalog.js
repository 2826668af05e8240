import { useInfiniteQuery } from '@tanstack/react-query';
import { listItems } from '@/services/cache';
import { catalogQuery, wholeCatalogQuery } from '@/services/money/orders';

export const useCatalog = () => useInfiniteQuery(catalogQuery);
export const useWholeCatalog = () => useInfiniteQuery(wholeCatalogQuery);

export function useCatalogItem(id) {
  const query = useCatalog();
  return { query, item: listItems(query.data).find((item) => item.id === id) };
}
