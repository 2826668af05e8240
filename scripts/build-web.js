import { ensureInstalled } from './setup/install.js';
import { ensureWebBuild } from './setup/web-build.js';

// npm runs `prepare` as part of installing, when starting another install would never end.
if (process.env.npm_lifecycle_event !== 'prepare') await ensureInstalled();
await ensureWebBuild();
