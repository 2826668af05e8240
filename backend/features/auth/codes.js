import { randomInt, randomUUID } from 'node:crypto';
import { DAY_MS, SECOND_MS } from '@ras/rules/durations';
import { isRussianMobile } from '@ras/rules/phone';
import { SIGN_IN } from '@ras/rules/sign-in';
import { startSession } from '../../platform/access/viewers.js';
import { dropOldLimits } from '../../platform/carried-limits.js';
import { Refusal, secondsUntil } from '../../platform/refusal.js';
import { digest } from '../../platform/secrets.js';
import { instant } from '../../platform/time.js';
import { knownPhones, noteSignIn, userWithPhone } from '../building/api.js';
import { checkCodeQuotas } from './code-quota.js';
import { checkLock, clearWrongCodes, countWrongCode } from './lockout.js';
import { latestBelievable } from './stamps.js';

// A code is `live` once sent, `doubtful` if its text failed but may arrive, `failed` if it can't, and then `spent`.
const USABLE = ['live', 'doubtful'];
// The address of a code that the operator asked for. It is not texted, so no limit counts it.
const OPERATOR = '';

const hashOf = (id, code) => digest(`${id}:${code}`);
const believable = (tx) => tx.selectFrom('signInCodes').where('sentAt', '<=', latestBelievable());
const asked = (tx) => believable(tx).where('addressHash', '!=', OPERATOR);

const leaveUsable = (tx, id, state) =>
  tx.updateTable('signInCodes').set({ state }).where('id', '=', id).where('state', 'in', USABLE).execute();

async function storeCode(tx, phone, addressHash) {
  const id = randomUUID();
  const code = String(randomInt(10 ** SIGN_IN.codeLength)).padStart(SIGN_IN.codeLength, '0');
  await tx
    .insertInto('signInCodes')
    .values({ id, phone, addressHash, codeHash: hashOf(id, code), state: 'live', sentAt: instant() })
    .execute();
  return { id, code };
}

async function checkResendWait(tx, phone) {
  const recent = await asked(tx)
    .select('sentAt')
    .where('phone', '=', phone)
    .where('state', '=', 'live')
    .where('sentAt', '>', instant(Date.now() - SIGN_IN.resendAfterMs))
    .executeTakeFirst();
  if (!recent) return;
  throw new Refusal(429, 'resend_too_soon', 'A code was sent less than 60 seconds ago.', {
    retryAfterSeconds: secondsUntil(Date.parse(recent.sentAt) + SIGN_IN.resendAfterMs),
  });
}

async function issueCode({ config, sms }, tx, phone, addressHash) {
  const isKnown = Boolean(await knownPhones(tx).where('phone', '=', phone).executeTakeFirst());
  if (sms.isSetUp && !isKnown && !isRussianMobile(phone)) {
    throw new Refusal(
      422,
      'not_mobile',
      'A code is sent only to a Russian mobile number, or one that the association knows.',
    );
  }
  await checkLock(tx, phone);
  await checkResendWait(tx, phone);
  if (config.rateLimits)
    await checkCodeQuotas(tx, asked(tx), { phone, addressHash, isKnown, dailyCodes: config.dailyCodes });
  return storeCode(tx, phone, addressHash);
}

export async function sendCode(context, phone, address) {
  const { id, code } = await context.write((tx) => issueCode(context, tx, phone, digest(address)));
  try {
    await context.sms.send({ phone, text: `Код для входа: ${code}. Никому его не сообщайте.` });
  } catch (failure) {
    const mayArrive = !failure.notSent;
    // A gateway that is only slow has most likely sent the text, so the wait for a resend holds.
    if (failure.code !== 'timeout')
      await context.write((tx) => leaveUsable(tx, id, mayArrive ? 'doubtful' : 'failed'));
    const advice = mayArrive ? 'If it arrives all the same, its code works.' : 'Try again.';
    throw new Refusal(503, 'sms_failed', `The text message could not be sent. ${advice}`, { mayArrive });
  }
  return { resendInSeconds: SIGN_IN.resendAfterMs / SECOND_MS };
}

/** A code for the operator to pass on when texts fail, or someone keeps the phone locked. */
export async function operatorCode(tx, phone) {
  await clearWrongCodes(tx, phone);
  return (await storeCode(tx, phone, OPERATOR)).code;
}

/** Gives a session token, or returns a Refusal so that the wrong attempt is still counted. */
export async function redeemCode(tx, phone, code) {
  const attempts = await checkLock(tx, phone);
  const usable = await believable(tx)
    .selectAll()
    .where('phone', '=', phone)
    .where('state', 'in', USABLE)
    .orderBy('sentAt', 'desc')
    .execute();
  const match = usable.find(({ id, codeHash }) => codeHash === hashOf(id, code.trim()));
  if (!match) return countWrongCode(tx, phone, attempts);
  if (Date.parse(match.sentAt) + SIGN_IN.codeLifeMs <= Date.now()) {
    return new Refusal(400, 'code_expired', 'That code has expired. Ask for a new one.');
  }
  await leaveUsable(tx, match.id, 'spent');
  await clearWrongCodes(tx, phone);
  const user = await userWithPhone(tx, phone);
  await noteSignIn(tx, user);
  return startSession(tx, user.id);
}

/** The rows stay, without the phone, since they count towards the day's limit. */
export async function forgetPhone(tx, phone) {
  await tx.updateTable('signInCodes').set({ phone: '' }).where('phone', '=', phone).execute();
  await clearWrongCodes(tx, phone);
}

export async function dropStaleSignIns(tx) {
  const farFromNow = (column) => (eb) =>
    eb(column, '<', instant(Date.now() - DAY_MS)).or(column, '>', instant(Date.now() + DAY_MS));
  await tx.deleteFrom('signInCodes').where(farFromNow('sentAt')).execute();
  await tx.deleteFrom('wrongCodes').where(farFromNow('lastAt')).execute();
  await dropOldLimits(tx);
  await tx
    .deleteFrom('sessions')
    .where('lastUsedAt', '<', instant(Date.now() - SIGN_IN.sessionLifeMs))
    .execute();
}
