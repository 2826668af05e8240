import { DAY_MS, HOUR_MS } from '@ras/rules/durations';
import { Refusal, secondsUntil } from '../../platform/refusal.js';
import { instant } from '../../platform/time.js';
import { isKnownPhone } from '../building/api.js';

const PER_PHONE_A_DAY = 10;
// A whole meeting may sign in from one Wi-Fi network.
const PER_ADDRESS_AN_HOUR = 100;

async function checkQuota(codes, { limit, periodMs, wording }) {
  const { count, oldest } = await codes
    .select(({ fn }) => [fn.countAll().as('count'), fn.min('sentAt').as('oldest')])
    .where('sentAt', '>', instant(Date.now() - periodMs))
    .executeTakeFirst();
  if (count < limit) return;
  throw new Refusal(429, 'too_many_codes', `At most ${limit} sign-in codes are sent ${wording}.`, {
    limit,
    retryAfterSeconds: secondsUntil(Date.parse(oldest ?? instant()) + periodMs),
  });
}

/** Each text costs the association money, and anyone can ask for one. */
export async function checkCodeQuotas(tx, { phone, addressHash, dailyCodes }) {
  const asked = tx.selectFrom('signInCodes');
  const sent = asked.where('state', '!=', 'failed');
  await checkQuota(sent.where('phone', '=', phone), {
    limit: PER_PHONE_A_DAY,
    periodMs: DAY_MS,
    wording: 'to one phone in a day',
  });
  await checkQuota(asked.where('addressHash', '=', addressHash), {
    limit: PER_ADDRESS_AN_HOUR,
    periodMs: HOUR_MS,
    wording: 'for one network address in an hour',
  });
  // Strangers can use up only half of the day's codes, so they can't keep residents out.
  const limit = (await isKnownPhone(tx, phone)) ? dailyCodes : Math.ceil(dailyCodes / 2);
  await checkQuota(sent, { limit, periodMs: DAY_MS, wording: 'in a day' });
}
