import { pathToFileURL } from 'node:url';
import { ensureInstalled } from './setup/install.js';
import { CLI } from './setup/paths.js';
import { ensureWebBuild } from './setup/web-build.js';

await ensureInstalled();
await ensureWebBuild();

// The server runs in this process, so that a stop signal reaches it.
process.argv = [process.execPath, CLI, 'serve'];
await import(pathToFileURL(CLI));
