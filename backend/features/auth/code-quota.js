import { DAY_MS, HOUR_MS } from '@ras/rules/durations';
import { Refusal, secondsUntil } from '../../platform/refusal.js';
import { instant } from '../../platform/time.js';
import { knownPhones } from '../building/api.js';

const PER_PHONE_AND_ADDRESS_A_DAY = 10;
// Higher, so that someone who asks for another's number doesn't keep its owner out.
const PER_PHONE_A_DAY = 30;
const STRANGERS_PER_ADDRESS_AN_HOUR = 100;

async function checkQuota(codes, limit, periodMs, wording) {
  const { count, oldest } = await codes
    .select(({ fn }) => [fn.countAll().as('count'), fn.min('sentAt').as('oldest')])
    .where('sentAt', '>', instant(Date.now() - periodMs))
    .executeTakeFirst();
  if (count < limit) return;
  throw new Refusal(429, 'too_many_codes', `At most ${limit} sign-in codes are sent ${wording}.`, {
    limit,
    retryAfterSeconds: secondsUntil(Date.parse(oldest) + periodMs),
  });
}

/** Each text costs the association money, and anyone can ask for one. `asked` is a query over the codes asked for. */
export async function checkCodeQuotas(tx, asked, { phone, addressHash, isKnown, dailyCodes }) {
  const sent = asked.where('state', '!=', 'failed');
  const toPhone = sent.where('phone', '=', phone);
  await checkQuota(
    toPhone.where('addressHash', '=', addressHash),
    PER_PHONE_AND_ADDRESS_A_DAY,
    DAY_MS,
    'to one phone for one network address in a day',
  );
  await checkQuota(toPhone, PER_PHONE_A_DAY, DAY_MS, 'to one phone in a day');
  if (!isKnown) {
    await checkQuota(
      asked.where('addressHash', '=', addressHash).where('phone', 'not in', knownPhones(tx)),
      STRANGERS_PER_ADDRESS_AN_HOUR,
      HOUR_MS,
      'to unknown phones for one network address in an hour',
    );
  }
  // Strangers can use up only half of the day's codes, so they can't keep residents out.
  await checkQuota(sent, isKnown ? dailyCodes : Math.ceil(dailyCodes / 2), DAY_MS, 'in a day');
}
