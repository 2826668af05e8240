import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '../..');
export const CLI = join(ROOT, 'backend/cli.js');
export const FRONTEND = join(ROOT, 'frontend');
export const WEB_BUILD = join(FRONTEND, 'dist');
export const CACHE = join(ROOT, '.cache');
