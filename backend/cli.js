#!/usr/bin/env node
import { phoneOrRefuse, setRole } from './features/building/api.js';
import { SettingError, readConfig } from './platform/config.js';
import { openContext } from './platform/context.js';
import { createLog } from './platform/log.js';
import { Refusal } from './platform/refusal.js';
import { startServer } from './server.js';

const USAGE = `Usage:
  ras serve               Migrate the database, run overdue jobs, then listen
  ras add-manager PHONE   Make that phone a manager`;

const log = createLog();

const commands = {
  async serve() {
    const server = await startServer(readConfig(process.env), log);
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.stop);
    console.log(`Listening on ${server.url}`);
  },

  async 'add-manager'(...words) {
    const phone = phoneOrRefuse(words.join(' '));
    const context = await openContext(readConfig(process.env), log);
    await context.write((tx) => setRole(tx, phone, 'manager')).finally(context.close);
    console.log(`${phone} is a manager.`);
  },
};

const [name, ...words] = process.argv.slice(2);
if (Object.hasOwn(commands, name)) {
  await commands[name](...words).catch((error) => {
    console.error(error instanceof SettingError || error instanceof Refusal ? error.message : error);
    process.exitCode = 1;
  });
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
