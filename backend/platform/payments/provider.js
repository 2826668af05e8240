import { SECOND_MS } from '@ras/rules/durations';
import { SettingError } from '../config.js';
import { startNamedModule } from '../modules.js';

const METHODS = ['createPayment', 'verifyConfirmation', 'paymentStatus'];
const STATUSES = ['pending', 'succeeded', 'failed'];
const PATIENCE_MS = 10 * SECOND_MS;

const isText = (value) => typeof value === 'string' && value !== '';

function expect(condition, promise) {
  if (!condition) throw new Error(`The payment provider's module must give ${promise}.`);
}

function checkedOutcome(outcome) {
  expect(STATUSES.includes(outcome?.status), `a status out of ${STATUSES.join(', ')}`);
  const { status, amountKop } = outcome;
  expect(
    status !== 'succeeded' || (Number.isSafeInteger(amountKop) && amountKop > 0),
    'a success its amountKop, in whole kopecks',
  );
  return { status, amountKop };
}

/** Holds a provider to its contract: each call has a deadline, and an answer of the wrong shape is a failure. */
export function guarded(provider, patienceMs = PATIENCE_MS) {
  async function call(method, input) {
    const deadline = new AbortController();
    const timer = setTimeout(
      () => deadline.abort(new Error(`${method} took over ${patienceMs} ms.`)),
      patienceMs,
    );
    const { signal } = deadline;
    const tooLate = new Promise((_resolve, reject) =>
      signal.addEventListener('abort', () => reject(signal.reason)),
    );
    try {
      return await Promise.race([tooLate, provider[method]({ ...input, signal })]);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async createPayment(payment) {
      const { providerRef, url } = (await call('createPayment', payment)) ?? {};
      expect(isText(providerRef), 'a new payment its providerRef, as a string');
      expect(/^https?:$/.test(URL.parse(url)?.protocol), 'a new payment an absolute web address as its url');
      return { providerRef, url };
    },

    async verifyConfirmation(request) {
      const confirmation = await call('verifyConfirmation', request);
      if (!confirmation) return null;
      const { paymentId, reply = 'OK' } = confirmation;
      expect(typeof reply === 'string', 'any reply as a string');
      if (confirmation.unrelated === true) return { reply };
      expect(isText(paymentId), 'a confirmation its paymentId');
      return { paymentId, reply, ...checkedOutcome(confirmation) };
    },

    paymentStatus: async (payment) => checkedOutcome(await call('paymentStatus', payment)),
  };
}

export async function startProviderModule(file, env) {
  const provider = await startNamedModule('RAS_PAYMENTS', file, { env });
  const missing = METHODS.find((method) => typeof provider?.[method] !== 'function');
  if (missing) throw new SettingError('RAS_PAYMENTS', `names a module with no ${missing}().`);
  return guarded(provider);
}
