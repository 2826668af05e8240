import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, addMonths, dayOfMonth } from '@ras/rules/calendar';
import { sumOf } from '@ras/rules/lists';
import fc from 'fast-check';
import { startBuilding } from '../../testing/building.js';
import { STAND_IN, loadBillFile, loadRegister, oneLine } from '../../testing/money.js';

const monthAt = (at) => addMonths('2026-07-01', at);
const kopecks = (min) => fc.integer({ min, max: 900_000 });

const histories = fc.record({
  bills: fc.uniqueArray(
    fc.record({
      month: fc.nat(5).map(monthAt),
      totalKop: kopecks(-100_000),
      statedKop: fc.oneof(fc.constant(undefined), fc.constant(undefined), kopecks(-300_000)),
      fate: fc.constantFrom('stays', 'stays', 'paid online', 'withdrawn', 'taken back'),
    }),
    { selector: ({ month }) => month, minLength: 3 },
  ),
  registers: fc.array(
    fc.record({
      payment: fc.record({
        paidOn: fc.nat(200).map((day) => addDays('2026-07-01', day)),
        amountKop: kopecks(1),
        month: fc.option(fc.nat(5).map(monthAt)),
      }),
      fate: fc.constantFrom('stays', 'stays', 'loaded twice', 'taken back'),
    }),
    { maxLength: 6 },
  ),
  turns: fc.array(fc.nat(), { minLength: 40, maxLength: 40 }),
});

/** Each bill and register is a generator of steps, so that the steps of different ones interleave. */
async function play(building, { bills, registers }, turns) {
  const { manager } = building;
  const accountNo = String(++play.accounts);
  const resident = await building.addResident(await building.addApartment({ accountNo }));
  const own = (what) => resident.get(`/apartments/${resident.apartment.id}/${what}`);
  let onlineKop = 0;

  async function* billSteps({ month, totalKop, statedKop, fate }) {
    const bill = {
      apartmentId: resident.apartment.id,
      month,
      lines: oneLine(totalKop),
      amountDueKop: statedKop,
    };
    const file = await loadBillFile(building, [bill]);
    const { id } = (await own('bills')).items.find((one) => one.month === month);
    yield;
    const isWithdrawn =
      fate === 'withdrawn' && (await manager.request('DELETE', `/bills/${id}`)).status === 200;
    if (['withdrawn', 'taken back'].includes(fate) && !isWithdrawn) await manager.delete(`/loads/${file.id}`);
    if (fate !== 'paid online') return;
    const { status, body } = await resident.request('POST', '/payments', { billId: id });
    yield;
    if (status !== 200) return;
    await resident.post(body.url, { outcome: 'succeeded' });
    onlineKop += body.amountKop;
  }

  async function* registerSteps({ payment, fate }, at) {
    const rows = [{ ...payment, accountNo, operationId: `op-${at}` }];
    const file = await loadRegister(building, rows);
    yield;
    if (fate === 'loaded twice') await loadRegister(building, rows);
    if (fate === 'taken back') await manager.delete(`/loads/${file.id}`);
  }

  const waiting = [...bills.map(billSteps), ...registers.map(registerSteps)];
  for (let turn = 0; waiting.length > 0; turn++) {
    const at = turns[turn % turns.length] % waiting.length;
    if ((await waiting[at].next()).done) waiting.splice(at, 1);
    const listed = (await manager.get('/debts')).items.find((debt) => debt.accountNo === accountNo);
    assert.equal(listed?.dueKop ?? 0, (await own('balance')).dueKop);
  }
  const { dueKop, creditKop, unpaid } = await own('balance');
  assert.ok(dueKop === 0 || creditKop === 0);
  assert.equal(sumOf(unpaid, 'restKop'), dueKop);
  // Pay asks for what is left at that moment, so how much goes online does depend on the order.
  return dueKop - creditKop + onlineKop;
}
play.accounts = 0;

function expectedKop({ bills, registers }) {
  const stays = ({ fate }) => !['withdrawn', 'taken back'].includes(fate);
  const charged = bills.filter(stays).sort((a, b) => a.month.localeCompare(b.month));
  const stated = charged.findLast(({ statedKop }) => statedKop !== undefined);
  const confirmed = registers.filter(stays).map(({ payment }) => payment);
  if (!stated) return sumOf(charged, 'totalKop') - sumOf(confirmed, 'amountKop');
  const later = confirmed.filter(({ paidOn }) => paidOn > dayOfMonth(stated.month, 31));
  return (
    stated.statedKop +
    sumOf(charged.slice(charged.indexOf(stated) + 1), 'totalKop') -
    sumOf(later, 'amountKop')
  );
}

test('bills, statements, registers, online payments and withdrawals balance to the kopeck in any order', async (t) => {
  const building = await startBuilding(t, { env: STAND_IN });
  await fc.assert(
    fc.asyncProperty(histories, async (history) => {
      for (const turns of [[0], history.turns])
        assert.equal(await play(building, history, turns), expectedKop(history));
    }),
    { seed: 2027, numRuns: 15 },
  );
});
