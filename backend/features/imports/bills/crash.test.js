import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMonths } from '@ras/rules/calendar';
import { startBuildingProcess } from '../../../testing/server-process.js';

const APARTMENTS = 100;
const MONTHS = 60;
const numbers = (count) => Array.from({ length: count }, (_, index) => index + 1);

test('a crash in mid-import leaves only whole bills, and the same file finishes the job', async (t) => {
  const building = await startBuildingProcess();
  t.after(building.close);
  const { manager } = building;
  await manager.upload(
    '/imports/register',
    ['apartment,area', ...numbers(APARTMENTS).map((number) => `${number},50`)].join('\n'),
  );
  const resident = await building.addResident((await manager.get('/apartments?limit=1')).items[0]);
  const socket = await resident.socket();

  // A bill's lines lie far apart, so that no cut by file order would leave it whole.
  const rowsOf = (category) =>
    numbers(APARTMENTS).flatMap((number) =>
      numbers(MONTHS).map((month) => `${number},${addMonths('2021-01-01', month)},${category},70000`),
    );
  const file = ['water', 'heating', 'other'].flatMap(rowsOf).join('\n');

  const cut = manager.upload('/imports/bills', file).catch(() => null);
  await socket.next('bill.issued');
  await building.restart({ signal: 'SIGKILL' });
  await cut;

  const { imported, unchanged, errors } = await manager.upload('/imports/bills', file);
  assert.ok(unchanged > 0);
  assert.deepEqual([imported + unchanged, errors], [APARTMENTS * MONTHS, []]);
});
