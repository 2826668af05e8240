import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBuilding } from '../../../testing/building.js';
import { advanceClock } from '../../../testing/clock.js';

const REGISTER = [
  'Квартира;Л/с;Счётчик;Заводской номер;Показание;Дата',
  '5;005;ХВС кухня;011;120,5;20.12.2026',
  '5;;ХВС санузел;012;30;20.12.2026',
  '5;;ГВС;013;64;20.12.2026',
  'м/м 5;905;Электроэнергия;014;23456;20.12.2026',
  '7;007;Электроэнергия Т1;015;5000;20.12.2026',
  '7;;Электроэнергия Т2;015;2000;20.12.2026',
].join('\n');

async function setUp(t) {
  const { manager } = await startBuilding(t, { now: '2027-01-12T09:00:00Z' });
  await manager.upload('/imports/register', REGISTER);
  advanceClock(15 * 24 * 60 * 60 * 1000);
  async function values() {
    const { items } = await manager.get('/apartments');
    const lists = await Promise.all(items.map(({ id }) => manager.get(`/apartments/${id}/meters`)));
    return lists
      .flatMap((list) => list.items.map(({ lastValue }) => Number(lastValue)))
      .sort((a, b) => a - b);
  }
  return { manager, values, send: (file, query = '') => manager.upload(`/imports/readings?${query}`, file) };
}

const codesOf = (groups) => groups.flatMap(({ items }) => items.map(({ line, code }) => `${line} ${code}`));

test('values go in after the window, under the range rules, and the preview shows doubts', async (t) => {
  const { send, values } = await setUp(t);
  const file =
    'Показания за январь 2027\nКв.;ХВС кухня;ГВС;Электроэнергия\n5;124,8;660;\nм/м 5;;;23400\n7;1;;7100';
  const preview = await send(file, 'dryRun=true');
  assert.deepEqual(codesOf(preview.errorGroups), ['4 below_last', '5 unknown_meter', '5 ambiguous_meter']);
  assert.match(preview.noteGroups[0].items[0].message, /Hot water: 660 after 64 may be a slip for 66\./);
  assert.deepEqual(await values(), [30, 64, 120.5, 2000, 5000, 23456]);
  assert.equal((await send(file)).imported, 2);

  const mended = 'Кв.;Предыдущие;;Текущие;\n;ХВС кухня;ГВС;ХВС кухня;ГВС\n5;120,5;64;124,8;66';
  const { unchanged, changeGroups } = await send(mended);
  assert.deepEqual([unchanged, codesOf(changeGroups)], [1, ['3 reading_changed']]);
  assert.equal((await send(mended, 'replace=true')).replaced, 1);
  assert.deepEqual(await values(), [30, 66, 124.8, 2000, 5000, 23456]);
});

test('our round sheet loads back once filled in, and so does each form of our export', async (t) => {
  const { manager, send, values } = await setUp(t);
  const sheet = String(await manager.get('/readings/round-sheet?period=2027-01-01&format=csv'));
  const filled = sheet.replace(/;([\d,]+);;(?=2027-01)/g, (_, last) => `;${last};${parseInt(last) + 3};`);
  const report = await send(filled);
  assert.deepEqual([report.imported, report.errors], [6, []]);
  assert.deepEqual(await values(), [33, 67, 123, 2003, 5003, 23459]);

  for (const form of [
    'csv&layout=meters',
    'xlsx&layout=meters&language=en',
    'xlsx&layout=apartments',
    'csv&layout=apartments&language=en',
  ]) {
    const again = await send(await manager.get(`/readings/export?period=2027-01-01&format=${form}`));
    assert.deepEqual([again.unchanged, again.errors], [6, []], form);
  }
});
