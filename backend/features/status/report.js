import { createClockGuard } from '../../platform/clock-guard.js';
import { withExistingDatabase } from '../../platform/database/commands.js';
import { isDamage } from '../../platform/database/faults.js';
import { appliedMigrations, splitMigrations } from '../../platform/database/migrate.js';
import { OperatorError } from '../../platform/operator-error.js';
import {
  checkBackups,
  checkDatabase,
  checkDisk,
  checkPhotos,
  checkTexts,
  damagedDatabase,
  runCheck,
} from './checks.js';

async function checkClock(data) {
  const hasJumped = await createClockGuard(data).hasJumped();
  const doubt = ' It has jumped or the server was long stopped, so nothing expires for a day.';
  return { text: `${new Date().toUTCString()}.${hasJumped ? doubt : ''}` };
}

const CHECKS = {
  Backups: checkBackups,
  Disk: checkDisk,
  Database: checkDatabase,
  Photos: checkPhotos,
  Texts: checkTexts,
  Clock: checkClock,
};

async function checkAll({ config, database }) {
  const db = database.reader;
  if (splitMigrations(await appliedMigrations(db)).missing.length > 0) {
    throw new OperatorError('It is from an earlier release. Restart the server to upgrade it.');
  }
  const findings = {};
  for (const [part, check] of Object.entries(CHECKS)) {
    const finding = await runCheck(check, { config, database, db });
    findings[finding.code === 'database_damaged' ? 'Database' : part] = finding;
  }
  return findings;
}

/** What `ras status` prints. It changes nothing, and needs no running server. */
export async function statusReport(config, log) {
  const findings = await withExistingDatabase(config, log, checkAll).catch(async (error) => ({
    Disk: await checkDisk({ config }),
    Database: isDamage(error) ? await damagedDatabase(config) : { code: 'unusable', text: error.message },
  }));
  const lines = Object.entries(findings).map(
    ([part, { code, text }]) => `${(code ? 'ATTENTION' : 'ok').padEnd(10)}${part}: ${text}`,
  );
  return { text: lines.join('\n'), needsAttention: Object.values(findings).some(({ code }) => code) };
}
