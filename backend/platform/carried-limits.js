// Deleting an account and signing in again must end neither a stranger's block nor the day's allowance.
import { hash } from 'node:crypto';
import { DAY_MS } from '@ras/rules/durations';
import { isBlocked, setBlocked } from './allowance.js';
import { insertMany } from './database/queries.js';
import { instant } from './time.js';

const BLOCK_KEPT_MS = 90 * DAY_MS;

/** 16 bits, which some 15,000 Russian mobile numbers share, so the phone can't be found again from them. */
const markOf = (phone) => hash('sha256', phone, 'buffer').readUInt16BE();

/** Parts a deleted account from its limits, which wait under the phone's mark alone. */
export async function setLimitsAside(tx, userId, phone) {
  const blocked = await isBlocked(tx, userId);
  const counts = await tx
    .deleteFrom('allowances')
    .where('userId', '=', userId)
    .returning(['kind', 'day', 'used'])
    .execute();
  if (!blocked && counts.length === 0) return;
  await setBlocked(tx, userId, false);
  const kept = {
    limits: JSON.stringify({ blocked, counts }),
    keptUntil: instant(Date.now() + (blocked ? BLOCK_KEPT_MS : DAY_MS)),
  };
  await tx
    .insertInto('carriedLimits')
    .values({ mark: markOf(phone), ...kept })
    .onConflict((conflict) => conflict.column('mark').doUpdateSet(kept))
    .execute();
}

/** For a stranger's first sign-in. */
export async function takeUpLimits(tx, { id: userId, phone }) {
  const kept = await tx
    .deleteFrom('carriedLimits')
    .where('mark', '=', markOf(phone))
    .returning('limits')
    .executeTakeFirst();
  if (!kept) return;
  const { blocked, counts } = JSON.parse(kept.limits);
  await setBlocked(tx, userId, blocked);
  await insertMany(
    tx,
    'allowances',
    counts.map((count) => ({ userId, ...count })),
  );
}

export const dropOldLimits = (tx) =>
  tx.deleteFrom('carriedLimits').where('keptUntil', '<', instant()).execute();
