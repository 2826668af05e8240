export { cancelOrderRequest, orderPaid } from './lifecycle.js';
export { openOrderRequest } from './opening.js';
export { requestChanged } from './steps.js';
export { isRatedBy } from './views.js';
