export { cancelOrderRequest, openOrderRequest, orderChanged } from './lifecycle.js';
export { requestChanged } from './steps.js';
