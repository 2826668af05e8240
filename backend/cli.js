#!/usr/bin/env node
import { operatorCode } from './features/auth/api.js';
import { phoneOrRefuse, setRole } from './features/building/api.js';
import { acceptMissingPhotos, statusReport } from './features/status/api.js';
import { backUpTo, restoreFrom } from './platform/backup/commands.js';
import { readConfig } from './platform/config.js';
import { openContext } from './platform/context.js';
import { createLog } from './platform/log.js';
import { OperatorError } from './platform/operator-error.js';
import { Refusal } from './platform/refusal.js';
import { noteTextSent } from './platform/sms/failures.js';
import { tryText } from './platform/sms/index.js';
import { startServer } from './server.js';

const ALLOW_MISSING = '--allow-missing-photos';
const USAGE = `Usage:
  ras serve                   Migrate the database, run overdue jobs, then listen
  ras status                  Check backups, disk, database, photos and texts; exit 1 on trouble
  ras add-manager PHONE       Make that phone a manager
  ras sign-in-code PHONE      Print a code that signs that phone in once
  ras send-test-text PHONE    Send a text and print the gateway's answer
  ras backup FILE             Write the database and the photos to one file
  ras restore FILE            Load a backup where there is no database yet
      ${ALLOW_MISSING}  ...even if photos that it shares with others are gone
  ras accept-missing-photos   Stop warning about the photos that are missing now

Settings come from the environment; docs/operations.md lists them.`;

const log = createLog();

function onStopSignal(stop) {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);
}

async function withContext(config, work) {
  const context = await openContext(config, log);
  return work(context).finally(context.close);
}

async function serve(config) {
  const server = await startServer(config, log);
  let stopped;
  // The exit is explicit, since an operator's module may hold connections of its own.
  onStopSignal(() => (stopped ??= server.stop().then(() => process.exit(0))));
  console.log(`Listening on ${server.url}`);
}

async function status(config) {
  const { text, needsAttention } = await statusReport(config, log);
  console.log(text);
  process.exitCode = needsAttention ? 1 : 0;
}

async function addManager(config, phone) {
  await withContext(config, ({ write }) => write((tx) => setRole(tx, phone, 'manager')));
  console.log(`${phone} is a manager.`);
}

async function signInCode(config, phone) {
  console.log(await withContext(config, ({ write }) => write((tx) => operatorCode(tx, phone))));
}

async function sendTestText(config, phone) {
  console.log(await tryText(config, phone));
  await withContext(config, noteTextSent);
  // As in `serve`.
  process.exit(0);
}

async function backup(config, file) {
  const stopping = new AbortController();
  onStopSignal(() => stopping.abort());
  const { rows, photos, missingPhotos } = await backUpTo(file, config, log, stopping.signal);
  console.log(`Wrote ${file}. Rows: ${rows}. Photos: ${photos}.`);
  if (missingPhotos > 0)
    console.error(`Photos not found in ${config.dataDir}, and so left out: ${missingPhotos}.`);
}

async function restore(config, file, options) {
  const restored = await restoreFrom(file, config, log, {
    allowMissingPhotos: options.includes(ALLOW_MISSING),
  });
  console.log(`Restored the building as it was at ${restored.createdAt}.`);
  const absent = restored.unusableFiles + restored.neverHeldFiles;
  if (absent > 0) console.error(`Photo files that this backup lacks: ${absent}.`);
}

async function acceptMissing(config) {
  console.log(`Photos accepted as lost: ${await withContext(config, acceptMissingPhotos)}.`);
}

const NO_WORDS = { fits: (count) => count === 0, read: () => null };
const A_FILE = { fits: (count) => count === 1, read: ([file]) => file };
// A phone typed with spaces arrives as several words.
const A_PHONE = { fits: (count) => count > 0, read: (words) => phoneOrRefuse(words.join(' ')) };

const COMMANDS = new Map([
  ['serve', { run: serve, takes: NO_WORDS }],
  ['status', { run: status, takes: NO_WORDS }],
  ['add-manager', { run: addManager, takes: A_PHONE }],
  ['sign-in-code', { run: signInCode, takes: A_PHONE }],
  ['send-test-text', { run: sendTestText, takes: A_PHONE }],
  ['backup', { run: backup, takes: A_FILE }],
  ['restore', { run: restore, takes: A_FILE, options: [ALLOW_MISSING] }],
  ['accept-missing-photos', { run: acceptMissing, takes: NO_WORDS }],
]);

const [name, ...rest] = process.argv.slice(2);
const options = rest.filter((word) => word.startsWith('--'));
const words = rest.filter((word) => !options.includes(word));
const command = COMMANDS.get(name);
if (command?.takes.fits(words.length) && options.every((option) => command.options?.includes(option))) {
  try {
    await command.run(readConfig(process.env), command.takes.read(words), options);
  } catch (error) {
    console.error(error instanceof OperatorError || error instanceof Refusal ? error.message : error);
    process.exit(1);
  }
} else if ([name, ...rest].some((word) => ['help', '--help', '-h'].includes(word))) {
  console.log(USAGE);
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
