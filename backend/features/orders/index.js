import { LIMITS } from '@ras/rules/limits';
import { PRICE_KOP } from '@ras/rules/order';
import { isManager } from '@ras/rules/roles';
import { scope } from '../../platform/access/rules.js';
import { page } from '../../platform/http/answers.js';
import {
  date,
  editing,
  filledText,
  flag,
  id,
  integer,
  paging,
  repeatable,
  text,
  uuid,
} from '../../platform/http/schemas.js';
import { once } from '../../platform/once.js';
import { dateIn } from '../../platform/time.js';
import { addCatalogItem, catalogItem, changeCatalogItem, listCatalog } from './catalog.js';
import {
  cancelOrdersPastHold,
  describeOrders,
  moveOrder,
  ordersPastHold,
  placeOrder,
  presentOrder,
} from './orders.js';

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

const orderRoutes = ({ write, settings }) => ({
  'POST /orders': {
    summary: 'Order an extra service, which also opens its request',
    role: 'member',
    scope: scope.bodyApartment,
    body: { clientId: uuid, itemId: id, apartmentId: id, date, 'comment?': text(LIMITS.comment) },
    async handler({ viewer, body }) {
      const today = dateIn((await settings()).timeZone);
      const repeat = { viewer, clientId: body.clientId, purpose: 'service order' };
      return write((tx) => once(tx, repeat, () => placeOrder(tx, { viewer, today }, body)));
    },
  },
  'GET /orders/:id': {
    summary: 'One order. It is cancelled through its request',
    role: 'member',
    scope: scope.row('orders', { since: 'createdAt' }),
    handler: ({ row }) => presentOrder(row),
  },
});

export default function orders(context) {
  async function cancelUnpaid() {
    if ((await ordersPastHold(context.db)).length === 0) return;
    // An order may have been paid while the server was down.
    await context.runHooks('settlePayments');
    await context.write(cancelOrdersPastHold);
  }

  return {
    routes: { ...catalogRoutes(context), ...orderRoutes(context) },
    jobs: [{ name: 'cancel unpaid orders', every: '* * * * *', run: cancelUnpaid }],
    hooks: { moveOrder, describeOrders },
  };
}
