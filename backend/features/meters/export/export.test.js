import assert from 'node:assert/strict';
import { test } from 'node:test';
import { monthsMissed } from '@ras/rules/meter';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { FEBRUARY, JANUARY, goTo, startWithMeter } from '../../../testing/meter-building.js';
import { fetchExport, saveExport } from '../../../testing/meters.js';

async function csvRows(person, query = '', period = JANUARY) {
  const file = await person.get(`/readings/export?format=csv&period=${period}${query}`);
  assert.deepEqual([...file.subarray(0, 3)], [0xef, 0xbb, 0xbf]);
  return Papa.parse(file.toString(), { delimiter: ';', newline: '\r\n', skipEmptyLines: true }).data;
}

test('the CSV has a row for every meter, in the form that Russian Excel reads', async (t) => {
  const { meter, manager, addMeter, addStaff } = await startWithMeter(t);
  await meter.send('125');
  const replaced = await addMeter({ type: 'hot_water', lastValue: '550' });
  await replaced.replace('553.1', '0');
  await replaced.send('2', {}, await addStaff());
  await addMeter({ type: 'electricity_day', lastValue: '23456' });

  assert.deepEqual(
    (await csvRows(manager)).map((row) => row.join('|')),
    [
      'Квартира|Лицевой счёт|Счётчик|Заводской номер|Предыдущее|Текущее|Расход|Дата|Источник|Отметки|Единица|Средний расход в месяц|Месяцев без показаний|Месяц',
      '1|000001|Холодная вода|00451201|120,500|125,000|4,500|20.01.2027|Приложение||м³|||2027-01',
      '1|000001|Горячая вода|NEW-1|550,000|2,000|5,100|20.01.2027|По телефону|Замена: № 00451202 снят на 553,1, новый начат с 0|м³|||2027-01',
      '1|000001|Электричество|00451203|23456,000|||||Не передано|кВт·ч||1|2027-01',
    ],
  );
});

test('flags say what the accountant should look at', async (t) => {
  const { meter, manager, addMeter } = await startWithMeter(t);
  await meter.send('1253');
  await (await addMeter()).correct('100', { reason: 'Seen; "on site"' });
  const late = await addMeter({ verifyBy: '2027-01-01' });
  const [read, unread] = [await addMeter(), await addMeter()];
  await read.send('121');
  for (const { path } of [read, unread]) await manager.delete(path);
  goTo('2027-01-27');
  await late.refused('422 window_closed', '125');

  assert.deepEqual(
    (await csvRows(manager, '&language=en')).map((row) => [row[6], row[9]]),
    [
      ['Use', 'Flags'],
      ['1132,500', 'Needs checking'],
      ['-20,500', 'Negative use. Corrected: Seen; "on site"'],
      ['', 'Missing. Outside the window: 125. Verification overdue'],
      ['0,500', 'Out of use'],
    ],
  );
});

test('a past month exports as it was, whatever came later', async (t) => {
  const { meter, manager } = await startWithMeter(t);
  await meter.send('125');
  const before = await csvRows(manager);
  goTo('2027-02-20');
  await meter.replace('127', '0');
  await meter.send('3');
  assert.deepEqual(await csvRows(manager), before);
});

test('in the XLSX serials keep their zeros, amounts are numbers, and no cell is a formula', async (t) => {
  const { meter, manager, addMeter } = await startWithMeter(t);
  await meter.send('125,35');
  const serials = ['+7', '-2+3', '=1+1', '=A1\n2', '@SUM(A1)'];
  for (const serial of serials) await addMeter({ type: 'hot_water', serial });

  const { headers, body } = await manager.request('GET', `/readings/export?format=xlsx&period=${JANUARY}`);
  assert.equal(headers.get('content-disposition'), 'attachment; filename="readings-2027-01.xlsx"');
  const [, first, ...others] = await readSheet(body);
  assert.deepEqual(first.slice(1, 8), [
    '000001',
    'Холодная вода',
    '00451201',
    120.5,
    125.35,
    4.85,
    new Date('2027-01-20'),
  ]);
  assert.deepEqual(
    others.map((row) => row[3]),
    serials,
  );
  assert.deepEqual(
    (await csvRows(manager)).slice(2).map((row) => row[3]),
    serials.map((serial) => `'${serial}`),
  );
});

test('a missing value comes with its average and the months missed, in both layouts', async (t) => {
  const { meter, manager, addMeter } = await startWithMeter(t);
  const second = await addMeter();
  const heat = await addMeter({ type: 'heat', unit: 'mwh', lastValue: '7' });
  await meter.send('125');
  goTo('2027-03-20');
  await meter.send('135.5');
  goTo('2027-05-20');
  await second.send('130');
  await heat.send('9');
  const rows = async (layout) =>
    Papa.parse((await manager.get(`/readings/export?format=csv&layout=${layout}`)).toString(), {
      delimiter: ';',
      header: true,
      skipEmptyLines: true,
    }).data;

  const [missing] = await rows('meters');
  assert.deepEqual([missing['Средний расход в месяц'], missing['Месяцев без показаний']], ['5,000', '2']);
  const [row, ...others] = await rows('apartments');
  assert.deepEqual(others, []);
  assert.deepEqual(row, {
    ...row,
    Квартира: '1',
    'Холодная вода: текущее': '',
    'Холодная вода: средний расход в месяц': '5,000',
    'Холодная вода: месяцев без показаний': '2',
    'Холодная вода 2: заводской номер': second.serial,
    'Холодная вода 2: расход': '9,500',
    'Отопление: текущее': '9,000',
    'Отопление: единица': 'МВт·ч',
    Отметки: 'Холодная вода: Не передано',
    Месяц: '2027-05',
  });
});

