import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { appSettingsFingerprint, runExpo } from './expo.js';
import { filesIn, fingerprint } from './files.js';
import { CACHE, FRONTEND, ROOT, WEB_BUILD } from './paths.js';
import { run } from './programs.js';

const BUILT_FROM = join(CACHE, 'web-build');
const SERVICE_WORKER_SCRIPT = join(ROOT, 'scripts/build-service-worker.js');
const COMPRESSIBLE = /\.(css|html|ico|js|json|svg|ttf|webmanifest)$/;

function inputsFingerprint() {
  const sources = [...filesIn(FRONTEND), ...filesIn(join(ROOT, 'rules'))];
  const tooling = [join(ROOT, 'package-lock.json'), SERVICE_WORKER_SCRIPT, import.meta.filename];
  const inputs = [...sources.filter((file) => !file.endsWith('.test.js')), ...tooling];
  return fingerprint(inputs, appSettingsFingerprint());
}

async function precompress(file) {
  const bytes = await readFile(file);
  const brotli = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, brotli));
}

/** Exports the web app to frontend/dist, unless it was made from these very inputs. */
export async function ensureWebBuild({ onOutput = (chunk) => process.stderr.write(chunk) } = {}) {
  const inputs = inputsFingerprint();
  const isBuilt = existsSync(join(WEB_BUILD, 'index.html')) && existsSync(BUILT_FROM);
  if (isBuilt && (await readFile(BUILT_FROM, 'utf8')) === inputs) return;

  onOutput('Building the web app.\n');
  await rm(BUILT_FROM, { force: true });
  // The web app talks to the server that serves it, whatever address the phone builds are given.
  const env = { EXPO_PUBLIC_SERVER_URL: '' };
  await runExpo(['export', '--platform', 'web', '--output-dir', WEB_BUILD], { env, onOutput });
  await run([process.execPath, SERVICE_WORKER_SCRIPT], { onOutput });
  const built = await readdir(WEB_BUILD, { recursive: true });
  await Promise.all(
    built.filter((name) => COMPRESSIBLE.test(name)).map((name) => precompress(join(WEB_BUILD, name))),
  );
  await mkdir(CACHE, { recursive: true });
  await writeFile(BUILT_FROM, inputs);
}
