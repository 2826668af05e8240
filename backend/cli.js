#!/usr/bin/env node
import { phoneOrRefuse, setRole } from './features/building/api.js';
import { backUpTo, restoreFrom } from './platform/backup/commands.js';
import { readConfig } from './platform/config.js';
import { openContext } from './platform/context.js';
import { createLog } from './platform/log.js';
import { OperatorError } from './platform/operator-error.js';
import { Refusal } from './platform/refusal.js';
import { startServer } from './server.js';

const USAGE = `Usage:
  ras serve               Migrate the database, run overdue jobs, then listen
  ras add-manager PHONE   Make that phone a manager
  ras backup FILE         Write the database and the photos to one file
  ras restore FILE        Load such a file into an empty data folder

Settings come from the environment; docs/operations.md lists them.`;

const log = createLog();

async function serve(config) {
  const server = await startServer(config, log);
  let stopped;
  // The exit is explicit, since an operator's module may hold connections of its own.
  const stop = () => (stopped ??= server.stop().then(() => process.exit(0)));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);
  console.log(`Listening on ${server.url}`);
}

async function addManager(config, words) {
  const phone = phoneOrRefuse(words.join(' '));
  const context = await openContext(config, log);
  await context.write((tx) => setRole(tx, phone, 'manager')).finally(context.close);
  console.log(`${phone} is a manager.`);
}

async function backup(config, [file]) {
  const { rows, photos, missingPhotos } = await backUpTo(file, config, log);
  console.log(`Wrote ${file}. Rows: ${rows}. Photos: ${photos}.`);
  if (missingPhotos > 0)
    console.error(`Photos not found in ${config.dataDir}, and so left out: ${missingPhotos}.`);
}

async function restore(config, [file]) {
  const { createdAt } = await restoreFrom(file, config, log);
  console.log(`Restored the building as it was at ${createdAt}.`);
}

function commandFor(name, words) {
  if (words.some((word) => word.startsWith('--'))) return null;
  if (name === 'serve' && words.length === 0) return serve;
  // A phone typed with spaces arrives as several words.
  if (name === 'add-manager' && words.length > 0) return addManager;
  if (name === 'backup' && words.length === 1) return backup;
  if (name === 'restore' && words.length === 1) return restore;
  return null;
}

const [name, ...words] = process.argv.slice(2);
const command = commandFor(name, words);
if (command) {
  try {
    await command(readConfig(process.env), words);
  } catch (error) {
    console.error(error instanceof OperatorError || error instanceof Refusal ? error.message : error);
    process.exit(1);
  }
} else if ([name, ...words].some((word) => ['help', '--help', '-h'].includes(word))) {
  console.log(USAGE);
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
