import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { startBuilding } from '../../testing/building.js';
import { providerContract } from './contract.js';
import { startMockBank } from './fixtures/mock-bank.js';
import { guarded, startProviderModule } from './provider.js';
import { createStandIn } from './stand-in.js';

const beside = (name) => fileURLToPath(new URL(name, import.meta.url));

providerContract('the stand-in', async (t) => {
  const standIn = createStandIn((await startBuilding(t)).context());
  return {
    provider: guarded(standIn),
    finish: ({ providerRef }, outcome) => standIn.decide(providerRef, outcome),
  };
});

function runCheck(provider, env) {
  const args = ['--test-reporter=tap', beside('check.js'), provider, beside('fixtures/bank-payer.js')];
  return promisify(execFile)(process.execPath, args, { env });
}

test('the documented command passes a module that talks to a bank over HTTP', async (t) => {
  const { env } = await startMockBank(t);
  const { stdout } = await runCheck(env.RAS_PAYMENTS, env);
  assert.match(stdout, /# pass 6\n# fail 0/);
});

test('the documented command fails a module that believes any confirmation', async (t) => {
  const { env } = await startMockBank(t);
  await assert.rejects(runCheck(beside('fixtures/trusting-provider.js'), env), {
    code: 1,
    stdout: /not ok .*edited to name an unpaid payment/,
  });
});

test('a module that lacks a function is refused by name', async () => {
  await assert.rejects(
    startProviderModule(beside('fixtures/bank-payer.js'), {}),
    /RAS_PAYMENTS .* no createPayment/,
  );
});

test('answers of the wrong shape are failures', async () => {
  const answering = (answer) => guarded({ createPayment: () => answer, paymentStatus: () => answer });
  await assert.rejects(
    answering({ providerRef: '1', url: 'javascript:pay()' }).createPayment({}),
    /absolute web address/,
  );
  await assert.rejects(answering({ url: 'https://bank.example/1' }).createPayment({}), /providerRef/);
  await assert.rejects(
    answering({ status: 'succeeded', amountKop: 1234.56 }).paymentStatus({}),
    /whole kopecks/,
  );
  await assert.rejects(answering({ status: 'CONFIRMED' }).paymentStatus({}), /a status out of/);
});

test('a call that never ends is given up, and its signal says so', async () => {
  let given;
  const provider = guarded({ paymentStatus: ({ signal }) => new Promise(() => (given = signal)) }, 5);
  await assert.rejects(provider.paymentStatus({}), /took over 5 ms/);
  assert.equal(given.aborted, true);
});
