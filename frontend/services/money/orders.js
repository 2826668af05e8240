import { keptOffline, pagedList, PRIORITY, refresh } from '../cache';
import { getJson, sendJson } from '../http';
import { moneyKeys } from './keys';

export const catalogQuery = {
  ...pagedList(moneyKeys.catalogOf('offered'), '/catalog'),
  ...keptOffline(PRIORITY.low),
};
export const wholeCatalogQuery = pagedList(moneyKeys.catalogOf('all'), '/catalog', { all: true });
export const refreshCatalog = () => refresh(moneyKeys.catalog);

export const saveCatalogItem = ({ id, ...fields }) =>
  (id ? sendJson('PATCH', `/catalog/${id}`, fields) : sendJson('POST', '/catalog', fields)).finally(
    refreshCatalog,
  );

export const orderQuery = (id) => ({
  queryKey: moneyKeys.order(id),
  queryFn: () => getJson(`/orders/${encodeURIComponent(id)}`),
});

export const placeOrder = (order) => sendJson('POST', '/orders', order);
