export { visibleMessage } from './messages.js';