test('the average spreads a first reading over the months since its starting value was read', async (t) => {
  const { meter, manager } = await startWithMeter(t, { lastValue: '100', lastAt: '2026-07-22' });
  await meter.send('130');
  goTo('2027-02-20');
  const [, row] = await csvRows(manager, '', FEBRUARY);
  assert.deepEqual(row.slice(-3), ['5,000', '1', '2027-02']);
});

test('a replacement or an early correction does not pass for a whole month in the average', async (t) => {
  const { meter, manager, addMeter } = await startWithMeter(t, { lastValue: '100' });
  const corrected = await addMeter({ lastValue: '100' });
  for (const one of [meter, corrected]) await one.send('106');
  goTo('2027-01-27');
  await meter.replace('107', '0');
  await corrected.correct('107', { period: FEBRUARY });
  goTo('2027-03-20');
  const [, ...rows] = await csvRows(manager, '', '2027-03-01');
  assert.deepEqual(
    rows.map((row) => row.at(-3)),
    ['6,000', '6,000'],
  );
});

test('a month with only a replacement counts as missed, in the export and on the board', async (t) => {
  const { meter, manager, addMeter } = await startWithMeter(t, { lastValue: '100' });
  const neverRead = await addMeter({ type: 'hot_water', lastValue: '100' });
  await meter.send('106');
  goTo('2027-01-27');
  for (const one of [meter, neverRead]) await one.replace('107', '0');
  goTo('2027-04-20');
  const [, ...rows] = await csvRows(manager, '', '2027-04-01');
  const [{ meters }] = (await manager.get('/readings/board')).items;
  assert.deepEqual(
    [rows.map((row) => Number(row.at(-2))), meters.map(monthsMissed)],
    [
      [3, 4],
      [3, 4],
    ],
  );
});

test('an export whose file was never saved is not noted, and does not displace the one that was', async (t) => {
  const { meter, manager } = await startWithMeter(t);
  const board = () => manager.get('/readings/board');
  await meter.send('125');
  const lost = await fetchExport(manager);
  assert.equal((await board()).exportedAt, null);

  const saved = await saveExport(manager);
  await meter.correct('124');
  await fetchExport(manager);
  await manager.post(`/readings/exports/${saved.id}/saved`);
  await manager.refused('404 not_found', 'POST', `/readings/exports/${lost.id}/saved`);
  assert.equal((await board()).counts.changed, 1);
});

test('a change between the download and its saving shows as changed', async (t) => {
  const { meter, manager } = await startWithMeter(t);
  const changed = async () => (await manager.get('/readings/board')).counts.changed;
  await meter.send('125');
  const { id } = await fetchExport(manager);
  await meter.correct('124');
  assert.equal(await changed(), 0);
  await manager.post(`/readings/exports/${id}/saved`);
  assert.equal(await changed(), 1);
});

test('the board says when the month was exported, and what has changed since', async (t) => {
  const { meter, manager, addMeter } = await startWithMeter(t);
  const [missing, steady] = [await addMeter(), await addMeter()];
  await Promise.all([meter.send('125'), steady.send('126')]);
  const changed = () => manager.get('/readings/board?show=changed');
  assert.deepEqual([(await changed()).exportedAt, (await changed()).items], [null, []]);

  await saveExport(manager);
  await Promise.all([meter.correct('124'), missing.send('123'), steady.send('126')]);
  const { exportedAt, counts, items } = await changed();
  assert.deepEqual([exportedAt.slice(0, 10), counts.changed], ['2027-01-20', 2]);
  assert.deepEqual(
    items[0].meters.map(({ exported }) => exported),
    [
      { value: '125.000', use: '4.500' },
      { value: null, use: null },
    ],
  );
  await saveExport(manager);
  assert.equal((await changed()).counts.changed, 0);
});

test('the round sheet lists the missing meters entrance by entrance', async (t) => {
  const { meter, manager, addMeter, addApartment } = await startWithMeter(t);
  await meter.send('125');
  for (const [number, entrance] of [
    ['3', 2],
    ['20', 1],
    ['9', 1],
  ]) {
    await addMeter({ location: 'Кухня' }, { apartment: await addApartment({ number, entrance }) });
  }
  const { meters } = await manager.get('/readings/round');
  assert.deepEqual(
    meters.map(({ apartment }) => apartment),
    ['9', '20', '3'],
  );
  const [headings, first] = await readSheet(await manager.get('/readings/round-sheet'));
  assert.deepEqual(headings.slice(5), ['Место', 'Предыдущее', 'Текущее', 'Месяц']);
  assert.deepEqual([first[0], first[1], ...first.slice(5)], [1, '9', 'Кухня', 120.5, null, '2027-01']);
  assert.equal((await manager.get('/readings/board')).exportedAt, null);
});
