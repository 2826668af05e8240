import { ensureInstalled } from './setup/install.js';
import { serveHere } from './setup/serve.js';
import { ensureWebBuild } from './setup/web-build.js';

await ensureInstalled();
await ensureWebBuild();
await serveHere();
