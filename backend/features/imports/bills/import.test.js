import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@ras/rules/limits';
import iconv from 'iconv-lite';
import { startBuilding } from '../../../testing/building.js';
import { fileForm } from '../../../testing/client.js';
import { advanceClock } from '../../../testing/clock.js';

const HEADER = 'apartment,month,category,amount';
const PLAIN =
  '5,2026-11,heating,270000\n5,2026-11,water,61235\n5б,2026-11,maintenance,99000\n5б,2026-11,other,-1500\n';
const PLAIN_BILLS = ['5 2026-11-01 331235', '5б 2026-11-01 97500'];

async function setUp(t, now = '2026-12-03T09:00:00Z') {
  const building = await startBuilding(t, { now, env: { RAS_PAYMENTS: 'stand-in' } });
  const { manager } = building;
  const apartments = [];
  for (const number of ['5', '5б', '31']) apartments.push(await building.addApartment({ number }));
  const billsOf = async ({ id }) => (await manager.get(`/apartments/${id}/bills`)).items;

  async function storedBills() {
    const lists = await Promise.all(apartments.map(billsOf));
    return lists.flatMap((bills, at) =>
      bills.map(({ month, totalKop }) => `${apartments[at].number} ${month} ${totalKop}`),
    );
  }

  return {
    ...building,
    home: apartments[0],
    billsOf,
    storedBills,
    send: (file, query = '') => manager.upload(`/imports/bills${query}`, file),
    refuse: (expected, file) => manager.refused(expected, 'POST', '/imports/bills', fileForm(file)),
  };
}

const countsOf = ({ imported, unchanged, replaced }) => [imported, unchanged, replaced];
const errorsOf = ({ errors }) => errors.map(({ line, code }) => `${line} ${code}`);

test('the plain, the Excel and the rubles form of a table are the same bills', async (t) => {
  const { send, storedBills } = await setUp(t);
  const excel = [
    'Ведомость за ноябрь;;;',
    ';;;',
    'Квартира;Месяц;Услуга;Сумма, коп.',
    'кв. 5;11.2026;Отопление;270 000',
    '005;ноя.26;Вода;61 235',
    ';;;',
    '5Б;01.11.2026;Содержание жилья;99000',
    ' 5 б ;Ноябрь 2026;прочее;-1500',
    'Итого;;;428 735',
  ];
  const rubles =
    '\ufeffМесяц;Категория;Квартира;"Сумма, руб."\n1126;Вода;5;612,35\n1126;Отопление;5;2 700,00\n1126;Содержание;5б;990\n1126;Прочее;5б;-15,0';

  const first = await send(iconv.encode(excel.join('\r\n'), 'windows-1251'));
  assert.deepEqual([countsOf(first), first.totalKop, first.errors], [[2, 0, 0], 428735, []]);
  for (const file of [PLAIN, rubles]) {
    const again = await send(file);
    assert.deepEqual([countsOf(again), again.totalKop, again.errors], [[0, 2, 0], 428735, []]);
  }
  assert.deepEqual(await storedBills(), PLAIN_BILLS);
});

test('a preview stores nothing, names its unit, and answers as the import does', async (t) => {
  const { send, storedBills } = await setUp(t);
  const file = `${PLAIN}77,2026-11,water,1`;
  const preview = await send(file, '?dryRun=true');
  assert.deepEqual([preview.unit, preview.unitAssumed, preview.firstMonth], ['kopecks', true, '2026-11-01']);
  assert.deepEqual(await storedBills(), []);
  assert.deepEqual(await send(file), preview);

  const { warnings } = await send('31,2026-11,water,4609', '?dryRun=true');
  assert.match(warnings[0].message, /46\.09.*a hundred times too small/);
});

test('bad rows and a wrong total reject their bills whole, and the others import', async (t) => {
  const { send, storedBills } = await setUp(t);
  const rows = [
    '5,2026-11,water,70000,70000',
    '5б,14.2026,water,1',
    '77,2026-11,water,1',
    '31,2026-11,water,1',
    '31,2026-11,heating,',
  ];
  const report = await send([`${HEADER},total`, ...rows, '31,2026-10,water,52000,55000'].join('\n'));
  assert.deepEqual(errorsOf(report), [
    '3 invalid_value',
    '4 unknown_apartment',
    '6 missing_value',
    '7 wrong_total',
  ]);
  assert.match(report.errors[3].message, /55000 kopecks.*52000 kopecks/);
  assert.deepEqual([report.totalKop, await storedBills()], [70000, ['5 2026-11-01 70000']]);
});

