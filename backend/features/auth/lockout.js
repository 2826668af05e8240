import { SIGN_IN } from '@ras/rules/sign-in';
import { Refusal, secondsUntil } from '../../platform/refusal.js';
import { instant } from '../../platform/time.js';
import { latestBelievable } from './stamps.js';

/** Refuses a locked phone, and otherwise gives its count of wrong attempts. */
export async function checkLock(tx, phone) {
  const row = await tx.selectFrom('wrongCodes').selectAll().where('phone', '=', phone).executeTakeFirst();
  if (!row || row.lastAt > latestBelievable()) return 0;
  if (row.attempts < SIGN_IN.wrongAttempts) return row.attempts;
  const lockedUntil = Date.parse(row.lastAt) + SIGN_IN.lockMs;
  if (lockedUntil <= Date.now()) return 0;
  throw new Refusal(
    423,
    'locked',
    `After ${SIGN_IN.wrongAttempts} wrong codes this phone is locked for a while.`,
    {
      retryAfterSeconds: secondsUntil(lockedUntil),
    },
  );
}

export async function countWrongCode(tx, phone, attemptsBefore) {
  const count = { attempts: attemptsBefore + 1, lastAt: instant() };
  await tx
    .insertInto('wrongCodes')
    .values({ phone, ...count })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet(count))
    .execute();
  const attemptsLeft = SIGN_IN.wrongAttempts - count.attempts;
  return new Refusal(400, 'wrong_code', 'That code is wrong.', {
    attemptsLeft,
    ...(attemptsLeft === 0 && { retryAfterSeconds: secondsUntil(Date.now() + SIGN_IN.lockMs) }),
  });
}

export const clearWrongCodes = (tx, phone) =>
  tx.deleteFrom('wrongCodes').where('phone', '=', phone).execute();
