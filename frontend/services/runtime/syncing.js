export { startSessionSync } from './session-sync';
