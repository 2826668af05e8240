import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startBuilding } from '../../testing/building.js';
import { fileForm } from '../../testing/client.js';

const wide = (month, ...rows) =>
  [`Начисления за ${month} 2026`, `Кв.;Отопление за ${month};Ёлка`, ...rows].join('\n');

async function setUp(t) {
  const building = await startBuilding(t, { now: '2027-01-12T09:00:00Z' });
  const { manager } = building;
  const home = await building.addApartment({ number: '5', accountNo: '000705' });
  return {
    manager,
    home,
    send: (file, query = '', kind = 'bills') => manager.upload(`/imports/${kind}?${query}`, file),
    refuse: (expected, file, query = '') =>
      manager.refused(expected, 'POST', `/imports/bills?${query}`, fileForm(file)),
    bills: async () => (await manager.get(`/apartments/${home.id}/bills`)).items,
  };
}

test('a question stores nothing and shows the columns, and its answer serves the next month', async (t) => {
  const { send, refuse, bills } = await setUp(t);
  const november = wide('ноябрь', '5;2000,00;50,00');
  const { questions, layout, message } = await refuse('422 needs_choice', november);
  assert.deepEqual([questions[0].number, message], [3, 'What does the column “Ёлка” hold?']);
  assert.deepEqual(layout.columns[2], { number: 3, heading: 'Ёлка', samples: ['50,00'], readAs: null });

  await send(november, 'columns=3:amount&dryRun=true');
  await refuse('422 needs_choice', november);
  assert.deepEqual(await bills(), []);

  await send(november, 'columns=3:amount');
  const next = await send(wide('декабрь', '5;2100,00;50,00'));
  assert.deepEqual([next.totalKop, next.firstMonth, next.layout.isRemembered], [215000, '2026-12-01', true]);
  await refuse('400 malformed', november, 'columns=3:phone');
});

test('an import sent twice under one clientId is stored once, and both answers say so', async (t) => {
  const { send, bills } = await setUp(t);
  const file = '5,2026-11,water,70000';
  const query = `clientId=${randomUUID()}&version=${(await send(file, 'dryRun=true')).version}`;
  const [first, second] = await Promise.all([send(file, query), send(file, query)]);
  assert.deepEqual([first.imported, second, (await bills()).length], [1, first, 1]);
});

test('a preview that no longer holds is not confirmed', async (t) => {
  const { send, refuse, bills } = await setUp(t);
  await send('5,2026-11,water,70000');
  const { version } = await send('5,2026-11,water,80000', 'dryRun=true&replace=true');
  await send('5,2026-11,water,75000', 'replace=true');
  await refuse('409 moved_on', '5,2026-11,water,80000', `replace=true&version=${version}`);
  assert.equal((await bills())[0].totalKop, 75000);
});

test('a second file for a month waits to be added or to replace, and says what would change', async (t) => {
  const { send, bills } = await setUp(t);
  const water = (cold, hot) => `Ноябрь 2026\nКв.;ХВС;ГВС\n5;${cold},00;${hot},00`;
  await send(`Кв.;Месяц;ХВС;ГВС;Срок оплаты\n5;11.2026;300,00;500,00;20.01.2027`);
  const [{ changes }] = (await send(water(500, 300))).changeGroups[0].items;
  const lines = changes.lines.map(({ label, fromKop, toKop }) => `${label} ${fromKop} ${toKop}`);
  assert.deepEqual([lines, changes.dueDate], [['ХВС 30000 50000', 'ГВС 50000 30000'], null]);

  await send(water(500, 400), 'replace=true');
  const repairs = 'Ноябрь 2026\nКв.;Капремонт\n5;600,00';
  assert.equal((await send(repairs)).changed, 1);
  assert.deepEqual(
    [(await send(repairs, 'add=true')).replaced, (await send(repairs, 'add=true')).unchanged],
    [1, 1],
  );
  const [{ totalKop, dueDate }] = await bills();
  assert.deepEqual([totalKop, dueDate], [150000, '2027-01-20']);
});

test("a stated debt and the bank's register make the balance, and a payment is stored once", async (t) => {
  const { send, manager, home } = await setUp(t);
  await send('Декабрь 2026\nКв.;Долг на начало;Начислено;Оплачено;К оплате\n5;900,00;2000,00;0;2900,00');
  const payment = (code, account) =>
    `10-01-2027;09:14:02;1;2;${code};${account};КИМ;МИРА 5-5;1226;500,00;495,00;5,00`;
  const register = `${payment(1, '705')}\n${payment(2, '999')}`;
  const countsOf = ({ imported, unchanged, unmatched, newUnmatched }) => [
    imported,
    unchanged,
    unmatched,
    newUnmatched,
  ];

  const first = await send(register, '', 'payments');
  assert.deepEqual(
    [countsOf(first), first.errors[0].line, first.errors[0].code],
    [[1, 0, 1, 1], 2, 'unmatched_payment'],
  );
  assert.deepEqual(countsOf(await send(register, '', 'payments')), [0, 1, 1, 0]);
  assert.equal((await manager.get(`/apartments/${home.id}/balance`)).dueKop, 240000);
});

test('380 bad rows with three causes read as three', async (t) => {
  const { send } = await setUp(t);
  const rows = { '999,2026-11,water,1': 300, '5,13.2026,water,1': 70, '5,2026-11,water,много': 10 };
  const report = await send(
    ['5,2026-10,water,1', ...Object.entries(rows).flatMap(([row, count]) => Array(count).fill(row))].join(
      '\n',
    ),
  );
  assert.deepEqual(
    report.errorGroups.map(({ code, column, count }) => [code, column, count]),
    [
      ['unknown_apartment', undefined, 300],
      ['invalid_value', 'month', 70],
      ['invalid_value', 'amount', 10],
    ],
  );
  assert.deepEqual([report.errorCount, report.errors.length, report.errors.at(-1).line], [380, 200, 201]);
});
