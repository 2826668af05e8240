import { createHash, randomBytes } from 'node:crypto';

export const newSecret = () => randomBytes(32).toString('base64url');
export const digest = (text) => createHash('sha256').update(text).digest('base64url');
