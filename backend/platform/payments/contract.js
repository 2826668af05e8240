import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

const AMOUNT_KOP = 123_456;

/**
 * Declares the tests that every provider must pass. `setUp(t)` gives the guarded `provider` and
 * `finish(payment, outcome)`, which plays the payer and gives the confirmation that the provider then sends.
 */
export function providerContract(name, setUp, publicUrl = 'https://dom.example') {
  const promise = (title, check) =>
    test(`${name}: ${title}`, async (t) => {
      const { provider, finish } = await setUp(t);
      async function create() {
        const paymentId = randomUUID();
        const created = await provider.createPayment({
          paymentId,
          amountKop: AMOUNT_KOP,
          description: 'Счёт за 01.2027, кв. 12А, «проверка» & <test>',
          kind: 'bill',
          accountNo: '000013',
          language: 'ru',
          phone: '+73000000000',
          returnUrl: new URL('/payments/return', publicUrl).href,
          confirmationUrl: new URL('/payments/confirmations', publicUrl).href,
        });
        return { paymentId, ...created };
      }
      await check({ provider, finish, create });
    });

  promise('each new payment is pending, with its own reference and page', async ({ provider, create }) => {
    const [first, second] = [await create(), await create()];
    assert.notEqual(first.providerRef, second.providerRef);
    assert.notEqual(first.url, second.url);
    assert.equal((await provider.paymentStatus(first)).status, 'pending');
  });

  promise(
    'a success names its payment and its kopecks, each time it is sent',
    async ({ provider, finish, create }) => {
      const [paid, other] = [await create(), await create()];
      const sent = await finish(paid, 'succeeded');
      for (const delivery of ['first', 'repeated']) {
        const { paymentId, status, amountKop } = (await provider.verifyConfirmation(sent)) ?? {};
        assert.deepEqual([paymentId, status, amountKop], [paid.paymentId, 'succeeded', AMOUNT_KOP], delivery);
      }
      assert.equal((await provider.paymentStatus(other)).status, 'pending');
    },
  );

  promise(
    'a success is found by asking, when its confirmation is lost',
    async ({ provider, finish, create }) => {
      const payment = await create();
      await finish(payment, 'succeeded');
      assert.deepEqual(await provider.paymentStatus(payment), { status: 'succeeded', amountKop: AMOUNT_KOP });
    },
  );

  promise('a decline is confirmed and reported as failed', async ({ provider, finish, create }) => {
    const payment = await create();
    const confirmation = await provider.verifyConfirmation(await finish(payment, 'failed'));
    assert.deepEqual([confirmation?.paymentId, confirmation?.status], [payment.paymentId, 'failed']);
    assert.equal((await provider.paymentStatus(payment)).status, 'failed');
  });

  promise(
    'a confirmation edited to name an unpaid payment does not pay it',
    async ({ provider, finish, create }) => {
      const [paid, unpaid] = [await create(), await create()];
      const sent = await finish(paid, 'succeeded');
      const edited = sent.body
        .toString('latin1')
        .replaceAll(paid.paymentId, unpaid.paymentId)
        .replaceAll(paid.providerRef, unpaid.providerRef);
      const taken = await provider.verifyConfirmation({ ...sent, body: Buffer.from(edited, 'latin1') });
      assert.equal(taken?.paymentId === unpaid.paymentId && taken.status === 'succeeded', false);
    },
  );

  promise('what is no confirmation at all gives null', async ({ provider }) => {
    for (const text of ['', '{}', 'null', '{"status":"succeeded"', 'status=succeeded']) {
      assert.equal(
        await provider.verifyConfirmation({ headers: {}, query: {}, body: Buffer.from(text) }),
        null,
      );
    }
  });
}