test('a file that can not be used is refused whole, with what to do', async (t) => {
  const { refuse, storedBills } = await setUp(t);
  const xls = Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(504)]);
  assert.match((await refuse('422 old_workbook', xls)).message, /Save As.*XLSX/);
  await refuse('422 no_rows', '');
  await refuse('422 no_rows', HEADER);
  assert.match(
    (await refuse('413 file_too_large', Buffer.alloc(LIMITS.importBytes + 1, '1'))).message,
    /10 MB/,
  );
  assert.deepEqual(await storedBills(), []);
});

test("a bill is due on the next month's 15th, or ten days on once that has passed in the building", async (t) => {
  const { send, billsOf, home } = await setUp(t, '2026-12-15T20:30:00Z');
  const dueDates = async () => (await billsOf(home)).map(({ dueDate }) => dueDate).sort();
  await send('5,2026-11,water,70000\n5,2026-12,water,70000,,,20.02.2027\n5,2026-10,water,70000');
  assert.deepEqual(await dueDates(), ['2026-12-15', '2026-12-25', '2027-02-20']);
  advanceClock(60 * 60 * 1000);
  await send('5,2026-09,water,70000');
  assert.ok((await dueDates()).includes('2026-12-26'));
});

test('a changed bill is reported with both totals, and replaced only when confirmed', async (t) => {
  const { send, storedBills, billsOf, home, manager } = await setUp(t);
  await send(PLAIN);
  const changed = PLAIN.replace('61235', '70000');

  const { errors, ...report } = await send(changed);
  assert.deepEqual([countsOf(report), report.changed], [[0, 1, 0], 1]);
  assert.deepEqual(
    [errors[0].code, errors[0].storedKop, errors[0].totalKop],
    ['bill_changed', 331235, 340000],
  );
  assert.deepEqual(countsOf(await send(changed, '?dryRun=true&replace=true')), [0, 1, 1]);
  assert.deepEqual(await storedBills(), PLAIN_BILLS);

  assert.deepEqual(countsOf(await send(changed, '?replace=true')), [0, 1, 1]);
  const { totalKop, lines } = await manager.get(`/bills/${(await billsOf(home))[0].id}`);
  assert.deepEqual([totalKop, lines.map(({ amountKop }) => amountKop)], [340000, [270000, 70000]]);
});

test('other categories, labels or a due date change a bill of the same total', async (t) => {
  const { send } = await setUp(t);
  await send('5,2026-11,water,70000');
  for (const row of ['heating,70000', 'water,70000,,Полив', 'water,70000,,,31.12.2026']) {
    assert.deepEqual(errorsOf(await send(`5,2026-11,${row}`)), ['1 bill_changed'], row);
  }
});

test('pay a bill, then import the same file again: one bill, paid once', async (t) => {
  const { send, billsOf, home, addResident, anonymous, manager } = await setUp(t);
  const resident = await addResident(home);
  const changed = PLAIN.replace('61235', '70000');
  await send(PLAIN);
  const [{ id: billId }] = await billsOf(home);

  const payment = await resident.post('/payments', { billId });
  assert.deepEqual(errorsOf(await send(changed, '?replace=true')), ['1 payment_pending']);
  await anonymous.post(payment.url, { outcome: 'succeeded' });

  assert.deepEqual(countsOf(await send(PLAIN, '?replace=true')), [0, 2, 0]);
  assert.deepEqual(errorsOf(await send(changed, '?replace=true')), ['1 bill_paid']);
  const bills = (await billsOf(home)).map(({ id, status, totalKop }) => [id, status, totalKop]);
  assert.deepEqual(bills, [[billId, 'paid', 331235]]);
  assert.deepEqual((await manager.get('/refunds')).items, []);
});

test('the same file sent twice at once makes each bill, and tells of it, once', async (t) => {
  const { send, storedBills, addResident, home } = await setUp(t);
  const resident = await addResident(home);
  const { seq } = await resident.get('/events');
  const reports = await Promise.all([send(PLAIN), send(PLAIN)]);
  assert.deepEqual(reports.map(({ imported }) => imported).sort(), [0, 2]);
  assert.deepEqual(await storedBills(), PLAIN_BILLS);
  assert.deepEqual(
    (await resident.get(`/events?after=${seq}`)).items.map(({ type }) => type),
    ['bill.issued'],
  );
});
