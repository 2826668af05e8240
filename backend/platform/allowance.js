// Anyone can get a sign-in code, so what a phone with no apartment may store is rationed.
import { DAILY_ALLOWANCE } from '@ras/rules/allowance';
import { addDays } from '@ras/rules/calendar';
import { isStaff } from '@ras/rules/roles';
import { findRow } from './database/queries.js';
import { Refusal, secondsUntil } from './refusal.js';
import { readSettings } from './settings.js';
import { dateIn, startOfDay } from './time.js';

const isUnlinked = (viewer) => viewer.links.size === 0 && !isStaff(viewer.role);

export const isBlocked = async (db, userId) => Boolean(await findRow(db, 'blockedUsers', userId));

/** For phones that are strangers no more. */
export async function liftLimits(tx, userIds) {
  await tx.deleteFrom('blockedUsers').where('id', 'in', userIds).execute();
  await tx.deleteFrom('allowances').where('userId', 'in', userIds).execute();
}

export async function setBlocked(tx, id, blocked) {
  await tx.deleteFrom('blockedUsers').where('id', '=', id).execute();
  if (blocked) await tx.insertInto('blockedUsers').values({ id }).execute();
}

const countOf = (userId, kind, day) => (eb) => eb.and({ userId, kind, day });

/** Counts one of `kind` in the write that stores it, or refuses. Gives the day, or nothing for a member. */
export async function spendAllowance(tx, viewer, kind) {
  if (!isUnlinked(viewer)) return undefined;
  if (await isBlocked(tx, viewer.id)) {
    throw new Refusal(403, 'phone_blocked', 'The association has blocked this phone. Call its office.');
  }
  const { timeZone } = await readSettings(tx);
  const day = dateIn(timeZone);
  const limit = DAILY_ALLOWANCE[kind];
  const today = tx.selectFrom('allowances').where(countOf(viewer.id, kind, day));
  const used = (await today.select('used').executeTakeFirst())?.used ?? 0;
  if (used >= limit) {
    throw new Refusal(429, 'daily_allowance', `A phone with no apartment may send ${limit} ${kind} a day.`, {
      kind,
      limit,
      retryAfterSeconds: secondsUntil(startOfDay(timeZone, addDays(day, 1))),
    });
  }
  const count = { day, used: used + 1 };
  await tx
    .insertInto('allowances')
    .values({ userId: viewer.id, kind, ...count })
    .onConflict((conflict) => conflict.columns(['userId', 'kind']).doUpdateSet(count))
    .execute();
  return day;
}

/** For `work` that is not one write. It is counted first, so parallel calls can't overdraw, and not if it fails. */
export async function withinAllowance({ write }, viewer, kind, work) {
  if (!isUnlinked(viewer)) return work();
  const day = await write((tx) => spendAllowance(tx, viewer, kind));
  try {
    return await work();
  } catch (error) {
    await write((tx) =>
      tx
        .updateTable('allowances')
        .set((eb) => ({ used: eb('used', '-', 1) }))
        .where(countOf(viewer.id, kind, day))
        .execute(),
    );
    throw error;
  }
}
