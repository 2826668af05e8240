import { keptOffline, pagedList, PRIORITY, refresh } from './cache';
import { getJson, http } from './http';

const CATALOG = ['money', 'catalog'];

export const catalogQuery = {
  ...pagedList([...CATALOG, 'offered'], '/catalog'),
  ...keptOffline(PRIORITY.low),
};
export const wholeCatalogQuery = pagedList([...CATALOG, 'all'], '/catalog', { all: true });
export const refreshCatalog = () => refresh(CATALOG);

export const saveCatalogItem = ({ id, ...fields }) =>
  (id ? http.patch(`/catalog/${id}`, fields) : http.post('/catalog', fields)).then(refreshCatalog);

export const orderQuery = (id) => ({
  queryKey: ['money', 'order', id],
  queryFn: () => getJson(`/orders/${encodeURIComponent(id)}`),
});

export const placeOrder = async (order) => (await http.post('/orders', order)).data;
