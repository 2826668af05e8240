// Gives axios a file of its own, so that a browser draws the first screen without waiting for it.
export { default } from 'axios';
