import { LIMITS } from '@ras/rules/limits';
import { PRICE_KOP } from '@ras/rules/order';
import { isManager } from '@ras/rules/roles';
import { scope } from '../../platform/access/rules.js';
import { page } from '../../platform/http/answers.js';
import { editing, filledText, flag, integer, paging, repeatable } from '../../platform/http/schemas.js';
import { addCatalogItem, catalogItem, changeCatalogItem, listCatalog } from './catalog.js';
import { describeOrder, orderAnswer } from './orders.js';

const title = filledText(LIMITS.name);
const priceKop = integer(PRICE_KOP.least, PRICE_KOP.most);

const catalogRoutes = ({ db, writeOnce }) => ({
  'GET /catalog': {
    summary: 'Extra services by title; a manager may ask for `all`, the hidden ones too',
    role: 'member',
    scope: scope.building,
    query: { ...paging(100), 'all?': flag },
    returns: page(catalogItem),
    handler: ({ viewer, query }) =>
      listCatalog(db, query, { withHidden: query.all && isManager(viewer.role) }),
  },
  'POST /catalog': {
    summary: 'Add an extra service',
    role: 'manager',
    scope: scope.building,
    body: { ...repeatable, title, priceKop, 'active?': flag },
    returns: catalogItem,
    handler: (request) => writeOnce(request, 'catalogue item', (tx) => addCatalogItem(tx, request.body)),
  },
  'PATCH /catalog/:id': {
    summary: 'Change or hide an extra service; orders keep their title and price',
    role: 'manager',
    scope: scope.building,
    body: { ...editing, 'title?': title, 'priceKop?': priceKop, 'active?': flag },
    returns: catalogItem,
    handler: (request) =>
      writeOnce(request, 'catalogue edit', (tx) => changeCatalogItem(tx, request.params.id, request.body)),
  },
});

export default function orders(context) {
  return {
    routes: {
      ...catalogRoutes(context),
      'GET /orders/:id': {
        summary: 'One order. It is cancelled through its request',
        role: 'member',
        scope: scope.row('orders', { since: 'createdAt' }),
        returns: orderAnswer,
        handler: ({ row }) => describeOrder(context.db, row.id),
      },
    },
  };
}
