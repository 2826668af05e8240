export { cancelOrderRequest, openOrderRequest, orderPaid } from './lifecycle.js';
export { requestChanged } from './steps.js';
