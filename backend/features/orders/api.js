export { addCatalogItem } from './catalog.js';
export { isPastHold, markOrderPaid } from './orders.js';
