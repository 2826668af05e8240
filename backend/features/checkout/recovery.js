import { DAY_MS, MINUTE_MS } from '@ras/rules/durations';
import { PAYMENT_HOLD_MS } from '@ras/rules/payment';
import { instant } from '../../platform/time.js';
import { changePayment, recordOutcome } from './outcomes.js';

const AT_ONCE = 20;
const ASK_FOR_MS = 7 * DAY_MS;
const ASK_AFTER_FAILURE_FOR_MS = 30 * DAY_MS;

// Every minute while the payer waits, then ever more rarely, since an abandoned page may stay open.
function nextAskAt({ createdAt }, keepAskingMs) {
  const ageMs = Math.abs(Date.now() - Date.parse(createdAt));
  if (ageMs > keepAskingMs) return null;
  return instant(Date.now() + (ageMs < PAYMENT_HOLD_MS ? MINUTE_MS / 2 : Math.min(ageMs, DAY_MS)));
}

/** Gives whether the provider answered. */
async function askAbout({ write, log, provider }, payment) {
  const { id: paymentId, providerRef } = payment;
  let outcome;
  try {
    outcome = await provider.paymentStatus({ paymentId, providerRef });
  } catch (err) {
    log.warn({ err, paymentId }, 'the provider gave no status');
    await write((tx) =>
      changePayment(tx, paymentId, { askAt: nextAskAt(payment, ASK_AFTER_FAILURE_FOR_MS) }),
    );
    return false;
  }
  // Some providers let a declined payer try another card on the same page, so only a success ends the asking.
  const askAt = outcome.status === 'succeeded' ? null : nextAskAt(payment, ASK_FOR_MS);
  await write(async (tx) => {
    await changePayment(tx, paymentId, { askAt });
    await recordOutcome(tx, { paymentId, ...outcome });
  });
  return true;
}

/** Finds outcomes whose confirmation never came. Stops early when the provider is down. */
export async function recoverConfirmations(context) {
  const due = context.db
    .selectFrom('payments')
    .selectAll()
    // No wait is set longer than a day, so a later time comes from a clock that was wrong.
    .where((eb) => eb('askAt', '<=', instant()).or('askAt', '>', instant(Date.now() + 2 * DAY_MS)))
    .orderBy('askAt')
    .limit(AT_ONCE);
  let answers;
  do {
    answers = await Promise.all((await due.execute()).map((payment) => askAbout(context, payment)));
  } while (answers.length === AT_ONCE && answers.includes(true));
}
