import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { buildIfStale, toStandardError } from './app-build.js';
import { runExpo } from './expo.js';
import { filesIn } from './files.js';
import { ROOT, WEB_BUILD } from './paths.js';
import { run } from './programs.js';
import { splitEntry } from './web/entry.js';
import { addFonts } from './web/fonts.js';
import { SHARED_SCRIPT_TAG, splitSharedCode } from './web/shared-code.js';

const SERVICE_WORKER_SCRIPT = join(ROOT, 'scripts/build-service-worker.js');
const COMPRESSIBLE = /\.(css|html|js|json|svg|webmanifest)$/;

async function precompress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
}

async function finishPage() {
  const file = join(WEB_BUILD, 'index.html');
  const exported = await readFile(file, 'utf8');
  const fonts = await addFonts();
  const tags = [...(await splitSharedCode(exported, fonts)), fonts.tag];
  const page = await splitEntry(exported);
  await writeFile(file, page.replace(SHARED_SCRIPT_TAG, '').replace('</head>', `${tags.join('')}</head>`));
}

async function buildWeb(onOutput) {
  onOutput('Building the web app.\n');
  const env = {
    // The web app talks to the server that serves it, whatever address the phone builds are given.
    EXPO_PUBLIC_SERVER_URL: '',
    // Metro's own way with imports is smaller than Expo's, and leaves a default import unrun until it is used.
    EXPO_UNSTABLE_LIVE_BINDINGS: 'false',
  };
  await runExpo(['export', '--platform', 'web', '--output-dir', WEB_BUILD], { env, onOutput });
  await finishPage();
  await run([process.execPath, SERVICE_WORKER_SCRIPT], { onOutput });
  const built = await readdir(WEB_BUILD, { recursive: true });
  await Promise.all(
    built.filter((name) => COMPRESSIBLE.test(name)).map((name) => precompress(join(WEB_BUILD, name))),
  );
}

/** Exports the web app to frontend/dist, unless it was made from these very inputs. */
export const ensureWebBuild = ({ onOutput = toStandardError } = {}) =>
  buildIfStale(
    WEB_BUILD,
    [SERVICE_WORKER_SCRIPT, import.meta.filename, ...filesIn(join(import.meta.dirname, 'web'))],
    () => buildWeb(onOutput),
  );
