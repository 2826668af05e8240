import { pathToFileURL } from 'node:url';
import { CLI } from './paths.js';

/** Runs `ras serve` in this process, so that a stop signal reaches it. Resolves once it listens. */
export async function serveHere() {
  process.argv = [process.execPath, CLI, 'serve'];
  await import(pathToFileURL(CLI));
}
