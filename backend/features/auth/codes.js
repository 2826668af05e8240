import { randomInt, randomUUID } from 'node:crypto';
import { DAY_MS, SECOND_MS } from '@ras/rules/durations';
import { SIGN_IN } from '@ras/rules/sign-in';
import { startSession } from '../../platform/access/viewers.js';
import { Refusal, secondsUntil } from '../../platform/refusal.js';
import { digest } from '../../platform/secrets.js';
import { instant } from '../../platform/time.js';
import { noteSignIn, userWithPhone } from '../building/api.js';
import { checkCodeQuotas } from './code-quota.js';
import { checkLock, clearWrongCodes, countWrongCode } from './lockout.js';

const hashOf = (id, code) => digest(`${id}:${code}`);
const setState = (tx, id, state) =>
  tx.updateTable('signInCodes').set({ state }).where('id', '=', id).execute();

const liveCode = (tx, phone) =>
  tx
    .selectFrom('signInCodes')
    .selectAll()
    .where('phone', '=', phone)
    .where('state', '=', 'live')
    .executeTakeFirst();

/** Stores a new code in place of the live one, and gives the id of that one. */
async function issueCode(tx, config, row) {
  await checkLock(tx, row.phone);
  const previous = await liveCode(tx, row.phone);
  const resendAt = previous && Date.parse(previous.sentAt) + SIGN_IN.resendAfterMs;
  if (resendAt > Date.now()) {
    throw new Refusal(429, 'resend_too_soon', 'A code was sent less than 60 seconds ago.', {
      retryAfterSeconds: secondsUntil(resendAt),
    });
  }
  if (config.rateLimits) await checkCodeQuotas(tx, { ...row, dailyCodes: config.dailyCodes });
  if (previous) await setState(tx, previous.id, 'spent');
  await tx
    .insertInto('signInCodes')
    .values({ ...row, state: 'live', sentAt: instant() })
    .execute();
  return previous?.id;
}

export async function sendCode({ config, write, sms }, phone, address) {
  const id = randomUUID();
  const code = String(randomInt(10 ** SIGN_IN.codeLength)).padStart(SIGN_IN.codeLength, '0');
  const row = { id, phone, addressHash: digest(address), codeHash: hashOf(id, code) };
  const previousId = await write((tx) => issueCode(tx, config, row));
  try {
    await sms.send({ phone, text: `Код для входа: ${code}. Никому его не сообщайте.` });
  } catch {
    await write(async (tx) => {
      if (previousId && (await liveCode(tx, phone))?.id === id) await setState(tx, previousId, 'live');
      await setState(tx, id, 'failed');
    });
    throw new Refusal(503, 'sms_failed', 'The text message could not be sent. Try again.');
  }
  return { resendInSeconds: SIGN_IN.resendAfterMs / SECOND_MS };
}

/** Gives a session token, or returns a Refusal so that the wrong attempt is still counted. */
export async function redeemCode(tx, phone, code) {
  const attempts = await checkLock(tx, phone);
  const live = await liveCode(tx, phone);
  if (!live || live.codeHash !== hashOf(live.id, code.trim())) return countWrongCode(tx, phone, attempts);
  if (Date.parse(live.sentAt) + SIGN_IN.codeLifeMs <= Date.now()) {
    return new Refusal(400, 'code_expired', 'That code has expired. Ask for a new one.');
  }
  await setState(tx, live.id, 'spent');
  await clearWrongCodes(tx, phone);
  const user = await userWithPhone(tx, phone);
  await noteSignIn(tx, user);
  return startSession(tx, user.id);
}

export async function dropStaleSignIns(tx) {
  const dayAgo = instant(Date.now() - DAY_MS);
  await tx.deleteFrom('signInCodes').where('sentAt', '<', dayAgo).execute();
  await tx.deleteFrom('wrongCodes').where('lastAt', '<', dayAgo).execute();
  await tx
    .deleteFrom('sessions')
    .where('lastUsedAt', '<', instant(Date.now() - SIGN_IN.sessionLifeMs))
    .execute();
}
