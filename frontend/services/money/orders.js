import { keptOffline, pagedList, PRIORITY, refresh } from '../cache';
import { getJson, sendJson } from '../http';

const CATALOG = ['money', 'catalog'];

export const catalogQuery = {
  ...pagedList([...CATALOG, 'offered'], '/catalog'),
  ...keptOffline(PRIORITY.low),
};
export const wholeCatalogQuery = pagedList([...CATALOG, 'all'], '/catalog', { all: true });
export const refreshCatalog = () => refresh(CATALOG);

export const saveCatalogItem = ({ id, ...fields }) =>
  (id ? sendJson('PATCH', `/catalog/${id}`, fields) : sendJson('POST', '/catalog', fields)).finally(
    refreshCatalog,
  );

export const orderQuery = (id) => ({
  queryKey: ['money', 'order', id],
  queryFn: () => getJson(`/orders/${encodeURIComponent(id)}`),
});

export const placeOrder = (order) => sendJson('POST', '/orders', order);
