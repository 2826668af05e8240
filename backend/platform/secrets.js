import { hash, randomBytes } from 'node:crypto';

export const newSecret = () => randomBytes(32).toString('base64url');
export const digest = (text) => hash('sha256', text, 'base64url');
