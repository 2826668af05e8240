export { operatorCode } from './codes.js';
