import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bankProblems, tidyBank } from './bank.js';
import { paymentCode, paymentPurpose } from './payment-code.js';

const BANK = tidyBank({
  name: ' ТСЖ  «Примерное» ',
  inn: '7700000009',
  account: '40703 810 9 0000 0000001',
  bankName: 'АО «Пробный банк»',
  bic: '044525999',
  corrAccount: '30101810600000000999',
});

test('right details pass, as they are pasted', () => {
  assert.deepEqual(bankProblems(BANK), {});
  assert.deepEqual(bankProblems({ ...BANK, inn: '500100732259', kpp: '770001001' }), {});
  // Sberbank's published pair.
  assert.equal(
    bankProblems({ ...BANK, bic: '044525225', corrAccount: '30101810400000000225' }).corrAccount,
    undefined,
  );
});

test('any one wrong digit of either account is caught', () => {
  for (const field of ['account', 'corrAccount']) {
    for (let at = 0; at < 20; at++) {
      for (let by = 1; by < 10; by++) {
        const digits = [...BANK[field]].with(at, (Number(BANK[field][at]) + by) % 10);
        assert.deepEqual(bankProblems({ ...BANK, [field]: digits.join('') }), { [field]: 'check_digit' });
      }
    }
  }
});

test('each other slip is named at its own field', () => {
  const slips = [
    [{ inn: '7700000008' }, { inn: 'check_digit' }],
    [{ inn: '500100732258' }, { inn: 'check_digit' }],
    [{ inn: '0000000000' }, { inn: 'digits' }],
    [{ bic: '04452599' }, { bic: 'digits' }],
    [{ bic: '044525998' }, { account: 'check_digit' }],
    [{ kpp: '77' }, { kpp: 'digits' }],
    [{ name: 'ТСЖ|Sum=1' }, { name: 'bar' }],
    [
      { name: '', bankName: 'б'.repeat(46) },
      { name: 'required', bankName: 'too_long' },
    ],
  ];
  for (const [slip, problems] of slips) assert.deepEqual(bankProblems({ ...BANK, ...slip }), problems);
});

test('the code has the required fields first, leaves out the empty, and holds no stray bar', () => {
  assert.equal(
    paymentCode(BANK, { number: 'м/м 3', accountNo: '00|12' }, { month: '2026-12-01', restKop: 460_971 }),
    'ST00012|Name=ТСЖ «Примерное»|PersonalAcc=40703810900000000001|BankName=АО «Пробный банк»|BIC=044525999' +
      '|CorrespAcc=30101810600000000999|PayeeINN=7700000009|Sum=460971' +
      '|Purpose=Оплата ЖКУ за 12.2026, м/м 3, л/с 00/12|PersAcc=00/12|PaymPeriod=122026',
  );
});

test('a long purpose loses the end of its title, and never its payer or half a character', () => {
  for (const title of ['я'.repeat(200), '🔧'.repeat(100), `я${'🔧'.repeat(100)}`]) {
    const purpose = paymentPurpose(title, { number: '12', accountNo: '000012' }, { longest: 128 });
    assert.ok(purpose.length <= 128 && purpose.isWellFormed());
    assert.match(purpose, /…, кв\. 12, л\/с 000012$/);
  }
});
