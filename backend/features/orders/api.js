export {
  addOrder,
  cancelOrder,
  changeOrder,
  describeOrder,
  describeOrders,
  isPastHold,
  moveOrder,
  orderAnswer,
  ordersPastHold,
} from './orders.js';
